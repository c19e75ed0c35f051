user: other_admin
function: get_json
arguments: {path: /me}
response:
  id: 271b4e11-726d-4b9c-b3e7-a2cf03ab9a86
  email: other_admin@example.com
  display_name: Omar Lee
  role: admin
  academy: {id: 212378b7-905b-4c1d-9311-f47fec424956, name: Birch Coding, timezone: Asia/Seoul, late_grace_min: 10,
    phone_number: ''}
  children: []
  needs_setup: true
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
