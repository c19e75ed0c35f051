user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/units/3218786a-0d1d-4407-9acb-443a600d8f21}
response:
  student_name: 박민아
  course_title: Python
  material_url: null
  status: completed
  result:
    unit: {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables}
    score: 92
    accuracy: 20
    weak_reason: low_accuracy
    practice_url: null
    practice_unit: null
  attempt_count: 5
  problems:
  - {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
  - {title: Sum, attempts: 2, correct: 0, accuracy: 0, is_solved: false}
  scores:
  - {score: 92, date: '2026-05-04', is_passing: true}
