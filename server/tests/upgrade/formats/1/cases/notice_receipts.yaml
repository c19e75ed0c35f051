user: admin
function: get_json
arguments: {path: /notices/9c80bfed-4b54-4fff-8fd5-b421c99c79a2/readership}
response:
  readership:
    id: 9c80bfed-4b54-4fff-8fd5-b421c99c79a2
    notice:
      id: 9c80bfed-4b54-4fff-8fd5-b421c99c79a2
      type: material
      title: Loops
      body: Ask us if you have questions.
      class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      attachments:
      - {id: c3cbb54c-ba58-4be1-8c11-a4f0cccec6c4, name: Loops.pdf, size: 25}
      - {id: 81a5265a-cda7-442e-8062-09ce4b2fbb3b, name: loops.py, size: 15}
      published_at: '2026-06-01T10:00:17+09:00'
    read_count: 1
    recipient_count: 2
    read_percent: 50
  unread_guardians:
  - id: 9333eb44-a724-4ad2-8be6-7f750a5acf96
    name: Sam Park
    child_names: [박민아]
  can_edit: true
