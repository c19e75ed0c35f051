user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/units/ed97973c-2ae1-4f5d-aa9b-461837f30133}
response:
  student_name: 박민아
  course_title: Python
  material_url: null
  status: completed
  result:
    unit: {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
    score: 92
    accuracy: 20
    weak_reason: low_accuracy
    practice_url: null
  attempt_count: 5
  problems:
  - {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
  - {title: Sum, attempts: 2, correct: 0, accuracy: 0, is_solved: false}
  scores:
  - {score: 92, date: '2026-05-04', is_passing: true}
