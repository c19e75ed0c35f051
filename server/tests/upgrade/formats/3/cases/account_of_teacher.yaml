user: teacher
function: get_json
arguments: {path: /me}
response:
  id: dd51c24c-8621-4e5a-be39-56c29b908498
  email: teacher@example.com
  display_name: Daniel Oh
  phone_number: null
  language: en
  role: teacher
  academy: {id: ab9b11bb-4ac3-474d-8e48-5ce5d314960b, name: Maple Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 5, phone_number: 02-555-0100, message_hours_start: '09:00', message_hours_end: '21:00'}
  children: []
  student_numbers: {}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 1
  deleted_guardian_count: 0
  taught_student_ids: [1443331b-2ae3-4bef-865f-db0c7be1f49c, 18079ffe-45cd-4da5-a492-dbd645fa2f80, 7e7050ba-8e6c-4591-911a-3d9f18936786,
    d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1]
  server_time: '2026-06-01T16:20:25+09:00'
  unread_notice_count: 0
  unread_message_counts: {}
  unread_feedback_counts: {}
