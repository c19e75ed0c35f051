user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/courses/69d65058-f038-429d-8df1-8e0a4aad48f0/problems}
response:
- unit_id: ed97973c-2ae1-4f5d-aa9b-461837f30133
  unit_title: Variables
  problem: {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
