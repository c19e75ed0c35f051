user: admin
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77}
response:
  student: {id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, name: 박민아, birth_date: '2016-03-14', school_level: elementary,
    archived: false}
  age: 10
  is_consent_missing: false
  is_recording_allowed: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: d6027eff-cdc1-4fc6-a56e-7661d127acf6
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    class_name: Python A
    course_title: Python
    started_at: '2026-05-04'
    ended_at: null
    slots:
    - {weekdays: [1], start_time: '16:00', end_time: '18:00'}
  - id: e1f43f77-1f2f-4880-8e94-afe3f18992fd
    class_id: 5f114f5d-5932-4859-a9fd-cbd3dd2ba7a9
    class_name: Web B
    course_title: Web
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
  guardians:
  - {guardian_link_id: 717c9468-589f-49f5-88a0-94ca3c5f7067, name: Grace Park, email: mother@example.com,
    relation: Mother, consent_status: active}
  - {guardian_link_id: a77d8191-03d2-4597-8b7e-84685151643d, name: Sam Park, email: father@example.com,
    relation: Father, consent_status: active}
  invite_codes: []
  invitations: []
