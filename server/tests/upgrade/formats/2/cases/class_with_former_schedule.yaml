user: admin
function: get_json
arguments: {path: /classes/2fcf12b9-87e2-4689-a80b-5632baa4acd0}
response:
  course_class:
    id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    name: Lab
    course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
    course_title: Python
    track: python_intro
    teacher: {id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, display_name: Daniel Oh, is_active: true}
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
  - id: 0967985e-288b-4382-b306-1b2e38664e52
    student: {id: 6c089779-45e8-4302-a74e-fd28211bb107, name: Hana Seo, school_level: elementary, birth_date: '2017-02-08'}
    course_title: Scratch
    own_weekdays: [2, 4]
    started_at: '2026-05-17'
    ended_at: null
  - id: c9e7613e-1bfc-4170-b4da-bbeb49a9b806
    student: {id: 6acce96b-c107-4ebc-9d45-70415c76d6da, name: Yuna Seo, school_level: elementary, birth_date: '2017-02-08'}
    course_title: Python
    own_weekdays: [2]
    started_at: '2026-05-17'
    ended_at: '2026-06-22'
  - id: efec58ca-30a1-4834-bdda-fd3011688f0a
    student: {id: 6acce96b-c107-4ebc-9d45-70415c76d6da, name: Yuna Seo, school_level: elementary, birth_date: '2017-02-08'}
    course_title: Python
    own_weekdays: [4]
    started_at: '2026-06-23'
    ended_at: null
