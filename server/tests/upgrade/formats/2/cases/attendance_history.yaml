user: teacher
function: get_json
arguments: {path: '/students/a9ecb03f-fb5c-49f7-907c-09942cd32869/attendance/history?month=2026-05'}
response:
  student_name: Jun Kim
  summary: {present_count: 2, late_count: 0, absent_count: 3, excused_count: 1, attended_count: 2, expected_count: 5,
    rate: 40}
  entries:
  - day: {lesson_id: aa3046ff-ef60-4a2b-a6e7-0ac7394bc433, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-04', starts_at: '2026-05-04T16:00:00+09:00', ends_at: '2026-05-04T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
      move: null, is_movable: false}
    changed_at: '2026-05-04T20:00:00+09:00'
    changed_by_name: null
    reported_reason: null
  - day: {lesson_id: a0879499-2e93-4b31-8a48-b4c0ebc90814, class_id: 8d313b20-b569-4c54-b017-25ef39a616f4,
      class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-08T16:00:02+09:00', left_at: null,
      note: '', booking: null, move: null, is_movable: false}
    changed_at: '2026-05-08T16:00:02+09:00'
    changed_by_name: Helen Cho
    reported_reason: null
  - day: {lesson_id: 576b97da-bbae-48bf-b0f3-3113db82e116, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-11', starts_at: '2026-05-11T16:00:00+09:00', ends_at: '2026-05-11T18:00:00+09:00',
      phase: ended, is_cancelled: true, status: null, arrived_at: null, left_at: null, note: null, booking: null,
      move: null, is_movable: true}
    changed_at: null
    changed_by_name: null
    reported_reason: null
  - day: {lesson_id: c792578f-0f81-4550-9c9f-5af9be71d7eb, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-13', starts_at: '2026-05-13T16:00:00+09:00', ends_at: '2026-05-13T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: present, arrived_at: null, left_at: null, note: '', booking: null,
      move: null, is_movable: false}
    changed_at: '2026-05-16T20:00:04+09:00'
    changed_by_name: Daniel Oh
    reported_reason: null
  - day: {lesson_id: f08085b0-a6c6-4d4e-be71-92d42996ed96, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-16', starts_at: '2026-05-16T10:00:00+09:00', ends_at: '2026-05-16T12:00:00+09:00',
      phase: ended, is_cancelled: false, status: excused, arrived_at: null, left_at: null, note: School
        trip, booking: null, move: null, is_movable: true}
    changed_at: '2026-05-16T20:00:02+09:00'
    changed_by_name: Daniel Oh
    reported_reason: null
  - day: {lesson_id: 95c3cd93-2a64-41b0-990d-49d26c9a3569, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-18', starts_at: '2026-05-18T16:00:00+09:00', ends_at: '2026-05-18T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
      move: null, is_movable: false}
    changed_at: '2026-05-26T20:00:00+09:00'
    changed_by_name: null
    reported_reason: null
  - day: {lesson_id: 25600a93-eb63-4b8f-8da1-779b328c681b, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
      class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
      move: null, is_movable: false}
    changed_at: '2026-05-26T20:00:00+09:00'
    changed_by_name: null
    reported_reason: null
  classes:
  - {id: ff1ab536-f2c4-4c13-941a-e28564a785df, name: Python A}
