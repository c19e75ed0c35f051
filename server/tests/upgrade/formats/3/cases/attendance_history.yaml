user: teacher
function: get_json
arguments: {path: '/students/18079ffe-45cd-4da5-a492-dbd645fa2f80/attendance/history?month=2026-05'}
response:
  student_name: Jun Kim
  summary: {present_count: 2, late_count: 0, absent_count: 3, excused_count: 1, attended_count: 2, expected_count: 5,
    rate: 40}
  entries:
  - day: {lesson_id: 1ef96b2a-9312-4c3e-afbf-a028c3eef0a6, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-04', starts_at: '2026-05-04T16:00:00+09:00', ends_at: '2026-05-04T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    changed_at: '2026-05-04T20:00:00+09:00'
    changed_by_name: null
    reported_reason: null
  - day: {lesson_id: b2710f80-0916-4181-98cf-39f66b124c94, class_id: c14c45a2-0a1a-4867-abce-fe0e46117460,
      class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-08T16:00:02+09:00', left_at: null,
      is_kiosk_arrival: false, is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    changed_at: '2026-05-08T16:00:02+09:00'
    changed_by_name: Helen Cho
    reported_reason: null
  - day: {lesson_id: 93116185-0cd9-4416-98b8-0c00521f3c97, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-11', starts_at: '2026-05-11T16:00:00+09:00', ends_at: '2026-05-11T18:00:00+09:00',
      phase: ended, is_cancelled: true, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
    changed_at: null
    changed_by_name: null
    reported_reason: null
  - day: {lesson_id: 31522316-0579-4ed2-be12-5235bd295b92, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-13', starts_at: '2026-05-13T16:00:00+09:00', ends_at: '2026-05-13T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: present, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    changed_at: '2026-05-16T20:00:04+09:00'
    changed_by_name: Daniel Oh
    reported_reason: null
  - day: {lesson_id: 439ac59a-ad5a-4b66-ad14-f971440d5907, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-16', starts_at: '2026-05-16T10:00:00+09:00', ends_at: '2026-05-16T12:00:00+09:00',
      phase: ended, is_cancelled: false, status: excused, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: School trip, booking: null, move: null, is_movable: true}
    changed_at: '2026-05-16T20:00:02+09:00'
    changed_by_name: Daniel Oh
    reported_reason: null
  - day: {lesson_id: 42b41e39-e8d0-4e4b-a736-aaa701273969, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-18', starts_at: '2026-05-18T16:00:00+09:00', ends_at: '2026-05-18T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    changed_at: '2026-05-26T20:00:00+09:00'
    changed_by_name: null
    reported_reason: null
  - day: {lesson_id: 11874544-017b-4423-8e4c-0185e2377de2, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    changed_at: '2026-05-26T20:00:00+09:00'
    changed_by_name: null
    reported_reason: null
  classes:
  - {id: f09f876d-a1be-49d3-99f9-43fa082ec618, name: Python A}
