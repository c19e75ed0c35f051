user: admin
function: get_json
arguments: {path: /students/f23dd465-918a-47ee-9793-3637f5607e32}
response:
  student: {id: f23dd465-918a-47ee-9793-3637f5607e32, name: 박민아, birth_date: '2016-03-14', school_level: elementary,
    archived: false}
  age: 10
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: eb7001c0-8676-4912-83bd-d66e111dfae9
    class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
    class_name: Python A
    teacher_name: Daniel Oh
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: null
    leaves_on: null
    is_finished: false
    slots:
    - weekdays: [1]
      start_time: '16:00'
      end_time: '18:00'
      starts_on: null
      ends_on: null
  - id: 88d5a0de-698a-4169-96fc-44243b021bba
    class_id: 8d313b20-b569-4c54-b017-25ef39a616f4
    class_name: Web B
    teacher_name: null
    course_id: a909b0d0-5bd1-446a-905a-d8b2e32097a6
    course_title: Web
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
    leaves_on: '2026-05-17'
    is_finished: true
    slots: []
  due_makeups: []
  guardians:
  - {guardian_link_id: c6104cba-6ae1-49c4-b536-f0de78e07e67, name: Grace Park, email: mother@example.com,
    relation: Mother, consent_status: active}
  - {guardian_link_id: fc0ec4d3-c596-41b7-8ecd-ec337e0f3c1e, name: Sam Park, email: father@example.com,
    relation: Father, consent_status: active}
  invite_codes: []
  invitations: []
