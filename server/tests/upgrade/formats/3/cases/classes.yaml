user: admin
function: get_json
arguments: {path: /classes}
response:
- id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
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
- id: f09f876d-a1be-49d3-99f9-43fa082ec618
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
- id: c14c45a2-0a1a-4867-abce-fe0e46117460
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
