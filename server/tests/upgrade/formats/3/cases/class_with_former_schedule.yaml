user: admin
function: get_json
arguments: {path: /classes/4aacbbea-e64e-4a63-a1da-c79b13c9d970}
response:
  course_class:
    id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    name: Lab
    course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
    course_title: Python
    track: python_intro
    teacher: {id: dd51c24c-8621-4e5a-be39-56c29b908498, display_name: Daniel Oh, is_active: true}
    weekdays: [2, 4]
    start_time: '17:00'
    end_time: '18:30'
    ending_schedule:
      last_date: '2026-06-08'
      weekdays: [2, 3, 4]
      start_time: '16:00'
      end_time: '17:30'
    first_date: '2026-05-19'
    last_date: '2026-07-02'
    archived: false
    student_count: 2
  next_lesson_starts_at: '2026-06-02T16:00:00+09:00'
  enrollments:
  - id: f2b7dd0c-55dd-4f32-b93e-47ce41e0c27e
    student: {id: 7e7050ba-8e6c-4591-911a-3d9f18936786, name: Hana Seo, school_level: elementary, birth_date: '2017-02-08'}
    course_title: Scratch
    own_weekdays: [2, 4]
    started_at: '2026-05-17'
    ended_at: null
  - id: 737d1cad-91a4-4c0a-84c7-52a1d7e22d1f
    student: {id: 1443331b-2ae3-4bef-865f-db0c7be1f49c, name: Yuna Seo, school_level: elementary, birth_date: '2017-02-08'}
    course_title: Python
    own_weekdays: [2]
    started_at: '2026-05-17'
    ended_at: '2026-06-22'
  - id: bcb06a2a-e3ba-450d-9799-65ab90045731
    student: {id: 1443331b-2ae3-4bef-865f-db0c7be1f49c, name: Yuna Seo, school_level: elementary, birth_date: '2017-02-08'}
    course_title: Python
    own_weekdays: [4]
    started_at: '2026-06-23'
    ended_at: null
