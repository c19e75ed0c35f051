user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/results}
response:
- id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
  title: Python
  solved_count: 1
  accuracy: 20
  average_score: 73
  unit_results:
  - unit: {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables}
    score: 92
    accuracy: 20
    weak_reason: low_accuracy
    practice_url: null
    practice_unit: null
  - unit: {id: 2d3edb29-1e04-42a7-8262-3a6087db6c1f, number: null, title: Turtle}
    score: 55
    accuracy: null
    weak_reason: null
    practice_url: null
    practice_unit: null
  recent_problems:
  - unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
    unit_title: Variables
    problem: {title: Swap, attempts: 3, correct: 1, accuracy: 33, is_solved: true}
