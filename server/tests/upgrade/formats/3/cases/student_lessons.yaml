user: teacher
function: get_json
arguments: {path: /students/1443331b-2ae3-4bef-865f-db0c7be1f49c/lessons}
response:
- {lesson_id: 9abc5864-d260-4f21-8495-c59782eb8813, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, class_name: Lab,
  date: '2026-06-02', starts_at: '2026-06-02T16:00:00+09:00', ends_at: '2026-06-02T17:30:00+09:00', phase: upcoming,
  is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false, is_kiosk_departure: false,
  note: null, booking: null, move: null, is_movable: true}
- lesson_id: 28752f09-d240-4eec-8537-6e761901299d
  class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
  class_name: Lab
  date: '2026-06-04'
  starts_at: '2026-06-04T16:00:00+09:00'
  ends_at: '2026-06-04T17:30:00+09:00'
  phase: upcoming
  is_cancelled: false
  status: null
  arrived_at: null
  left_at: null
  is_kiosk_arrival: false
  is_kiosk_departure: false
  note: null
  booking: {id: 62a61db0-919b-46fa-9db9-4bf81920c819, kind: extra, starts_at: '2026-06-04T16:00:00+09:00',
    original_date: null}
  move: null
  is_movable: true
- {lesson_id: ee8ec5f7-c3f6-402c-93f3-571cdfb8230d, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, class_name: Lab,
  date: '2026-06-09', starts_at: '2026-06-09T17:00:00+09:00', ends_at: '2026-06-09T18:30:00+09:00', phase: upcoming,
  is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false, is_kiosk_departure: false,
  note: null, booking: null, move: null, is_movable: true}
- {lesson_id: 2b377cc0-ffa3-4681-afda-5cf48ffd639d, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, class_name: Lab,
  date: '2026-06-16', starts_at: '2026-06-16T17:00:00+09:00', ends_at: '2026-06-16T18:30:00+09:00', phase: upcoming,
  is_cancelled: true, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false, is_kiosk_departure: false,
  note: null, booking: null, move: null, is_movable: true}
- {lesson_id: c8a494a6-7ada-47c0-91ef-91d564ad4603, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, class_name: Lab,
  date: '2026-06-25', starts_at: '2026-06-25T17:00:00+09:00', ends_at: '2026-06-25T18:30:00+09:00', phase: upcoming,
  is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false, is_kiosk_departure: false,
  note: null, booking: null, move: null, is_movable: true}
- {lesson_id: ec830752-e8d2-4693-aa88-bb78e779b714, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, class_name: Lab,
  date: '2026-07-02', starts_at: '2026-07-02T17:00:00+09:00', ends_at: '2026-07-02T18:30:00+09:00', phase: upcoming,
  is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false, is_kiosk_departure: false,
  note: null, booking: null, move: null, is_movable: true}
