user: mother
function: get_json
arguments: {path: '/students/00c3168f-67e7-4a39-a5ec-1e133d212c77/monthly-report?month=2026-05'}
response:
  student_name: 박민아
  current:
    month: 2026-05
    completed_unit_count: 1
    minutes: 135
    xp: 120
    solved_count: 1
    accuracy: 20
    average_score: 73
    attendance: {present_count: 2, late_count: 1, absent_count: 4, excused_count: 0, attended_count: 3,
      expected_count: 7, rate: 42}
  previous:
    month: 2026-04
    completed_unit_count: 0
    minutes: 0
    xp: 0
    solved_count: 0
    accuracy: null
    average_score: null
    attendance: {present_count: 0, late_count: 0, absent_count: 0, excused_count: 0, attended_count: 0,
      expected_count: 0, rate: null}
  completed_units:
  - {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
  unit_scores:
  - unit: {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
    record: {score: 92, date: '2026-05-04', is_passing: true}
  - unit: {id: 07c0cd70-9c4c-429f-9679-e155fd38349c, number: null, title: Turtle}
    record: {score: 55, date: '2026-05-04', is_passing: false}
  highlights:
  - {id: 2f438927-d144-47db-998e-b4b4fd1c4e4f, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming}
