user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/courses/0e8d6351-163a-4353-a21c-d3bbae2044b2/problems}
response:
- unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
  unit_title: Variables
  problem: {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
