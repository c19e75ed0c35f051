user: pending_parent
function: get_json
arguments: {path: /me}
response:
  id: 3c345d14-f558-4177-956d-b36a3656c3cc
  email: pending_parent@example.com
  display_name: ''
  role: parent
  academy: {id: c5ae175a-6ce4-400c-ab6a-f7bf7e534fbb, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: 646c4113-6795-452e-9f70-5ee1501bf2c8, name: Jun Kim, age: 10, consent_status: pending}
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
