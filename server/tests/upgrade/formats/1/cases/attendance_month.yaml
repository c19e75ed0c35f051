user: mother
function: get_json
arguments: {path: '/students/00c3168f-67e7-4a39-a5ec-1e133d212c77/attendance?month=2026-05'}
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
  - {lesson_id: 7e94fca1-ae50-43fc-bcba-bee3d44f1211, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: ''}
  - {lesson_id: bdd50e48-4c72-41f4-8d8a-69eb90c7ce18, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-05-18', starts_at: '2026-05-18T16:00:00+09:00', ends_at: '2026-05-18T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: ''}
  - {lesson_id: 2eda61d0-7e4d-4d78-9f44-1c7af4a37ff8, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-05-16', starts_at: '2026-05-16T10:00:00+09:00', ends_at: '2026-05-16T12:00:00+09:00',
    phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-16T10:00:01+09:00', left_at: null,
    note: ''}
  - {lesson_id: f61d7656-f170-43c9-9496-20755fa55a4d, class_id: 5f114f5d-5932-4859-a9fd-cbd3dd2ba7a9,
    class_name: Web B, date: '2026-05-15', starts_at: '2026-05-15T16:00:00+09:00', ends_at: '2026-05-15T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: Dentist}
  - {lesson_id: ff7365b5-e02e-475a-87c3-a4c1661d8ebe, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-05-11', starts_at: '2026-05-11T16:00:00+09:00', ends_at: '2026-05-11T18:00:00+09:00',
    phase: ended, is_cancelled: true, status: late, arrived_at: '2026-05-11T16:12:01+09:00', left_at: null,
    note: ''}
  - {lesson_id: 7efcb8e6-3d33-4a9a-ab1b-dc0b01002d46, class_id: 5f114f5d-5932-4859-a9fd-cbd3dd2ba7a9,
    class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: ''}
  - {lesson_id: 3ed53146-6bdb-4fca-8438-ec9399b00660, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-05-04', starts_at: '2026-05-04T16:00:00+09:00', ends_at: '2026-05-04T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: present, arrived_at: '2026-05-04T15:58:01+09:00', left_at: '2026-05-04T18:01:01+09:00',
    note: ''}
