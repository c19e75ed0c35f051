user: twins_parent
function: get_json
arguments: {path: '/students/1443331b-2ae3-4bef-865f-db0c7be1f49c/attendance?month=2026-05'}
response:
  month: 2026-05
  summary: {present_count: 1, late_count: 0, absent_count: 1, excused_count: 0, attended_count: 1, expected_count: 2,
    rate: 50}
  trend:
  - {month: 2025-12, rate: null}
  - {month: 2026-01, rate: null}
  - {month: 2026-02, rate: null}
  - {month: 2026-03, rate: null}
  - {month: 2026-04, rate: null}
  - {month: 2026-05, rate: 50}
  days:
  - {lesson_id: 4b660e0c-606e-4e12-a199-1c27cf0d45de, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970,
    class_name: Lab, date: '2026-05-26', starts_at: '2026-05-26T16:00:00+09:00', ends_at: '2026-05-26T17:30:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: We forgot, booking: null, move: null, is_movable: false}
  - lesson_id: b3e5b136-60ff-4d6c-a142-03f64fa91033
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    class_name: Lab
    date: '2026-05-20'
    starts_at: '2026-05-20T16:00:00+09:00'
    ends_at: '2026-05-20T17:30:00+09:00'
    phase: ended
    is_cancelled: false
    status: present
    arrived_at: '2026-05-20T16:00:01+09:00'
    left_at: null
    is_kiosk_arrival: false
    is_kiosk_departure: false
    note: ''
    booking: {id: b23c4c68-2ab8-421b-a9ce-06f27fad475d, kind: moved, starts_at: '2026-05-20T16:00:00+09:00',
      original_date: '2026-05-19'}
    move: null
    is_movable: false
  - lesson_id: 2f665a71-fd15-42dc-a954-9c3da2a9dff2
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    class_name: Lab
    date: '2026-05-19'
    starts_at: '2026-05-19T16:00:00+09:00'
    ends_at: '2026-05-19T17:30:00+09:00'
    phase: ended
    is_cancelled: false
    status: null
    arrived_at: null
    left_at: null
    is_kiosk_arrival: false
    is_kiosk_departure: false
    note: null
    booking: null
    move: {id: b23c4c68-2ab8-421b-a9ce-06f27fad475d, kind: moved, starts_at: '2026-05-20T16:00:00+09:00',
      original_date: '2026-05-19'}
    is_movable: false
  unexplained_lesson_ids: []
