user: teacher
function: get_json
arguments: {path: /meeting-slots}
response:
  results:
  - {id: adc761d5-9124-482d-9de3-e5f87c8d246d, teacher_id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:00:00+09:00', ends_at: '2026-06-04T18:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아, parent_name: Grace Park, note: ''}
  - {id: 32702fd0-c0e2-4010-b57c-2362e3f48369, teacher_id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아, parent_name: Grace Park, note: ''}
  - {id: 3609c650-8381-4e61-b472-bb264e4e20ec, teacher_id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:40:00+09:00', ends_at: '2026-06-04T19:00:00+09:00', duration_min: 20,
    status: requested, has_started: false, parent_can_cancel: true, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아, parent_name: Sam Park, note: About homework}
  next_cursor: null
