user: admin
function: get_json
arguments: {path: /classes/5f114f5d-5932-4859-a9fd-cbd3dd2ba7a9}
response:
  course_class:
    id: 5f114f5d-5932-4859-a9fd-cbd3dd2ba7a9
    name: Web B
    course_id: f61e2a78-f990-4f36-b217-a6abebe16b26
    course_title: Web
    track: web
    teacher: null
    weekdays: [5]
    start_time: '16:00'
    end_time: '18:00'
    archived: true
    student_count: 0
  next_lesson_starts_at: null
  enrollments: []
