user: teacher
function: get_json
arguments: {path: '/meeting-slots?filter=open'}
response:
  results:
  - {id: 9ecdc0db-1f35-4656-b500-b205ae726744, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T19:20:00+09:00', ends_at: '2026-06-04T19:40:00+09:00', duration_min: 20,
    status: open, has_started: false, parent_can_cancel: true, student_id: null, student_name: null, parent_name: null,
    note: '', is_declined: false}
  next_cursor: null
