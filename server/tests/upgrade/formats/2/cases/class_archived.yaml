user: admin
function: get_json
arguments: {path: /classes/8d313b20-b569-4c54-b017-25ef39a616f4}
response:
  course_class:
    id: 8d313b20-b569-4c54-b017-25ef39a616f4
    name: Web B
    course_id: a909b0d0-5bd1-446a-905a-d8b2e32097a6
    course_title: Web
    track: web
    teacher: null
    weekdays: [5]
    start_time: '16:00'
    end_time: '18:00'
    ending_schedule: null
    first_date: null
    last_date: null
    archived: true
    student_count: 0
  next_lesson_starts_at: null
  enrollments: []
