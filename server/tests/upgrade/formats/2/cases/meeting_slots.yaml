user: teacher
function: get_json
arguments: {path: '/meeting-slots?filter=open'}
response:
  results:
  - {id: 9f6a5445-a44e-442f-939f-f996f5c8d1d4, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T19:20:00+09:00', ends_at: '2026-06-04T19:40:00+09:00', duration_min: 20,
    status: open, has_started: false, parent_can_cancel: true, student_id: null, student_name: null, parent_name: null,
    note: '', is_declined: false}
  next_cursor: null
