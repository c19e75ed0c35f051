user: teacher
function: get_json
arguments: {path: /students}
response:
  results:
  - id: 4d1bd2f2-bf39-4503-ba94-b0cbdb2efb9e
    name: Ada Moon
    age: 9
    class_names: []
    is_consent_missing: true
    is_invited: false
    has_guardian: false
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
  - id: 646c4113-6795-452e-9f70-5ee1501bf2c8
    name: Jun Kim
    age: 10
    class_names: [Python A]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: false
    absence_streak: 2
    has_low_score: false
  - id: 2e8e6a11-33a7-4423-8866-05a5a63ed1aa
    name: Sora Lim
    age: 15
    class_names: []
    is_consent_missing: true
    is_invited: false
    has_guardian: true
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
  - id: 00c3168f-67e7-4a39-a5ec-1e133d212c77
    name: 박민아
    age: 10
    class_names: [Python A]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
  next_cursor: null
  counts: {all: 4, needs_attention: 3, consent_missing: 2, no_guardian: 1, archived: 1}
