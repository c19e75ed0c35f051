user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/home}
response:
  current_status:
    today: {lesson_id: f5f0a7c4-2dc9-4c76-959b-5bcb2859e397, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-06-01', starts_at: '2026-06-01T16:00:00+09:00', ends_at: '2026-06-01T18:00:00+09:00',
      phase: running, is_cancelled: false, status: late, arrived_at: '2026-06-01T16:20:14+09:00', left_at: null,
      is_kiosk_arrival: false, is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    next_lesson: {lesson_id: 16c0402e-14b1-4d31-9eb5-b045c2306bbb, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-06-06', starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
      phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  courses:
  - id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    title: Python
    progress:
      unit_count: 2
      percent: 50
      completed_units:
      - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
      in_progress_units:
      - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
      next_unit: null
    starts_on: null
    slots:
    - weekdays: [1]
      start_time: '16:00'
      end_time: '18:00'
      starts_on: null
      ends_on: null
  finished_courses:
  - id: a62b959f-5fb5-4eaa-a58c-cd6e5c43e64a
    title: Web
    progress:
      unit_count: 0
      percent: null
      completed_units: []
      in_progress_units: []
      next_unit: null
    ended_on: '2026-05-17'
    certificate: null
  study: {session_count: 2, minutes: 135, xp: 165, streak: 0, week_streak: 0}
  homework: []
  latest_feedback: {id: 6b808946-aa71-4fd8-be06-34d164dfa2e0, teacher_name: null, class_date: '2026-05-16',
    comment: Started loops., attitude: null, strengths: '', improvements: '', is_edited: false}
  latest_project:
    id: 88dc1756-79fc-4325-8c4e-77ae08bce077
    student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    title: Maze Runner
    unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    date: '2026-06-01'
    kind: link
    cover: {id: 2a6f24e5-beb8-4bdb-94a1-2c97c43a279e, width: 40, height: 30, path: /photos/2a6f24e5-beb8-4bdb-94a1-2c97c43a279e,
      thumbnail_path: /photos/2a6f24e5-beb8-4bdb-94a1-2c97c43a279e/thumbnail}
  project_count: 1
