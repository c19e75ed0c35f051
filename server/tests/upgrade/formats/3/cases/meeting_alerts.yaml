user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/meeting-alerts}
response:
  results:
  - {id: 97d4a8ab-eec8-4b10-a692-70b5ac29e3c6, recipient_id: 889e29f8-8267-49e0-b8e5-baeb0878263e, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    type: meeting, title: Meeting about 박민아 confirmed, body: 'Thu 4 June, 18:20 with Daniel Oh. See you
      then.', target: 9ca7a9b1-f11c-455e-90dd-345e33d78896, created_at: '2026-06-01T10:00:44+09:00'}
  - {id: 2ea6ee1c-ddd8-4a67-ad8f-2978e1282aa4, recipient_id: 889e29f8-8267-49e0-b8e5-baeb0878263e, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    type: meeting, title: Meeting about 박민아 cancelled, body: 'Thu 4 June, 19:00 with Daniel Oh. The academy
      had to cancel it.', target: 74ad8289-2042-479e-b90c-b731f3e76f98, created_at: '2026-06-01T10:00:42+09:00'}
  - {id: d284ce2d-8a08-4a8c-8e41-167ae148b98d, recipient_id: 889e29f8-8267-49e0-b8e5-baeb0878263e, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    type: meeting, title: Meeting about 박민아 confirmed, body: 'Thu 4 June, 19:00 with Daniel Oh. See you
      then.', target: 74ad8289-2042-479e-b90c-b731f3e76f98, created_at: '2026-06-01T10:00:41+09:00'}
  - {id: fbeff498-81f6-4f16-ac22-0548094053fd, recipient_id: 889e29f8-8267-49e0-b8e5-baeb0878263e, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    type: meeting, title: Meeting request about 박민아 declined, body: 'Thu 4 June, 18:00 with Daniel Oh.
      Please choose another time.', target: 98c00bb7-8c92-4264-bfb5-8c8e84d3dbd3, created_at: '2026-06-01T10:00:39+09:00'}
  next_cursor: null
