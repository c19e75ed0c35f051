user: father
function: get_json
arguments: {path: /me}
response:
  id: ac7f125f-d957-443d-915a-91e34673e91d
  email: father@example.com
  display_name: Sam Park
  phone_number: null
  language: en
  role: parent
  academy: {id: ab9b11bb-4ac3-474d-8e48-5ce5d314960b, name: Maple Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 5, phone_number: 02-555-0100, message_hours_start: '09:00', message_hours_end: '21:00'}
  children:
  - {id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, name: 박민아, age: 10, consent_status: active, photo_consent_status: unasked,
    requires_consent: true, has_paper_consent: false}
  student_numbers: {d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1: '2312'}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  deleted_guardian_count: 0
  taught_student_ids: []
  server_time: '2026-06-01T16:20:25+09:00'
  unread_notice_count: 18
  unread_message_counts: {}
  unread_feedback_counts: {d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1: 2}
