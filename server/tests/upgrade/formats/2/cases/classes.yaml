user: admin
function: get_json
arguments: {path: /classes}
response:
- id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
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
- id: ff1ab536-f2c4-4c13-941a-e28564a785df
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
- id: 8d313b20-b569-4c54-b017-25ef39a616f4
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
