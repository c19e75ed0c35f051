user: teacher
function: get_json
arguments: {path: /students/18079ffe-45cd-4da5-a492-dbd645fa2f80/courses/d2fd746a-83c9-4603-b447-bcd70f5b1d94/progress}
response:
  student_name: Jun Kim
  course_title: Python
  is_enrolled: true
  progress:
    unit_count: 2
    percent: 100
    completed_units:
    - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
    in_progress_units: []
    next_unit: null
  current_unit_id: 58c4c602-b461-48d3-99a1-8448f7db7283
  steps:
  - unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    status: completed
    reached_on: '2026-05-11'
    score: null
  - unit: {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
    status: completed
    reached_on: '2026-05-11'
    score: null
  projects: []
  solved_count: 0
  average_score: null
  certificate: {unit_count: 3, completed_on: '2026-05-11'}
