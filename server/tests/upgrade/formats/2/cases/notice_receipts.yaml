user: admin
function: get_json
arguments: {path: /notices/c94db21d-f4c6-4040-8d21-f22abbeebd2c/readership}
response:
  readership:
    id: c94db21d-f4c6-4040-8d21-f22abbeebd2c
    notice:
      id: c94db21d-f4c6-4040-8d21-f22abbeebd2c
      type: material
      title: Loops
      body: Ask us if you have questions.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments:
      - {id: fd25d423-5641-4230-a25e-d2df16d7ba3a, name: loops.py, size: 15}
      - {id: 79a6b4e6-93eb-4824-b6b7-389c14540789, name: Loops.pdf, size: 25}
      published_at: '2026-06-01T10:00:21+09:00'
    read_count: 1
    recipient_count: 2
    read_percent: 50
  unread_guardians:
  - id: 29491391-eb5c-4c61-8ce3-f73454092f0e
    name: Sam Park
    child_names: [박민아]
  can_edit: true
