user: mother
function: get_json
arguments: {path: /students/00c3168f-67e7-4a39-a5ec-1e133d212c77/absence-reports}
response:
  reports:
  - id: 1f31cc9f-7129-4a28-ae0a-0d4efdab650b
    reason: Family trip
    day: {lesson_id: b540dad5-ca73-4d47-97b8-3483a6c64339, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
      class_name: Python A, date: '2026-06-06', starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
      phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  reportable_days:
  - {lesson_id: 7e94fca1-ae50-43fc-bcba-bee3d44f1211, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
    phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: ''}
  - {lesson_id: a68ebce2-2976-4207-a633-bee4abaf0ffe, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-06-08', starts_at: '2026-06-08T16:00:00+09:00', ends_at: '2026-06-08T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 70871d7e-6d49-4ea2-b602-67c8832e0981, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-06-29', starts_at: '2026-06-29T16:00:00+09:00', ends_at: '2026-06-29T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: c75aac75-af48-457c-9c66-f761bcb2f1b3, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-07-06', starts_at: '2026-07-06T16:00:00+09:00', ends_at: '2026-07-06T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 9045a2e1-12ca-4b70-a56b-b7e9c2816bbd, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-07-13', starts_at: '2026-07-13T16:00:00+09:00', ends_at: '2026-07-13T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: c2cf0d94-2e88-4cbc-aa3e-f7ab04cd7e98, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-07-20', starts_at: '2026-07-20T16:00:00+09:00', ends_at: '2026-07-20T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: f2c16636-2852-4837-8752-5172ffad838f, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-07-27', starts_at: '2026-07-27T16:00:00+09:00', ends_at: '2026-07-27T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 9bd66009-af7f-4d8e-8c98-49a0b5ef7a84, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-08-03', starts_at: '2026-08-03T16:00:00+09:00', ends_at: '2026-08-03T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 6a4f3347-7281-456e-bb23-a2a1bb9704ca, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-08-10', starts_at: '2026-08-10T16:00:00+09:00', ends_at: '2026-08-10T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 6aacb04e-8c1e-4c00-a323-86d44f81a34f, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-08-17', starts_at: '2026-08-17T16:00:00+09:00', ends_at: '2026-08-17T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 3dda6ac9-786d-4fea-84c7-5ed8a1d75cbb, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-08-24', starts_at: '2026-08-24T16:00:00+09:00', ends_at: '2026-08-24T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
  - {lesson_id: 2d008c9b-d6de-4022-8e36-c6ff0bdb5948, class_id: 9e13c402-cd01-4b74-b935-d47faea290ff,
    class_name: Python A, date: '2026-08-31', starts_at: '2026-08-31T16:00:00+09:00', ends_at: '2026-08-31T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null}
