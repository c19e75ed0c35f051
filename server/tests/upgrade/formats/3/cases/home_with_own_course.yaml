user: twins_parent
function: get_json
arguments: {path: /students/7e7050ba-8e6c-4591-911a-3d9f18936786/home}
response:
  current_status:
    today: {lesson_id: bfd95c4b-7902-4c50-8d68-23567e59ee3f, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970,
      class_name: Lab, date: '2026-06-01', starts_at: '2026-06-01T11:00:00+09:00', ends_at: '2026-06-01T12:00:00+09:00',
      phase: ended, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
    next_lesson:
      lesson_id: db671011-afe1-4bd3-b74b-8e180887b6bb
      class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
      class_name: Lab
      date: '2026-06-03'
      starts_at: '2026-06-03T16:00:00+09:00'
      ends_at: '2026-06-03T17:30:00+09:00'
      phase: upcoming
      is_cancelled: false
      status: null
      arrived_at: null
      left_at: null
      is_kiosk_arrival: false
      is_kiosk_departure: false
      note: null
      booking: {id: ee046132-81f0-405c-bc81-c293eaa89422, kind: makeup, starts_at: '2026-06-03T16:00:00+09:00',
        original_date: '2026-05-19'}
      move: null
      is_movable: true
  courses:
  - id: a9fdfb6f-aaf3-452e-84eb-2e99907cfa77
    title: Scratch
    progress:
      unit_count: 1
      percent: 0
      completed_units: []
      in_progress_units:
      - {id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f, number: 1, title: Sprites}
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
  study: {session_count: 2, minutes: 180, xp: 180, streak: 0, week_streak: 2}
  homework: []
  latest_feedback: {id: 3a19d68d-f6d7-4fc5-96d2-7e97e83c168c, teacher_name: Daniel Oh, class_date: '2026-05-26',
    comment: Worked with focus., attitude: 4, strengths: '', improvements: '', is_edited: false}
  latest_project: null
  project_count: 0
