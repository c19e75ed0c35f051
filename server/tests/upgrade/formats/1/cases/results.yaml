user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/results}
response:
- id: 69d65058-f038-429d-8df1-8e0a4aad48f0
  title: Python
  solved_count: 1
  accuracy: 20
  average_score: 73
  unit_results:
  - unit: {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
    score: 92
    accuracy: 20
    weak_reason: low_accuracy
    practice_url: null
  - unit: {id: 07c0cd70-9c4c-429f-9679-e155fd38349c, number: null, title: Turtle}
    score: 55
    accuracy: null
    weak_reason: null
    practice_url: null
  recent_problems:
  - unit_id: ed97973c-2ae1-4f5d-aa9b-461837f30133
    unit_title: Variables
    problem: {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
