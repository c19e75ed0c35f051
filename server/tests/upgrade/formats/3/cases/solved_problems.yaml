user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/courses/d2fd746a-83c9-4603-b447-bcd70f5b1d94/problems}
response:
- unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
  unit_title: Variables
  problem: {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
