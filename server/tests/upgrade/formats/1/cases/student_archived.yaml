user: admin
function: get_json
arguments: {path: /students/80570dea-c293-4e26-a149-8168c51118fd}
response:
  student: {id: 80570dea-c293-4e26-a149-8168c51118fd, name: Léo Shin, birth_date: '2011-07-21', school_level: middle,
    archived: true}
  age: 14
  is_consent_missing: true
  is_recording_allowed: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: 93729048-539a-4288-8218-122014d78552
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    class_name: Python A
    course_title: Python
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
  guardians: []
  invite_codes: []
  invitations: []
