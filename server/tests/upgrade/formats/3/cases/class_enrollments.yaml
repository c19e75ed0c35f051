user: admin
function: get_json
arguments: {path: /classes/f09f876d-a1be-49d3-99f9-43fa082ec618}
response:
  course_class:
    id: f09f876d-a1be-49d3-99f9-43fa082ec618
    name: Python A
    course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    course_title: Python
    track: python_intro
    teacher: {id: dd51c24c-8621-4e5a-be39-56c29b908498, display_name: Daniel Oh, is_active: true}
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
  - id: c0090ec1-44c5-46d0-9576-c37877570ae6
    student: {id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, name: Jun Kim, school_level: elementary, birth_date: '2015-11-02'}
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: null
  - id: 7c4c532c-9225-485c-8db1-8a0d3076d608
    student: {id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, name: 박민아, school_level: elementary, birth_date: '2016-03-14'}
    course_title: Python
    own_weekdays: null
    started_at: '2026-05-04'
    ended_at: null
