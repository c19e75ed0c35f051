user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/home}
response:
  current_status:
    today: {lesson_id: 9908da5c-0a39-4467-ac89-bce6857ecd48, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-06-01', starts_at: '2026-06-01T16:00:00+09:00', ends_at: '2026-06-01T18:00:00+09:00',
      phase: running, is_cancelled: false, status: late, arrived_at: '2026-06-01T16:20:05+09:00', left_at: null,
      note: '', booking: null, move: null, is_movable: false}
    next_lesson: {lesson_id: 524e7758-661c-49ca-a0fa-6d5d4d2c47b7, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-06-06', starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
      phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null,
      booking: null, move: null, is_movable: true}
  courses:
  - id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
    title: Python
    progress:
      unit_count: 2
      percent: 50
      completed_units:
      - {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables}
      in_progress_units:
      - {id: 2becf2c1-932d-40f9-ae02-70f11fb047ae, number: 2, title: Loops}
      next_unit: null
    starts_on: null
    slots:
    - weekdays: [1]
      start_time: '16:00'
      end_time: '18:00'
      starts_on: null
      ends_on: null
  finished_courses:
  - id: a909b0d0-5bd1-446a-905a-d8b2e32097a6
    title: Web
    progress:
      unit_count: 0
      percent: null
      completed_units: []
      in_progress_units: []
      next_unit: null
    ended_on: '2026-05-17'
  study: {session_count: 2, minutes: 135, xp: 165, streak: 0}
  homework: []
  latest_feedback: {id: 65e76355-b02a-4d2a-9052-58266e11614e, teacher_name: null, class_date: '2026-05-16',
    comment: Started loops., attitude: null, strengths: '', improvements: '', is_edited: false}
