user: father
function: get_json
arguments: {path: /me}
response:
  id: 29491391-eb5c-4c61-8ce3-f73454092f0e
  email: father@example.com
  display_name: Sam Park
  role: parent
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: f23dd465-918a-47ee-9793-3637f5607e32, name: 박민아, age: 10, consent_status: active, requires_consent: true,
    has_paper_consent: false}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 18
  unread_feedback_counts: {f23dd465-918a-47ee-9793-3637f5607e32: 2}
