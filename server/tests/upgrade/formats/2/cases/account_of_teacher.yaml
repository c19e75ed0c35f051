user: teacher
function: get_json
arguments: {path: /me}
response:
  id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb
  email: teacher@example.com
  display_name: Daniel Oh
  role: teacher
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children: []
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 1
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
