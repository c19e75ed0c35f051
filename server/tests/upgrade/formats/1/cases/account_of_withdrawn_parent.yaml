user: withdrawn_parent
function: get_json
arguments: {path: /me}
response:
  id: ba039cb4-7a06-44bd-9833-6ec921c73356
  email: withdrawn_parent@example.com
  display_name: Wendy Lim
  role: parent
  academy: {id: c5ae175a-6ce4-400c-ab6a-f7bf7e534fbb, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: 2e8e6a11-33a7-4423-8866-05a5a63ed1aa, name: Sora Lim, age: 15, consent_status: withdrawn}
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:10+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
