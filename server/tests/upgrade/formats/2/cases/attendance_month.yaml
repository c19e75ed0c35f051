user: mother
function: get_json
arguments: {path: '/students/f23dd465-918a-47ee-9793-3637f5607e32/attendance?month=2026-05'}
response:
  month: 2026-05
  summary: {present_count: 2, late_count: 1, absent_count: 4, excused_count: 0, attended_count: 3, expected_count: 7,
    rate: 42}
  trend:
  - {month: 2025-12, rate: null}
  - {month: 2026-01, rate: null}
  - {month: 2026-02, rate: null}
  - {month: 2026-03, rate: null}
  - {month: 2026-04, rate: null}
  - {month: 2026-05, rate: 42}
  days:
  - {lesson_id: 25600a93-eb63-4b8f-8da1-779b328c681b, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: Family trip,
    booking: null, move: null, is_movable: false}
  - {lesson_id: 95c3cd93-2a64-41b0-990d-49d26c9a3569, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-05-18', starts_at: '2026-05-18T16:00:00+09:00', ends_at: '2026-05-18T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
    move: null, is_movable: false}
  - {lesson_id: f08085b0-a6c6-4d4e-be71-92d42996ed96, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-05-16', starts_at: '2026-05-16T10:00:00+09:00', ends_at: '2026-05-16T12:00:00+09:00',
    phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-16T10:00:01+09:00', left_at: null,
    note: '', booking: null, move: null, is_movable: false}
  - {lesson_id: c8fa7bf3-76fb-4045-a89e-024441117289, class_id: 8d313b20-b569-4c54-b017-25ef39a616f4,
    class_name: Web B, date: '2026-05-15', starts_at: '2026-05-15T16:00:00+09:00', ends_at: '2026-05-15T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
    move: null, is_movable: false}
  - {lesson_id: 576b97da-bbae-48bf-b0f3-3113db82e116, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-05-11', starts_at: '2026-05-11T16:00:00+09:00', ends_at: '2026-05-11T18:00:00+09:00',
    phase: ended, is_cancelled: true, status: late, arrived_at: '2026-05-11T16:12:01+09:00', left_at: null,
    note: '', booking: null, move: null, is_movable: false}
  - {lesson_id: a0879499-2e93-4b31-8a48-b4c0ebc90814, class_id: 8d313b20-b569-4c54-b017-25ef39a616f4,
    class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: Dentist,
    booking: null, move: null, is_movable: false}
  - {lesson_id: aa3046ff-ef60-4a2b-a6e7-0ac7394bc433, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
    class_name: Python A, date: '2026-05-04', starts_at: '2026-05-04T16:00:00+09:00', ends_at: '2026-05-04T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-04T15:58:01+09:00', left_at: '2026-05-04T18:01:01+09:00',
    note: '', booking: null, move: null, is_movable: false}
  unexplained_lesson_ids: []
