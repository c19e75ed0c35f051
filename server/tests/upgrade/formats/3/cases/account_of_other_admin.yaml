user: other_admin
function: get_json
arguments: {path: /me}
response:
  id: a756d9d0-1626-430e-88a1-c75b1c9d49a0
  email: other_admin@example.com
  display_name: Omar Lee
  phone_number: null
  language: en
  role: admin
  academy: {id: 4d614a96-f59c-4daf-9f5f-0a67d78c2104, name: Birch Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 10, phone_number: '', message_hours_start: '09:00', message_hours_end: '21:00'}
  children: []
  student_numbers: {}
  is_academy_creation_open: true
  needs_setup: true
  deleted_student_count: 0
  deleted_guardian_count: 0
  taught_student_ids: []
  server_time: '2026-06-01T16:20:25+09:00'
  unread_notice_count: 0
  unread_message_counts: {}
  unread_feedback_counts: {}
