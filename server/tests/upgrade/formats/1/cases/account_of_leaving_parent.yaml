user: leaving_parent
function: get_json
arguments: {path: /me}
response:
  id: 28f01990-75ae-4590-b7d5-27e8dc5f35b0
  email: leaving_parent@example.com
  display_name: Luke Yoon
  role: parent
  academy: {id: c5ae175a-6ce4-400c-ab6a-f7bf7e534fbb, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children: []
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
