user: admin
function: get_json
arguments: {path: /students/a9ecb03f-fb5c-49f7-907c-09942cd32869}
response:
  student: {id: a9ecb03f-fb5c-49f7-907c-09942cd32869, name: Jun Kim, birth_date: '2015-11-02', school_level: elementary,
    archived: false}
  age: 10
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: 2, low_score: null}
  paper_consent: {guardian_name: Paul Kim, signed_on: '2026-05-01'}
  enrollments:
  - id: cfee0ea5-8025-429a-8dfa-2b212ebcf585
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
  due_makeups:
  - {id: 'a9ecb03f-fb5c-49f7-907c-09942cd32869:f08085b0-a6c6-4d4e-be71-92d42996ed96', student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869,
    student_name: Jun Kim, lesson_id: f08085b0-a6c6-4d4e-be71-92d42996ed96, class_name: Python A, date: '2026-05-16',
    cause: excused, state: due, booking: null, booking_status: null}
  guardians:
  - {guardian_link_id: c152ad5a-3b08-4101-8da0-07f245d25d12, name: '', email: pending_parent@example.com,
    relation: Father, consent_status: pending}
  invite_codes:
  - {id: 078edb8c-88e0-4da4-bff7-f00ba77d1674, code: BCCKHYDL, expires_at: '2026-06-15T10:00:09+09:00'}
  invitations:
  - {id: c8d9343f-d48c-4f1f-bf76-d7b1b41ca45a, student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869, student_name: Jun
      Kim, email: queued_invitation@example.com, status: sending}
  - {id: 664761be-691f-4f35-8b13-8864d59a56dc, student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869, student_name: Jun
      Kim, email: refused_invitation@example.com, status: undeliverable}
  - {id: 950d940f-62f3-4a8a-b5ef-0cf3b173ddbf, student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869, student_name: Jun
      Kim, email: sent_invitation@example.com, status: invited}
