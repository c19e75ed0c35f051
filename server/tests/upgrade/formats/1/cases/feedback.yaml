user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/feedback}
response:
  results:
  - {id: c1f5dfde-f191-4237-8bb4-12254f8fdcab, teacher_name: null, class_date: '2026-05-16', comment: Started
      loops., attitude: null, strengths: '', improvements: '', is_read: false, is_thanked: false}
  - {id: 2f438927-d144-47db-998e-b4b4fd1c4e4f, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming, is_read: true, is_thanked: true}
  next_cursor: null
