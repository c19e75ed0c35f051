user: mother
function: get_json
arguments: {path: /coming-up}
response:
- date: '2026-06-01'
  notices: []
  lessons:
  - {lesson_id: f5f0a7c4-2dc9-4c76-959b-5bcb2859e397, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, class_name: Python A, kind: regular, booking_kind: null, starts_at: '2026-06-01T16:00:00+09:00',
    ends_at: '2026-06-01T18:00:00+09:00', status: scheduled}
  meetings: []
- date: '2026-06-04'
  notices: []
  lessons: []
  meetings:
  - {id: 9ca7a9b1-f11c-455e-90dd-345e33d78896, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아}
- date: '2026-06-06'
  notices: []
  lessons:
  - {lesson_id: 16c0402e-14b1-4d31-9eb5-b045c2306bbb, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, class_name: Python A, kind: special, booking_kind: null, starts_at: '2026-06-06T13:00:00+09:00',
    ends_at: '2026-06-06T16:00:00+09:00', status: scheduled}
  meetings: []
- date: '2026-06-08'
  notices: []
  lessons:
  - {lesson_id: 17296137-13f4-4526-824f-f0eb65a946a0, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, class_name: Python A, kind: regular, booking_kind: null, starts_at: '2026-06-08T16:00:00+09:00',
    ends_at: '2026-06-08T18:00:00+09:00', status: scheduled}
  meetings: []
- date: '2026-06-14'
  notices:
  - {id: 678629e1-5fe6-48d0-a81b-8a6c712145c1, type: closure, title: Holiday, class_name: null, end_date: '2026-06-22'}
  lessons: []
  meetings: []
