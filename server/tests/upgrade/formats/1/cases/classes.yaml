user: admin
function: get_json
arguments: {path: /classes}
response:
- id: 9e13c402-cd01-4b74-b935-d47faea290ff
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
- id: 5f114f5d-5932-4859-a9fd-cbd3dd2ba7a9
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
