user: mother
function: get_json
arguments: {path: /coming-up}
response:
- date: '2026-06-01'
  notices: []
  lessons:
  - {lesson_id: 9908da5c-0a39-4467-ac89-bce6857ecd48, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, class_name: Python A, kind: regular, booking_kind: null, starts_at: '2026-06-01T16:00:00+09:00',
    ends_at: '2026-06-01T18:00:00+09:00', status: scheduled}
  meetings: []
- date: '2026-06-04'
  notices: []
  lessons: []
  meetings:
  - {id: 6ec75531-17c4-4b9d-a916-e1c3b54ad349, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:20:00+09:00', ends_at: '2026-06-04T18:40:00+09:00', duration_min: 20,
    status: confirmed, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아}
- date: '2026-06-06'
  notices: []
  lessons:
  - {lesson_id: 524e7758-661c-49ca-a0fa-6d5d4d2c47b7, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, class_name: Python A, kind: special, booking_kind: null, starts_at: '2026-06-06T13:00:00+09:00',
    ends_at: '2026-06-06T16:00:00+09:00', status: scheduled}
  meetings: []
- date: '2026-06-08'
  notices: []
  lessons:
  - {lesson_id: d59b85fc-2388-428e-af88-10412c744a4e, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, class_name: Python A, kind: regular, booking_kind: null, starts_at: '2026-06-08T16:00:00+09:00',
    ends_at: '2026-06-08T18:00:00+09:00', status: scheduled}
  meetings: []
- date: '2026-06-14'
  notices:
  - {id: dc41cfda-e860-4874-aeba-b247235f0472, type: closure, title: Holiday, class_name: null, end_date: '2026-06-22'}
  lessons: []
  meetings: []
