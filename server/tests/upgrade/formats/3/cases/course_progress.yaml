user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/courses/d2fd746a-83c9-4603-b447-bcd70f5b1d94/progress}
response:
  student_name: 박민아
  course_title: Python
  is_enrolled: true
  progress:
    unit_count: 2
    percent: 50
    completed_units:
    - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    in_progress_units:
    - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
    next_unit: null
  current_unit_id: 58c4c602-b461-48d3-99a1-8448f7db7283
  steps:
  - unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    status: completed
    reached_on: '2026-05-04'
    score: 92
  - unit: {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
    status: in_progress
    reached_on: '2026-05-16'
    score: null
  projects:
  - id: 88dc1756-79fc-4325-8c4e-77ae08bce077
    student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    title: Maze Runner
    unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    date: '2026-06-01'
    kind: link
    cover: {id: 2a6f24e5-beb8-4bdb-94a1-2c97c43a279e, width: 40, height: 30, path: /photos/2a6f24e5-beb8-4bdb-94a1-2c97c43a279e,
      thumbnail_path: /photos/2a6f24e5-beb8-4bdb-94a1-2c97c43a279e/thumbnail}
  solved_count: 1
  average_score: 73
  certificate: null
