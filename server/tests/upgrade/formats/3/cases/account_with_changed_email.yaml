user: moved_user
function: get_json
arguments: {path: /me}
response:
  id: e4ddcf8d-46af-4edf-8c06-aeb36aa565e0
  email: moved@example.com
  display_name: ''
  phone_number: null
  language: en
  role: null
  academy: null
  children: []
  student_numbers: {}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  deleted_guardian_count: 0
  taught_student_ids: []
  server_time: '2026-06-01T07:20:25Z'
  unread_notice_count: 0
  unread_message_counts: {}
  unread_feedback_counts: {}
