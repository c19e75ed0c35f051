user: pending_parent
function: get_json
arguments: {path: /me}
response:
  id: b7362814-d30f-485c-af74-ba6335d66c07
  email: pending_parent@example.com
  display_name: ''
  role: parent
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: a9ecb03f-fb5c-49f7-907c-09942cd32869, name: Jun Kim, age: 10, consent_status: pending, requires_consent: true,
    has_paper_consent: true}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
