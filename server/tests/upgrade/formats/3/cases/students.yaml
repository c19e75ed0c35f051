user: teacher
function: get_json
arguments: {path: /students}
response:
  next_cursor: null
  results:
  - id: fd7567ab-20d1-40d5-8445-9242f01c66a3
    name: Ada Moon
    age: 9
    class_names: []
    is_consent_missing: true
    is_invited: false
    has_guardian: false
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
    has_low_attitude: false
    has_stalled_unit: false
    has_feedback_gap: false
  - id: 7e7050ba-8e6c-4591-911a-3d9f18936786
    name: Hana Seo
    age: 9
    class_names: [Lab]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
    has_low_attitude: false
    has_stalled_unit: false
    has_feedback_gap: false
  - id: 18079ffe-45cd-4da5-a492-dbd645fa2f80
    name: Jun Kim
    age: 10
    class_names: [Python A]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
    has_low_attitude: false
    has_stalled_unit: false
    has_feedback_gap: false
  - id: fd13d166-cdd5-408c-b3df-648843c4d8b1
    name: Sora Lim
    age: 15
    class_names: []
    is_consent_missing: true
    is_invited: false
    has_guardian: true
    has_consented_guardian: false
    absence_streak: null
    has_low_score: false
    has_low_attitude: false
    has_stalled_unit: false
    has_feedback_gap: false
  - id: 1443331b-2ae3-4bef-865f-db0c7be1f49c
    name: Yuna Seo
    age: 9
    class_names: [Lab]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
    has_low_attitude: false
    has_stalled_unit: false
    has_feedback_gap: false
  - id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    name: 박민아
    age: 10
    class_names: [Python A]
    is_consent_missing: false
    is_invited: false
    has_guardian: true
    has_consented_guardian: true
    absence_streak: null
    has_low_score: false
    has_low_attitude: false
    has_stalled_unit: false
    has_feedback_gap: false
  counts: {all: 6, needs_attention: 2, consent_missing: 2, no_guardian: 1, archived: 1}
