user: teacher
function: get_json
arguments: {path: /meeting-slots}
response:
  results:
  - {id: 98c00bb7-8c92-4264-bfb5-8c8e84d3dbd3, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:00:00+09:00', ends_at: '2026-06-04T18:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: true}
  - {id: 9ca7a9b1-f11c-455e-90dd-345e33d78896, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
  - {id: 871fff54-5b88-4e01-a83c-d82c948f994d, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:40:00+09:00', ends_at: '2026-06-04T19:00:00+09:00', duration_min: 20,
    status: requested, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, parent_name: Sam Park, note: About homework, is_declined: false}
  - {id: 74ad8289-2042-479e-b90c-b731f3e76f98, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T19:00:00+09:00', ends_at: '2026-06-04T19:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
  next_cursor: null
