user: pending_parent
function: get_json
arguments: {path: /me}
response:
  id: 85a67c5e-1672-4f73-a3e0-abe82135cf15
  email: pending_parent@example.com
  display_name: ''
  phone_number: null
  language: en
  role: parent
  academy: {id: ab9b11bb-4ac3-474d-8e48-5ce5d314960b, name: Maple Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 5, phone_number: 02-555-0100, message_hours_start: '09:00', message_hours_end: '21:00'}
  children:
  - {id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, name: Jun Kim, age: 10, consent_status: pending, photo_consent_status: unasked,
    requires_consent: true, has_paper_consent: true}
  student_numbers: {}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  deleted_guardian_count: 0
  taught_student_ids: []
  server_time: '2026-06-01T16:20:25+09:00'
  unread_notice_count: 0
  unread_message_counts: {}
  unread_feedback_counts: {}
