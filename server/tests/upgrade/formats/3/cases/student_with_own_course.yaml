user: admin
function: get_json
arguments: {path: /students/7e7050ba-8e6c-4591-911a-3d9f18936786}
response:
  student: {id: 7e7050ba-8e6c-4591-911a-3d9f18936786, name: Hana Seo, birth_date: '2017-02-08', school_level: elementary,
    archived: false}
  student_number: '4049'
  age: 9
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null, low_attitude_streak: null, stalled_unit: null, feedback_gap: null}
  paper_consent: null
  care_note: {text: ''}
  courses:
  - id: a9fdfb6f-aaf3-452e-84eb-2e99907cfa77
    title: Scratch
    progress:
      unit_count: 1
      percent: 0
      completed_units: []
      in_progress_units:
      - {id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f, number: 1, title: Sprites}
      next_unit: null
  recent_attendance_rate: 50
  last_feedback_date: '2026-05-26'
  contacts: []
  can_add_contact: true
  enrollments:
  - id: f2b7dd0c-55dd-4f32-b93e-47ce41e0c27e
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    class_name: Lab
    teacher_name: Daniel Oh
    course_id: a9fdfb6f-aaf3-452e-84eb-2e99907cfa77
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
  - {id: '7e7050ba-8e6c-4591-911a-3d9f18936786:9abc5864-d260-4f21-8495-c59782eb8813', student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
    student_name: Hana Seo, lesson_id: 9abc5864-d260-4f21-8495-c59782eb8813, class_name: Lab, date: '2026-06-02',
    cause: excused, state: due, booking: null, booking_status: null}
  guardians:
  - {guardian_link_id: e5e6a3a9-e735-405d-a1a0-602c3bcc96a9, parent_id: 50f23e1f-f497-42cd-8df1-ff8bb7f45624,
    name: Tess Seo, email: twins_parent@example.com, relation: Mother, consent_status: active, consent_language: en,
    photo_consent_status: unasked}
  invite_codes: []
  invitations: []
