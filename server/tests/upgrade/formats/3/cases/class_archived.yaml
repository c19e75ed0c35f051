user: admin
function: get_json
arguments: {path: /classes/c14c45a2-0a1a-4867-abce-fe0e46117460}
response:
  course_class:
    id: c14c45a2-0a1a-4867-abce-fe0e46117460
    name: Web B
    course_id: a62b959f-5fb5-4eaa-a58c-cd6e5c43e64a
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
