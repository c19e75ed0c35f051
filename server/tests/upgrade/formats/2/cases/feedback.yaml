user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/feedback}
response:
  results:
  - {id: 65e76355-b02a-4d2a-9052-58266e11614e, teacher_name: null, class_date: '2026-05-16', comment: Started
      loops., attitude: null, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  - {id: 30be4895-946d-45b9-b929-cac7b45ed87e, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming, is_edited: false, is_read: true,
    is_thanked: true}
  next_cursor: null
