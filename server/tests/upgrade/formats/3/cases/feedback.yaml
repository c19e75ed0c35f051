user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/feedback}
response:
  results:
  - {id: 6b808946-aa71-4fd8-be06-34d164dfa2e0, teacher_name: null, class_date: '2026-05-16', comment: Started
      loops., attitude: null, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  - {id: 2d71adc0-017f-472f-a495-061ab2620f27, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming, is_edited: false, is_read: true,
    is_thanked: true}
  next_cursor: null
