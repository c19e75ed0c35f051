user: admin
function: get_json
arguments: {path: /students/6acce96b-c107-4ebc-9d45-70415c76d6da}
response:
  student: {id: 6acce96b-c107-4ebc-9d45-70415c76d6da, name: Yuna Seo, birth_date: '2017-02-08', school_level: elementary,
    archived: false}
  age: 9
  is_consent_missing: false
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: c9e7613e-1bfc-4170-b4da-bbeb49a9b806
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    teacher_name: Daniel Oh
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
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
  - id: efec58ca-30a1-4834-bdda-fd3011688f0a
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    teacher_name: Daniel Oh
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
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
  - {guardian_link_id: 1e481a4a-374d-472b-bb57-4584f1b0d842, name: Tess Seo, email: twins_parent@example.com,
    relation: Mother, consent_status: active}
  invite_codes: []
  invitations: []
