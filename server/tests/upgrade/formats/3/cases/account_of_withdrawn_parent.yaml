user: withdrawn_parent
function: get_json
arguments: {path: /me}
response:
  id: 732e78c3-5180-4b42-9017-eb6c8f6268c1
  email: withdrawn_parent@example.com
  display_name: Wendy Lim
  phone_number: null
  language: en
  role: parent
  academy: {id: ab9b11bb-4ac3-474d-8e48-5ce5d314960b, name: Maple Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 5, phone_number: 02-555-0100, message_hours_start: '09:00', message_hours_end: '21:00'}
  children:
  - {id: fd13d166-cdd5-408c-b3df-648843c4d8b1, name: Sora Lim, age: 15, consent_status: withdrawn, photo_consent_status: unasked,
    requires_consent: false, has_paper_consent: false}
  student_numbers: {}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  deleted_guardian_count: 0
  taught_student_ids: []
  server_time: '2026-06-01T16:20:25+09:00'
  unread_notice_count: 0
  unread_message_counts: {}
  unread_feedback_counts: {}
