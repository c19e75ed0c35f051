user: admin
function: get_json
arguments: {path: /students/18079ffe-45cd-4da5-a492-dbd645fa2f80}
response:
  student: {id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, name: Jun Kim, birth_date: '2015-11-02', school_level: elementary,
    archived: false}
  student_number: '2035'
  age: 10
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null, low_attitude_streak: null, stalled_unit: null, feedback_gap: null}
  paper_consent: {guardian_name: Paul Kim, signed_on: '2026-05-01'}
  care_note: {text: ''}
  courses:
  - id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    title: Python
    progress:
      unit_count: 2
      percent: 100
      completed_units:
      - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
      - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
      in_progress_units: []
      next_unit: null
  recent_attendance_rate: 50
  last_feedback_date: null
  contacts: []
  can_add_contact: true
  enrollments:
  - id: c0090ec1-44c5-46d0-9576-c37877570ae6
    class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
    class_name: Python A
    teacher_name: Daniel Oh
    course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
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
  - {id: '18079ffe-45cd-4da5-a492-dbd645fa2f80:439ac59a-ad5a-4b66-ad14-f971440d5907', student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80,
    student_name: Jun Kim, lesson_id: 439ac59a-ad5a-4b66-ad14-f971440d5907, class_name: Python A, date: '2026-05-16',
    cause: excused, state: due, booking: null, booking_status: null}
  guardians:
  - {guardian_link_id: e815b898-5bf5-458c-b7e2-630ab1358f10, parent_id: 85a67c5e-1672-4f73-a3e0-abe82135cf15,
    name: '', email: pending_parent@example.com, relation: Father, consent_status: pending, consent_language: null,
    photo_consent_status: unasked}
  invite_codes:
  - {id: 951228a7-8684-4ebd-9212-73c112e67eb9, code: WL4KHY6R, expires_at: '2026-06-15T10:00:09+09:00'}
  invitations:
  - {id: 4ce2aeb0-7adb-4d7f-aeba-cc36f04f05bf, student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, student_name: Jun
      Kim, email: queued_invitation@example.com, status: sending}
  - {id: a67e8f2c-c2c0-4819-b417-08e7c149afec, student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, student_name: Jun
      Kim, email: refused_invitation@example.com, status: undeliverable}
  - {id: 64efe39f-ad3e-48a1-9132-a267dbc1278b, student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, student_name: Jun
      Kim, email: sent_invitation@example.com, status: invited}
