user: admin
function: get_json
arguments: {path: /students/2e8e6a11-33a7-4423-8866-05a5a63ed1aa}
response:
  student: {id: 2e8e6a11-33a7-4423-8866-05a5a63ed1aa, name: Sora Lim, birth_date: '2011-01-30', school_level: middle,
    archived: false}
  age: 15
  is_consent_missing: true
  is_recording_allowed: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: eac50b79-267e-4ee5-850e-29fd49ec6398
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    class_name: Python A
    course_title: Python
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
  guardians:
  - {guardian_link_id: a6ddbaad-7c72-4b44-8e44-56e73ac86aec, name: Wendy Lim, email: withdrawn_parent@example.com,
    relation: Mother, consent_status: withdrawn}
  invite_codes: []
  invitations: []
