user: teacher
function: get_json
arguments: {path: /grade-entries}
response:
  results:
  - id: 49e88090-d889-4e86-8486-9ae421829c9b
    student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    date: '2026-05-16'
    revision: efcd76e8-1b43-4cae-bb37-77771dee099c
    publish_id: 8b4c003b-263e-453d-83dc-5db6f13e4713
    updated_by_name: null
    updated_at: '2026-05-16T20:00:06+09:00'
    minutes: 45
    xp: null
    units:
    - unit_id: 932e1d1b-4305-48a2-aa72-8403f4962389
      status: in_progress
      is_status_class_wide: true
      score: null
      problems: []
    feedback: {id: c1f5dfde-f191-4237-8bb4-12254f8fdcab, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
      class_date: '2026-05-16', comment: Started loops., attitude: null, strengths: '', improvements: ''}
    student_name: 박민아
    class_name: Python A
    graded_units:
    - {id: 932e1d1b-4305-48a2-aa72-8403f4962389, number: 2, title: Loops}
    is_feedback_read: false
    is_feedback_thanked: false
  - id: e001391b-fc73-455a-92b1-e111a5f451dd
    student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    date: '2026-05-04'
    revision: b5b2c046-39f9-4faf-b4d7-9f73a9c84df2
    publish_id: e4a2e917-dda7-4c39-b2ca-f83efca758cc
    updated_by_name: Daniel Oh
    updated_at: '2026-05-16T20:00:02+09:00'
    minutes: 90
    xp: 120
    units:
    - unit_id: 07c0cd70-9c4c-429f-9679-e155fd38349c
      status: in_progress
      is_status_class_wide: false
      score: 55
      problems: []
    - unit_id: ed97973c-2ae1-4f5d-aa9b-461837f30133
      status: completed
      is_status_class_wide: false
      score: 92
      problems:
      - {title: Swap, attempts: 3, correct: 1}
      - {title: Sum, attempts: 2, correct: 0}
    feedback: {id: 2f438927-d144-47db-998e-b4b4fd1c4e4f, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
      class_date: '2026-05-04', comment: Found the bug alone., attitude: 5, strengths: Debugging, improvements: Naming}
    student_name: 박민아
    class_name: Python A
    graded_units:
    - {id: 07c0cd70-9c4c-429f-9679-e155fd38349c, number: null, title: Turtle}
    - {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
    is_feedback_read: true
    is_feedback_thanked: true
  next_cursor: null
