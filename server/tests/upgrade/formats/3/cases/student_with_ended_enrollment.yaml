user: admin
function: get_json
arguments: {path: /students/fd13d166-cdd5-408c-b3df-648843c4d8b1}
response:
  student: {id: fd13d166-cdd5-408c-b3df-648843c4d8b1, name: Sora Lim, birth_date: '2011-01-30', school_level: middle,
    archived: false}
  student_number: '7676'
  age: 15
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
  - id: 510fab77-dfc6-46ef-a32a-263cef376ec2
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
  guardians:
  - {guardian_link_id: 272352bc-63e1-4047-bb04-c36f5972ccd9, parent_id: 732e78c3-5180-4b42-9017-eb6c8f6268c1,
    name: Wendy Lim, email: withdrawn_parent@example.com, relation: Mother, consent_status: withdrawn,
    consent_language: null, photo_consent_status: unasked}
  invite_codes: []
  invitations: []
