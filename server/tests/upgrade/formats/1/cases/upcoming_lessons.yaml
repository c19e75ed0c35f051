user: mother
function: get_json
arguments: {path: /coming-up}
response:
- date: '2026-06-01'
  notices: []
  lessons:
  - {lesson_id: 150769a5-e994-4974-b93f-893a68e0dd11, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아, class_name: Python A, kind: regular, starts_at: '2026-06-01T16:00:00+09:00', ends_at: '2026-06-01T18:00:00+09:00',
    status: scheduled}
  meetings: []
- date: '2026-06-04'
  notices: []
  lessons: []
  meetings:
  - {id: 32702fd0-c0e2-4010-b57c-2362e3f48369, teacher_id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아}
- date: '2026-06-06'
  notices: []
  lessons:
  - {lesson_id: b540dad5-ca73-4d47-97b8-3483a6c64339, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아, class_name: Python A, kind: special, starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
    status: absence_reported}
  meetings: []
- date: '2026-06-08'
  notices: []
  lessons:
  - {lesson_id: a68ebce2-2976-4207-a633-bee4abaf0ffe, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
    student_name: 박민아, class_name: Python A, kind: regular, starts_at: '2026-06-08T16:00:00+09:00', ends_at: '2026-06-08T18:00:00+09:00',
    status: scheduled}
  meetings: []
- date: '2026-06-14'
  notices:
  - {id: 46c5d6e5-e0b7-4b55-97b7-c586817537ad, type: closure, title: Holiday, class_name: null, end_date: '2026-06-22'}
  lessons: []
  meetings: []
