user: admin
function: get_json
arguments: {path: /me}
response:
  id: d0dbf932-613c-47ae-af6f-3c2ba2ce2e96
  email: admin@example.com
  display_name: Helen Cho
  role: admin
  academy: {id: c5ae175a-6ce4-400c-ab6a-f7bf7e534fbb, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children: []
  needs_setup: false
  deleted_student_count: 1
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
