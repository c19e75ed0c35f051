user: teacher
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1}
response:
  student: {id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, name: 박민아, birth_date: '2016-03-14', school_level: elementary,
    archived: false}
  student_number: '2312'
  age: 10
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null, low_attitude_streak: null, stalled_unit: null, feedback_gap: null}
  paper_consent: null
  care_note: {text: Peanut allergy.}
  courses:
  - id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    title: Python
    progress:
      unit_count: 2
      percent: 50
      completed_units:
      - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
      in_progress_units:
      - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
      next_unit: null
  recent_attendance_rate: 50
  last_feedback_date: '2026-05-16'
  contacts:
  - {name: Grace Park, relation: Mother, phone_number: 010-1234-5678, call_url: 'tel:+821012345678', has_app: true,
    contact: null}
  - name: 이순자
    relation: Grandmother
    phone_number: 02-555-0134 ext. 12
    call_url: tel:+8225550134,12
    has_app: false
    contact: {name: 이순자, relation: Grandmother, phone_number: 02-555-0134 ext. 12, id: 2c660895-3d87-4858-a0b8-f994e32eb4af}
  can_add_contact: true
  enrollments:
  - id: 7c4c532c-9225-485c-8db1-8a0d3076d608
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
  - id: 52ad8ff7-53b0-49aa-b8c4-6037a580c671
    class_id: c14c45a2-0a1a-4867-abce-fe0e46117460
    class_name: Web B
    teacher_name: null
    course_id: a62b959f-5fb5-4eaa-a58c-cd6e5c43e64a
    course_title: Web
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
    leaves_on: '2026-05-17'
    is_finished: true
    slots: []
  due_makeups: []
  guardians:
  - {guardian_link_id: f0187ad6-10c8-4c74-9282-ac16bccf7109, parent_id: 889e29f8-8267-49e0-b8e5-baeb0878263e,
    name: Grace Park, email: mother@example.com, relation: Mother, consent_status: active, consent_language: en,
    photo_consent_status: agreed}
  - {guardian_link_id: db83ed2c-f765-4719-9565-001d3114a55f, parent_id: ac7f125f-d957-443d-915a-91e34673e91d,
    name: Sam Park, email: father@example.com, relation: Father, consent_status: active, consent_language: en,
    photo_consent_status: unasked}
  invite_codes: []
  invitations: []
