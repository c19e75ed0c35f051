user: admin
function: get_json
arguments: {path: /me}
response:
  id: 91b56f80-2d38-45f3-a5d7-1147d1c0d96c
  email: admin@example.com
  display_name: Helen Cho
  role: admin
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children: []
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 1
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
