user: admin
function: get_json
arguments: {path: /classes/ff1ab536-f2c4-4c13-941a-e28564a785df}
response:
  course_class:
    id: ff1ab536-f2c4-4c13-941a-e28564a785df
    name: Python A
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
    course_title: Python
    track: python_intro
    teacher: {id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, display_name: Daniel Oh, is_active: true}
    weekdays: [1]
    start_time: '16:00'
    end_time: '18:00'
    ending_schedule: null
    first_date: null
    last_date: null
    archived: false
    student_count: 2
  next_lesson_starts_at: '2026-06-06T13:00:00+09:00'
  enrollments:
  - id: cfee0ea5-8025-429a-8dfa-2b212ebcf585
    student: {id: a9ecb03f-fb5c-49f7-907c-09942cd32869, name: Jun Kim, school_level: elementary, birth_date: '2015-11-02'}
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: null
  - id: eb7001c0-8676-4912-83bd-d66e111dfae9
    student: {id: f23dd465-918a-47ee-9793-3637f5607e32, name: 박민아, school_level: elementary, birth_date: '2016-03-14'}
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: null
