user: mother
function: get_json
arguments: {path: '/students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/attendance?month=2026-05'}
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
  - {lesson_id: 11874544-017b-4423-8e4c-0185e2377de2, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: Family trip, booking: null, move: null, is_movable: false}
  - {lesson_id: 42b41e39-e8d0-4e4b-a736-aaa701273969, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-05-18', starts_at: '2026-05-18T16:00:00+09:00', ends_at: '2026-05-18T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  - {lesson_id: 439ac59a-ad5a-4b66-ad14-f971440d5907, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-05-16', starts_at: '2026-05-16T10:00:00+09:00', ends_at: '2026-05-16T12:00:00+09:00',
    phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-16T10:00:01+09:00', left_at: null,
    is_kiosk_arrival: false, is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  - {lesson_id: 9b6861a8-f892-4402-bf07-d5efb463cafa, class_id: c14c45a2-0a1a-4867-abce-fe0e46117460,
    class_name: Web B, date: '2026-05-15', starts_at: '2026-05-15T16:00:00+09:00', ends_at: '2026-05-15T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  - {lesson_id: 93116185-0cd9-4416-98b8-0c00521f3c97, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-05-11', starts_at: '2026-05-11T16:00:00+09:00', ends_at: '2026-05-11T18:00:00+09:00',
    phase: ended, is_cancelled: true, status: late, arrived_at: '2026-05-11T16:12:01+09:00', left_at: null,
    is_kiosk_arrival: false, is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  - {lesson_id: b2710f80-0916-4181-98cf-39f66b124c94, class_id: c14c45a2-0a1a-4867-abce-fe0e46117460,
    class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: Dentist, booking: null, move: null, is_movable: false}
  - {lesson_id: 1ef96b2a-9312-4c3e-afbf-a028c3eef0a6, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-05-04', starts_at: '2026-05-04T16:00:00+09:00', ends_at: '2026-05-04T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-04T15:58:01+09:00', left_at: '2026-05-04T18:01:01+09:00',
    is_kiosk_arrival: false, is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  unexplained_lesson_ids: []
