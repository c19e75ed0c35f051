user: twins_parent
function: get_json
arguments: {path: '/students/6acce96b-c107-4ebc-9d45-70415c76d6da/attendance?month=2026-05'}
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
  - {lesson_id: 2d5261d9-96c7-4364-abdb-4ae4d37bb9ba, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
    class_name: Lab, date: '2026-05-26', starts_at: '2026-05-26T16:00:00+09:00', ends_at: '2026-05-26T17:30:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: We forgot,
    booking: null, move: null, is_movable: false}
  - lesson_id: 3ae655d5-7938-46cf-aef6-8b59c5bc9718
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    date: '2026-05-20'
    starts_at: '2026-05-20T16:00:00+09:00'
    ends_at: '2026-05-20T17:30:00+09:00'
    phase: ended
    is_cancelled: false
    status: present
    arrived_at: '2026-05-20T16:00:01+09:00'
    left_at: null
    note: ''
    booking: {id: bfd5fc9e-9717-4b52-aa52-a1bcf38605a9, kind: moved, starts_at: '2026-05-20T16:00:00+09:00',
      original_date: '2026-05-19'}
    move: null
    is_movable: false
  - lesson_id: 71c2df66-b4c3-40ae-bd53-8a7c5b41b6fe
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    date: '2026-05-19'
    starts_at: '2026-05-19T16:00:00+09:00'
    ends_at: '2026-05-19T17:30:00+09:00'
    phase: ended
    is_cancelled: false
    status: null
    arrived_at: null
    left_at: null
    note: null
    booking: null
    move: {id: bfd5fc9e-9717-4b52-aa52-a1bcf38605a9, kind: moved, starts_at: '2026-05-20T16:00:00+09:00',
      original_date: '2026-05-19'}
    is_movable: false
  unexplained_lesson_ids: []
