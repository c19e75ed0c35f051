user: leaving_parent
function: get_json
arguments: {path: /me}
response:
  id: a490950d-dad4-488d-9c6e-a6f7186fb1f3
  email: leaving_parent@example.com
  display_name: Luke Yoon
  phone_number: null
  language: en
  role: parent
  academy: {id: ab9b11bb-4ac3-474d-8e48-5ce5d314960b, name: Maple Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 5, phone_number: 02-555-0100, message_hours_start: '09:00', message_hours_end: '21:00'}
  children: []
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
