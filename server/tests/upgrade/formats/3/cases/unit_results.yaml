user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/units/aeaeb302-79e1-43d1-8058-65d560caaf1b}
response:
  student_name: 박민아
  course_title: Python
  material_url: null
  status: completed
  result:
    unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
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
