user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/meetings}
response:
  meetings:
  - {id: 8ae402eb-b906-4902-a837-71c240d08a1d, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:00:00+09:00', ends_at: '2026-06-04T18:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: true}
  - {id: 6ec75531-17c4-4b9d-a916-e1c3b54ad349, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
  - {id: 705d39b3-8cdd-4065-81cc-1f0182b3d4ec, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T19:00:00+09:00', ends_at: '2026-06-04T19:20:00+09:00', duration_min: 20,
    status: cancelled, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
  latest_alert: {id: e8ecc4b3-ef15-4903-8417-06cb64842a3d, recipient_id: 17e15309-d80d-482b-b607-6c05e93547c1,
    student_id: f23dd465-918a-47ee-9793-3637f5607e32, type: meeting, title: Meeting about 박민아 confirmed,
    body: 'Thu 4 June, 18:20 with Daniel Oh. See you then.', target: 6ec75531-17c4-4b9d-a916-e1c3b54ad349,
    created_at: '2026-06-01T10:00:40+09:00'}
