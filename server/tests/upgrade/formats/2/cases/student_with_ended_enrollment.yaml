user: admin
function: get_json
arguments: {path: /students/2a8bdbb7-639a-414c-9874-6a9c7e80b54b}
response:
  student: {id: 2a8bdbb7-639a-414c-9874-6a9c7e80b54b, name: Sora Lim, birth_date: '2011-01-30', school_level: middle,
    archived: false}
  age: 15
  is_consent_missing: true
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: 3be7421d-7ccb-4898-a027-76c0c23482b0
    class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
    class_name: Python A
    teacher_name: Daniel Oh
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
    leaves_on: '2026-05-17'
    is_finished: true
    slots: []
  due_makeups: []
  guardians:
  - {guardian_link_id: c990a8d2-d9fd-47fb-96f9-14c8e00baed0, name: Wendy Lim, email: withdrawn_parent@example.com,
    relation: Mother, consent_status: withdrawn}
  invite_codes: []
  invitations: []
