user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/results}
response:
- id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
  title: Python
  solved_count: 1
  accuracy: 20
  average_score: 73
  unit_results:
  - unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    score: 92
    accuracy: 20
    weak_reason: low_accuracy
    practice_url: null
    practice_unit: null
  - unit: {id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418, number: null, title: Turtle}
    score: 55
    accuracy: null
    weak_reason: null
    practice_url: null
    practice_unit: null
  recent_problems:
  - unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
    unit_title: Variables
    problem: {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
