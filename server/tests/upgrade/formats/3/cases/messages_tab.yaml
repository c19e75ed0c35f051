user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/messages-tab}
response:
  last_message: {sender_id: dd51c24c-8621-4e5a-be39-56c29b908498, sender_name: Daniel Oh, text: Draw shapes.,
    created_at: '2026-06-01T10:00:51+09:00'}
  unread_message_count: 1
  meetings:
    meetings:
    - {id: 98c00bb7-8c92-4264-bfb5-8c8e84d3dbd3, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
        Oh, starts_at: '2026-06-04T18:00:00+09:00', ends_at: '2026-06-04T18:20:00+09:00', duration_min: 20,
      status: cancelled, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
      student_name: 박민아, parent_name: Grace Park, note: '', is_declined: true}
    - {id: 9ca7a9b1-f11c-455e-90dd-345e33d78896, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
        Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
      status: confirmed, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
      student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
    - {id: 74ad8289-2042-479e-b90c-b731f3e76f98, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
        Oh, starts_at: '2026-06-04T19:00:00+09:00', ends_at: '2026-06-04T19:20:00+09:00', duration_min: 20,
      status: cancelled, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
      student_name: 박민아, parent_name: Grace Park, note: '', is_declined: false}
    latest_alert: {id: 97d4a8ab-eec8-4b10-a692-70b5ac29e3c6, recipient_id: 889e29f8-8267-49e0-b8e5-baeb0878263e,
      student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, type: meeting, title: Meeting about 박민아 confirmed,
      body: 'Thu 4 June, 18:20 with Daniel Oh. See you then.', target: 9ca7a9b1-f11c-455e-90dd-345e33d78896,
      created_at: '2026-06-01T10:00:44+09:00'}
  unread_feedback_count: 1
  results:
  - {id: 6b808946-aa71-4fd8-be06-34d164dfa2e0, teacher_name: null, class_date: '2026-05-16', comment: Started
      loops., attitude: null, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  - {id: 2d71adc0-017f-472f-a495-061ab2620f27, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming, is_edited: false, is_read: true,
    is_thanked: true}
  next_cursor: null
