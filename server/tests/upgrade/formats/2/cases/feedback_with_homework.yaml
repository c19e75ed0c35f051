user: twins_parent
function: get_json
arguments: {path: /students/6c089779-45e8-4302-a74e-fd28211bb107/feedback}
response:
  results:
  - {id: 8f553774-3b59-4cf5-9e0b-4fd8965b0fe5, teacher_name: Daniel Oh, class_date: '2026-05-26', comment: Worked
      with focus., attitude: 4, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  - {id: a0749f9d-40f8-4cfe-8d41-e672c0d97118, teacher_name: Daniel Oh, class_date: '2026-05-21', comment: Worked
      with focus., attitude: 4, strengths: '', improvements: '', is_edited: false, is_read: false, is_thanked: false}
  next_cursor: null
