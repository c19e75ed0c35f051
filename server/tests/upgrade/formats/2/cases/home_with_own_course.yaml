user: twins_parent
function: get_json
arguments: {path: /students/6c089779-45e8-4302-a74e-fd28211bb107/home}
response:
  current_status:
    today: {lesson_id: e21b5f49-a806-4c9a-bff7-33c1b62a6e3f, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
      class_name: Lab, date: '2026-06-01', starts_at: '2026-06-01T11:00:00+09:00', ends_at: '2026-06-01T12:00:00+09:00',
      phase: ended, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
      move: null, is_movable: true}
    next_lesson:
      lesson_id: 061a8caa-1553-475e-8152-adb3d1dcf0c7
      class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
      class_name: Lab
      date: '2026-06-03'
      starts_at: '2026-06-03T16:00:00+09:00'
      ends_at: '2026-06-03T17:30:00+09:00'
      phase: upcoming
      is_cancelled: false
      status: null
      arrived_at: null
      left_at: null
      note: null
      booking: {id: 553969ee-fdc7-4113-b357-3227bd1b953d, kind: makeup, starts_at: '2026-06-03T16:00:00+09:00',
        original_date: '2026-05-19'}
      move: null
      is_movable: true
  courses:
  - id: bada6479-b241-46b4-b017-5dc41d2cf82b
    title: Scratch
    progress:
      unit_count: 1
      percent: 0
      completed_units: []
      in_progress_units:
      - {id: b87f102e-527f-43d7-95c8-58c6227a2141, number: 1, title: Sprites}
      next_unit: null
    starts_on: null
    slots:
    - weekdays: [2, 4]
      start_time: '16:00'
      end_time: '17:30'
      starts_on: null
      ends_on: '2026-06-08'
    - weekdays: [2, 4]
      start_time: '17:00'
      end_time: '18:30'
      starts_on: '2026-06-09'
      ends_on: '2026-07-02'
  finished_courses: []
  study: {session_count: 2, minutes: 180, xp: 180, streak: 0}
  homework: []
  latest_feedback: {id: 8f553774-3b59-4cf5-9e0b-4fd8965b0fe5, teacher_name: Daniel Oh, class_date: '2026-05-26',
    comment: Worked with focus., attitude: 4, strengths: '', improvements: '', is_edited: false}
