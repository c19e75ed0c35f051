user: leaving_parent
function: get_json
arguments: {path: /me}
response:
  id: 2bb1001a-b69e-45ff-a378-89512d9c5679
  email: leaving_parent@example.com
  display_name: Luke Yoon
  role: parent
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children: []
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
