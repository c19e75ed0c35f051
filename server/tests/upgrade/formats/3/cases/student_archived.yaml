user: admin
function: get_json
arguments: {path: /students/8b7e87f3-c8b1-45dd-8c41-aa837734b98f}
response:
  student: {id: 8b7e87f3-c8b1-45dd-8c41-aa837734b98f, name: Léo Shin, birth_date: '2011-07-21', school_level: middle,
    archived: true}
  student_number: '5386'
  age: 14
  is_consent_missing: true
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null, low_attitude_streak: null, stalled_unit: null, feedback_gap: null}
  paper_consent: null
  care_note: {text: ''}
  courses: []
  recent_attendance_rate: 50
  last_feedback_date: null
  contacts: []
  can_add_contact: true
  enrollments:
  - id: 534f1a6c-e43f-4b43-9f04-7f044cde452d
    class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
    class_name: Python A
    teacher_name: Daniel Oh
    course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
    leaves_on: '2026-05-17'
    is_finished: true
    slots: []
  due_makeups: []
  guardians: []
  invite_codes: []
  invitations: []
