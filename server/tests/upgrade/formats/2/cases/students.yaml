user: teacher
function: get_json
arguments: {path: /students}
response:
  next_cursor: null
  results:
  - id: aa1b4660-5baf-456f-b86b-11f4670cc30e
    name: Ada Moon
    age: 9
    class_names: []
    is_consent_missing: true
    is_invited: false
    has_guardian: false
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
  - id: 6c089779-45e8-4302-a74e-fd28211bb107
    name: Hana Seo
    age: 9
    class_names: [Lab]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
  - id: a9ecb03f-fb5c-49f7-907c-09942cd32869
    name: Jun Kim
    age: 10
    class_names: [Python A]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: false
    absence_streak: 2
    has_low_score: false
  - id: 2a8bdbb7-639a-414c-9874-6a9c7e80b54b
    name: Sora Lim
    age: 15
    class_names: []
    is_consent_missing: true
    is_invited: false
    has_guardian: true
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
  - id: 6acce96b-c107-4ebc-9d45-70415c76d6da
    name: Yuna Seo
    age: 9
    class_names: [Lab]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
  - id: f23dd465-918a-47ee-9793-3637f5607e32
    name: 박민아
    age: 10
    class_names: [Python A]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
  counts: {all: 6, needs_attention: 3, consent_missing: 2, no_guardian: 1, archived: 1}
