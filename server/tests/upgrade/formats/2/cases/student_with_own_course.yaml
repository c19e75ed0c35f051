user: admin
function: get_json
arguments: {path: /students/6c089779-45e8-4302-a74e-fd28211bb107}
response:
  student: {id: 6c089779-45e8-4302-a74e-fd28211bb107, name: Hana Seo, birth_date: '2017-02-08', school_level: elementary,
    archived: false}
  age: 9
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: 0967985e-288b-4382-b306-1b2e38664e52
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    teacher_name: Daniel Oh
    course_id: bada6479-b241-46b4-b017-5dc41d2cf82b
    course_title: Scratch
    own_weekdays: [2, 4]
    started_at: '2026-05-19'
    ended_at: '2026-07-02'
    leaves_on: null
    is_finished: false
    slots:
    - weekdays: [2, 4]
      start_time: '16:00'
      end_time: '17:30'
      starts_on: null
      ends_on: '2026-06-08'
    - weekdays: [2, 4]
      start_time: '17:00'
      end_time: '18:30'
      starts_on: '2026-06-09'
      ends_on: '2026-07-02'
  due_makeups:
  - {id: '6c089779-45e8-4302-a74e-fd28211bb107:a0d9d35f-ed96-4c13-b03e-e0c0fc0c8c48', student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
    student_name: Hana Seo, lesson_id: a0d9d35f-ed96-4c13-b03e-e0c0fc0c8c48, class_name: Lab, date: '2026-06-02',
    cause: excused, state: due, booking: null, booking_status: null}
  guardians:
  - {guardian_link_id: 20ed2b0a-85d3-4c6c-a137-77f2891d6062, name: Tess Seo, email: twins_parent@example.com,
    relation: Mother, consent_status: active}
  invite_codes: []
  invitations: []
