user: teacher
function: get_json
arguments: {path: '/meeting-slots?filter=open'}
response:
  results:
  - {id: 82eb5463-10fa-48fc-b854-4663849a9885, teacher_id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T19:00:00+09:00', ends_at: '2026-06-04T19:20:00+09:00', duration_min: 20,
    status: open, has_started: false, parent_can_cancel: true, student_id: null, student_name: null, parent_name: null,
    note: ''}
  next_cursor: null
