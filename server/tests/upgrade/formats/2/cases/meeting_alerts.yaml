user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/meeting-alerts}
response:
  results:
  - {id: e8ecc4b3-ef15-4903-8417-06cb64842a3d, recipient_id: 17e15309-d80d-482b-b607-6c05e93547c1, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    type: meeting, title: Meeting about 박민아 confirmed, body: 'Thu 4 June, 18:20 with Daniel Oh. See you
      then.', target: 6ec75531-17c4-4b9d-a916-e1c3b54ad349, created_at: '2026-06-01T10:00:40+09:00'}
  - {id: 7682a1b6-51ce-4149-bc58-479eb12b9248, recipient_id: 17e15309-d80d-482b-b607-6c05e93547c1, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    type: meeting, title: Meeting about 박민아 cancelled, body: 'Thu 4 June, 19:00 with Daniel Oh. The academy
      had to cancel it.', target: 705d39b3-8cdd-4065-81cc-1f0182b3d4ec, created_at: '2026-06-01T10:00:38+09:00'}
  - {id: 0226a2c7-6ff7-4cc6-9f63-169215957104, recipient_id: 17e15309-d80d-482b-b607-6c05e93547c1, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    type: meeting, title: Meeting about 박민아 confirmed, body: 'Thu 4 June, 19:00 with Daniel Oh. See you
      then.', target: 705d39b3-8cdd-4065-81cc-1f0182b3d4ec, created_at: '2026-06-01T10:00:37+09:00'}
  - {id: 426f9c1a-bdb4-4a8e-a5f3-6a05ad73a908, recipient_id: 17e15309-d80d-482b-b607-6c05e93547c1, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    type: meeting, title: Meeting request about 박민아 declined, body: 'Thu 4 June, 18:00 with Daniel Oh.
      Please choose another time.', target: 8ae402eb-b906-4902-a837-71c240d08a1d, created_at: '2026-06-01T10:00:35+09:00'}
  next_cursor: null
