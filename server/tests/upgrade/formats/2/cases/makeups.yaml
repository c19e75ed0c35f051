user: teacher
function: get_json
arguments: {path: /makeups}
response:
- {id: 'a9ecb03f-fb5c-49f7-907c-09942cd32869:f08085b0-a6c6-4d4e-be71-92d42996ed96', student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869,
  student_name: Jun Kim, lesson_id: f08085b0-a6c6-4d4e-be71-92d42996ed96, class_name: Python A, date: '2026-05-16',
  cause: excused, state: due, booking: null, booking_status: null}
- id: 6c089779-45e8-4302-a74e-fd28211bb107:71c2df66-b4c3-40ae-bd53-8a7c5b41b6fe
  student_id: 6c089779-45e8-4302-a74e-fd28211bb107
  student_name: Hana Seo
  lesson_id: 71c2df66-b4c3-40ae-bd53-8a7c5b41b6fe
  class_name: Lab
  date: '2026-05-19'
  cause: excused
  state: booked
  booking: {id: 553969ee-fdc7-4113-b357-3227bd1b953d, kind: makeup, starts_at: '2026-06-03T16:00:00+09:00',
    original_date: '2026-05-19'}
  booking_status: null
- {id: '6c089779-45e8-4302-a74e-fd28211bb107:b8c9acc3-5bc7-490d-939c-e27f8b940392', student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
  student_name: Hana Seo, lesson_id: b8c9acc3-5bc7-490d-939c-e27f8b940392, class_name: Lab, date: '2026-05-21',
  cause: excused, state: waived, booking: null, booking_status: null}
- {id: '6c089779-45e8-4302-a74e-fd28211bb107:a0d9d35f-ed96-4c13-b03e-e0c0fc0c8c48', student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
  student_name: Hana Seo, lesson_id: a0d9d35f-ed96-4c13-b03e-e0c0fc0c8c48, class_name: Lab, date: '2026-06-02',
  cause: excused, state: due, booking: null, booking_status: null}
