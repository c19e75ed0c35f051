user: withdrawn_parent
function: get_json
arguments: {path: /me}
response:
  id: 11092227-5715-41ec-85f2-4bb73de1fdc4
  email: withdrawn_parent@example.com
  display_name: Wendy Lim
  role: parent
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: 2a8bdbb7-639a-414c-9874-6a9c7e80b54b, name: Sora Lim, age: 15, consent_status: withdrawn, requires_consent: false,
    has_paper_consent: false}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
