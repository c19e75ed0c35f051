user: mother
function: get_json
arguments: {path: '/students/f23dd465-918a-47ee-9793-3637f5607e32/monthly-report?month=2026-05'}
response:
  student_name: 박민아
  current:
    month: 2026-05
    completed_unit_count: 1
    minutes: 135
    xp: 165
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
  - {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables}
  unit_scores:
  - unit: {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables}
    record: {score: 92, date: '2026-05-04', is_passing: true}
  - unit: {id: 2d3edb29-1e04-42a7-8262-3a6087db6c1f, number: null, title: Turtle}
    record: {score: 55, date: '2026-05-04', is_passing: false}
  highlights:
  - {id: 30be4895-946d-45b9-b929-cac7b45ed87e, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming, is_edited: false}
