user: admin
function: get_json
arguments: {path: /students/1443331b-2ae3-4bef-865f-db0c7be1f49c}
response:
  student: {id: 1443331b-2ae3-4bef-865f-db0c7be1f49c, name: Yuna Seo, birth_date: '2017-02-08', school_level: elementary,
    archived: false}
  student_number: '2925'
  age: 9
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null, low_attitude_streak: null, stalled_unit: null, feedback_gap: null}
  paper_consent: null
  care_note: {text: ''}
  courses:
  - id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    title: Python
    progress:
      unit_count: 2
      percent: 0
      completed_units: []
      in_progress_units:
      - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
      next_unit: {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
  recent_attendance_rate: 50
  last_feedback_date: '2026-05-20'
  contacts: []
  can_add_contact: true
  enrollments:
  - id: 737d1cad-91a4-4c0a-84c7-52a1d7e22d1f
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    class_name: Lab
    teacher_name: Daniel Oh
    course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    course_title: Python
    own_weekdays: [2]
    started_at: '2026-05-19'
    ended_at: '2026-06-22'
    leaves_on: '2026-06-22'
    is_finished: false
    slots:
    - weekdays: [2]
      start_time: '16:00'
      end_time: '17:30'
      starts_on: null
      ends_on: '2026-06-08'
    - weekdays: [2]
      start_time: '17:00'
      end_time: '18:30'
      starts_on: '2026-06-09'
      ends_on: '2026-06-22'
  - id: bcb06a2a-e3ba-450d-9799-65ab90045731
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    class_name: Lab
    teacher_name: Daniel Oh
    course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    course_title: Python
    own_weekdays: [4]
    started_at: '2026-06-23'
    ended_at: '2026-07-02'
    leaves_on: null
    is_finished: false
    slots:
    - weekdays: [4]
      start_time: '17:00'
      end_time: '18:30'
      starts_on: '2026-06-23'
      ends_on: '2026-07-02'
  due_makeups: []
  guardians:
  - {guardian_link_id: 33fba998-3d56-4a82-b2e7-baf0b4a0ba85, parent_id: 50f23e1f-f497-42cd-8df1-ff8bb7f45624,
    name: Tess Seo, email: twins_parent@example.com, relation: Mother, consent_status: active, consent_language: en,
    photo_consent_status: unasked}
  invite_codes: []
  invitations: []
