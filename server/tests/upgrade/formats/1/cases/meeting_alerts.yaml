user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/meeting-alerts}
response:
  results:
  - {id: bcb6cb1b-b202-4778-a60c-d78508c7f6b7, recipient_id: 2a6bc830-a904-4430-a8a7-22f91dd89223, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    type: meeting, title: Meeting about 박민아 confirmed, body: 'Thu 4 June, 18:20 with Daniel Oh. See you
      then.', target: 32702fd0-c0e2-4010-b57c-2362e3f48369, created_at: '2026-06-01T10:00:30+09:00'}
  - {id: 08110fd4-f083-44ff-8a08-da075ee01a00, recipient_id: 2a6bc830-a904-4430-a8a7-22f91dd89223, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    type: meeting, title: Meeting about 박민아 cancelled, body: 'Thu 4 June, 18:00 with Daniel Oh. The academy
      had to cancel it.', target: adc761d5-9124-482d-9de3-e5f87c8d246d, created_at: '2026-06-01T10:00:28+09:00'}
  next_cursor: null
