user: unlinked_parent
function: get_json
arguments: {path: /me}
response:
  id: b46b9c95-e342-413e-9f1e-e09ad16b9670
  email: unlinked_parent@example.com
  display_name: Uma Park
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
