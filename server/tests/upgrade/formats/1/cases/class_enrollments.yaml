user: admin
function: get_json
arguments: {path: /classes/9e13c402-cd01-4b74-b935-d47faea290ff}
response:
  course_class:
    id: 9e13c402-cd01-4b74-b935-d47faea290ff
    name: Python A
    course_id: 69d65058-f038-429d-8df1-8e0a4aad48f0
    course_title: Python
    track: python_intro
    teacher: {id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, display_name: Daniel Oh, is_active: true}
    weekdays: [1]
    start_time: '16:00'
    end_time: '18:00'
    archived: false
    student_count: 2
  next_lesson_starts_at: '2026-06-06T13:00:00+09:00'
  enrollments:
  - id: 91c4f236-4b44-4c0d-abd1-a966dea35229
    student: {id: 646c4113-6795-452e-9f70-5ee1501bf2c8, name: Jun Kim, school_level: elementary, birth_date: '2015-11-02'}
    started_at: '2026-05-04'
  - id: d6027eff-cdc1-4fc6-a56e-7661d127acf6
    student: {id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, name: 박민아, school_level: elementary, birth_date: '2016-03-14'}
    started_at: '2026-05-04'
