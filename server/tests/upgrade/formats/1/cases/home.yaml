user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/home}
response:
  current_status:
    today: {lesson_id: 150769a5-e994-4974-b93f-893a68e0dd11, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
      class_name: Python A, date: '2026-06-01', starts_at: '2026-06-01T16:00:00+09:00', ends_at: '2026-06-01T18:00:00+09:00',
      phase: running, is_cancelled: false, status: late, arrived_at: '2026-06-01T16:20:05+09:00', left_at: null,
      note: ''}
    next_lesson: {lesson_id: b540dad5-ca73-4d47-97b8-3483a6c64339, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
      class_name: Python A, date: '2026-06-06', starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
      phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  courses:
  - id: 69d65058-f038-429d-8df1-8e0a4aad48f0
    title: Python
    slots:
    - {weekdays: [1], start_time: '16:00'}
    progress:
      unit_count: 2
      percent: 50
      completed_units:
      - {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
      in_progress_units:
      - {id: 932e1d1b-4305-48a2-aa72-8403f4962389, number: 2, title: Loops}
      next_unit: null
  study: {session_count: 2, minutes: 135, xp: 120, streak: 0}
  latest_feedback: {id: c1f5dfde-f191-4237-8bb4-12254f8fdcab, teacher_name: null, class_date: '2026-05-16',
    comment: Started loops., attitude: null, strengths: '', improvements: ''}
