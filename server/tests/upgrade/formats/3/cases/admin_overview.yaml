user: admin
function: get_json
arguments: {path: /admin/overview}
response:
  course_count: 2
  class_count: 2
  staff_count: 2
  open_slot_count: 1
  meeting_request_count: 1
  setup: {has_units: true, has_classes: true, has_students: true, has_invited_parents: true}
  deletion_requests: {pending_count: 1, days_left: 30}
  cutoff: {last_run_at: '2026-06-01T16:19:00+09:00', is_running: false, absent_today_count: 0}
