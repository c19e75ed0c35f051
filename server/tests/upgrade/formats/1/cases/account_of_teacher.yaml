user: teacher
function: get_json
arguments: {path: /me}
response:
  id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5
  email: teacher@example.com
  display_name: Daniel Oh
  role: teacher
  academy: {id: c5ae175a-6ce4-400c-ab6a-f7bf7e534fbb, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children: []
  needs_setup: false
  deleted_student_count: 1
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
