user: other_admin
function: get_json
arguments: {path: /me}
response:
  id: 090ae77d-42a1-4eb7-a000-9408e36b57f4
  email: other_admin@example.com
  display_name: Omar Lee
  role: admin
  academy: {id: c1b90d42-0d18-4887-8d06-eb05cf3ea64e, name: Birch Coding, timezone: Asia/Seoul, late_grace_min: 10,
    phone_number: ''}
  children: []
  is_academy_creation_open: true
  needs_setup: true
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 0
  unread_feedback_counts: {}
