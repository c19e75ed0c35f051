user: mother
function: get_json
arguments: {path: '/students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/monthly-report?month=2026-05'}
response:
  student_name: 박민아
  is_month_over: true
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
  xp_totals:
  - {date: '2026-05-04', xp: 120}
  - {date: '2026-05-16', xp: 165}
  completed_units:
  - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
  projects: []
  unit_scores:
  - unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    record: {score: 92, date: '2026-05-04', is_passing: true}
  - unit: {id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418, number: null, title: Turtle}
    record: {score: 55, date: '2026-05-04', is_passing: false}
  highlights:
  - {id: 2d71adc0-017f-472f-a495-061ab2620f27, teacher_name: Daniel Oh, class_date: '2026-05-04', comment: Found
      the bug alone., attitude: 5, strengths: Debugging, improvements: Naming, is_edited: false}
