user: mother
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32/absence-reports}
response:
  reports:
  - state: waiting
    day: {lesson_id: 25600a93-eb63-4b8f-8da1-779b328c681b, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
      move: null, is_movable: false}
    id: fadaecfb-a025-488b-919e-c4f6b51265d6
    reason: Family trip
  reportable_days:
  - {lesson_id: 524e7758-661c-49ca-a0fa-6d5d4d2c47b7, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-06-06', starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: d59b85fc-2388-428e-af88-10412c744a4e, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-06-08', starts_at: '2026-06-08T16:00:00+09:00', ends_at: '2026-06-08T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: d44f8897-a512-43f9-b421-549005f21c31, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-06-29', starts_at: '2026-06-29T16:00:00+09:00', ends_at: '2026-06-29T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 2ee2b13a-64c3-453a-acfa-3d92632a188e, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-07-06', starts_at: '2026-07-06T16:00:00+09:00', ends_at: '2026-07-06T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: d49fbe6a-748d-4e2b-8559-03c2abaf4124, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-07-13', starts_at: '2026-07-13T16:00:00+09:00', ends_at: '2026-07-13T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 8e225958-d467-4330-bc6c-f31c216d5ac8, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-07-20', starts_at: '2026-07-20T16:00:00+09:00', ends_at: '2026-07-20T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 4e551003-647e-469b-b577-6f9818039179, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-07-27', starts_at: '2026-07-27T16:00:00+09:00', ends_at: '2026-07-27T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 5b18e020-4fb7-4592-8e7b-2f1597a12a9d, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-08-03', starts_at: '2026-08-03T16:00:00+09:00', ends_at: '2026-08-03T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 0a6f44da-535c-4255-aafa-f3b6e7bc78b2, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-08-10', starts_at: '2026-08-10T16:00:00+09:00', ends_at: '2026-08-10T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 24543ca3-d865-490b-b872-48bc0bd468e2, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-08-17', starts_at: '2026-08-17T16:00:00+09:00', ends_at: '2026-08-17T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: d4d812c6-e3cc-41b5-ac29-4c466a1d4b78, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-08-24', starts_at: '2026-08-24T16:00:00+09:00', ends_at: '2026-08-24T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: ca47e34c-4c04-482e-b474-b53dff72d983, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-08-31', starts_at: '2026-08-31T16:00:00+09:00', ends_at: '2026-08-31T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
