user: teacher
function: get_json
arguments: {path: /makeups}
response:
- {id: '18079ffe-45cd-4da5-a492-dbd645fa2f80:439ac59a-ad5a-4b66-ad14-f971440d5907', student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80,
  student_name: Jun Kim, lesson_id: 439ac59a-ad5a-4b66-ad14-f971440d5907, class_name: Python A, date: '2026-05-16',
  cause: excused, state: due, booking: null, booking_status: null}
- id: 7e7050ba-8e6c-4591-911a-3d9f18936786:2f665a71-fd15-42dc-a954-9c3da2a9dff2
  student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786
  student_name: Hana Seo
  lesson_id: 2f665a71-fd15-42dc-a954-9c3da2a9dff2
  class_name: Lab
  date: '2026-05-19'
  cause: excused
  state: booked
  booking: {id: ee046132-81f0-405c-bc81-c293eaa89422, kind: makeup, starts_at: '2026-06-03T16:00:00+09:00',
    original_date: '2026-05-19'}
  booking_status: null
- {id: '7e7050ba-8e6c-4591-911a-3d9f18936786:e3c3cfc1-4c3b-47c5-821a-3088d68ea028', student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
  student_name: Hana Seo, lesson_id: e3c3cfc1-4c3b-47c5-821a-3088d68ea028, class_name: Lab, date: '2026-05-21',
  cause: excused, state: waived, booking: null, booking_status: null}
- {id: '7e7050ba-8e6c-4591-911a-3d9f18936786:9abc5864-d260-4f21-8495-c59782eb8813', student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
  student_name: Hana Seo, lesson_id: 9abc5864-d260-4f21-8495-c59782eb8813, class_name: Lab, date: '2026-06-02',
  cause: excused, state: due, booking: null, booking_status: null}
