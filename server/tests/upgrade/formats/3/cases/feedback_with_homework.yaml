user: twins_parent
function: get_json
arguments: {path: /students/7e7050ba-8e6c-4591-911a-3d9f18936786/feedback}
response:
  results:
  - {id: 3a19d68d-f6d7-4fc5-96d2-7e97e83c168c, teacher_name: Daniel Oh, class_date: '2026-05-26', comment: Worked
      with focus., attitude: 4, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  - {id: 3c62c526-0a3b-4bd0-9d43-2b4d1362e810, teacher_name: Daniel Oh, class_date: '2026-05-21', comment: Worked
      with focus., attitude: 4, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  next_cursor: null
