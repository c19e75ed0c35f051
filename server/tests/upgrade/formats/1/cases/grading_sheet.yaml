user: teacher
function: get_json
arguments: {path: '/grading?class_id=9e13c402-cd01-4b74-b935-d47faea290ff&date=2026-05-04'}
response:
  classes:
  - {id: 9e13c402-cd01-4b74-b935-d47faea290ff, name: Python A, teacher_name: Daniel Oh}
  sheet:
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    class_name: Python A
    date: '2026-05-04'
    lesson_minutes: 120
    units:
    - {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, number: 1, title: Variables}
    - {id: 932e1d1b-4305-48a2-aa72-8403f4962389, number: 2, title: Loops}
    - {id: 07c0cd70-9c4c-429f-9679-e155fd38349c, number: null, title: Turtle}
    suggested_unit_id: ed97973c-2ae1-4f5d-aa9b-461837f30133
    students:
    - id: 646c4113-6795-452e-9f70-5ee1501bf2c8
      name: Jun Kim
      attendance_status: absent
      is_recording_allowed: true
      is_included: false
      prior_statuses: {}
      entry: null
    - id: 2e8e6a11-33a7-4423-8866-05a5a63ed1aa
      name: Sora Lim
      attendance_status: late
      is_recording_allowed: true
      is_included: true
      prior_statuses: {}
      entry: null
    - id: 00c3168f-67e7-4a39-a5ec-1e133d212c77
      name: 박민아
      attendance_status: present
      is_recording_allowed: true
      is_included: true
      prior_statuses: {}
      entry:
        id: e001391b-fc73-455a-92b1-e111a5f451dd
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
          class_date: '2026-05-04', comment: Found the bug alone., attitude: 5, strengths: Debugging,
          improvements: Naming}
    recent_phrases:
      comment: [Found the bug alone]
      strengths: [Debugging]
      improvements: [Naming]
