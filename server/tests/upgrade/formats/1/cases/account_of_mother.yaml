user: mother
function: get_json
arguments: {path: /me}
response:
  id: 2a6bc830-a904-4430-a8a7-22f91dd89223
  email: mother@example.com
  display_name: Grace Park
  role: parent
  academy: {id: c5ae175a-6ce4-400c-ab6a-f7bf7e534fbb, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, name: 박민아, age: 10, consent_status: active}
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 10
  unread_feedback_counts: {00c3168f-67e7-4a39-a5ec-1e133d212c77: 1}
