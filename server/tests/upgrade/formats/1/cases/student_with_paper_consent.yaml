user: admin
function: get_json
arguments: {path: /students/646c4113-6795-452e-9f70-5ee1501bf2c8}
response:
  student: {id: 646c4113-6795-452e-9f70-5ee1501bf2c8, name: Jun Kim, birth_date: '2015-11-02', school_level: elementary,
    archived: false}
  age: 10
  is_consent_missing: false
  is_recording_allowed: true
  attention: {absence_streak: 2, low_score: null}
  paper_consent: {guardian_name: Paul Kim, signed_on: '2026-05-01'}
  enrollments:
  - id: 91c4f236-4b44-4c0d-abd1-a966dea35229
    class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
    class_name: Python A
    course_title: Python
    started_at: '2026-05-04'
    ended_at: null
    slots:
    - {weekdays: [1], start_time: '16:00', end_time: '18:00'}
  guardians:
  - {guardian_link_id: 6745ae4a-70d3-4f13-848b-c420eb77d390, name: '', email: pending_parent@example.com,
    relation: Father, consent_status: pending}
  invite_codes:
  - {id: 6dbd5031-aebe-4323-90e8-152a986eaf67, code: 94LW8P27, expires_at: '2026-06-15T10:00:09+09:00'}
  invitations:
  - {id: 5b42ae70-772a-482a-b1b9-d8bb9b32ffe5, student_id: 646c4113-6795-452e-9f70-5ee1501bf2c8, student_name: Jun
      Kim, email: queued_invitation@example.com, status: sending}
  - {id: d89079e4-489b-401a-9c4e-a0e47417fbca, student_id: 646c4113-6795-452e-9f70-5ee1501bf2c8, student_name: Jun
      Kim, email: refused_invitation@example.com, status: undeliverable}
  - {id: d6762eec-17a0-4532-9924-20936eb7a089, student_id: 646c4113-6795-452e-9f70-5ee1501bf2c8, student_name: Jun
      Kim, email: sent_invitation@example.com, status: invited}
