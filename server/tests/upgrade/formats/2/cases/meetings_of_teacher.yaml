user: teacher
function: get_json
arguments: {path: /meeting-slots}
response:
  results:
  - {id: 8ae402eb-b906-4902-a837-71c240d08a1d, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:00:00+09:00', ends_at: '2026-06-04T18:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: true}
  - {id: 6ec75531-17c4-4b9d-a916-e1c3b54ad349, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
  - {id: 094e2973-4267-4bcb-9660-10c045113d1e, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:40:00+09:00', ends_at: '2026-06-04T19:00:00+09:00', duration_min: 20,
    status: requested, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Sam Park, note: About homework, is_declined: false}
  - {id: 705d39b3-8cdd-4065-81cc-1f0182b3d4ec, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T19:00:00+09:00', ends_at: '2026-06-04T19:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
  next_cursor: null
