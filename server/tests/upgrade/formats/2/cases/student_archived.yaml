user: admin
function: get_json
arguments: {path: /students/092ab7cb-a684-4354-94d5-27622b91b2d9}
response:
  student: {id: 092ab7cb-a684-4354-94d5-27622b91b2d9, name: Léo Shin, birth_date: '2011-07-21', school_level: middle,
    archived: true}
  age: 14
  is_consent_missing: true
  is_recording_allowed: true
  has_records: true
  attention: {absence_streak: null, low_score: null}
  paper_consent: null
  enrollments:
  - id: 4c41a872-75a1-4396-b048-0a8d98d7389d
    class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
    class_name: Python A
    teacher_name: Daniel Oh
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: '2026-05-17'
    leaves_on: '2026-05-17'
    is_finished: true
    slots: []
  due_makeups: []
  guardians: []
  invite_codes: []
  invitations: []
