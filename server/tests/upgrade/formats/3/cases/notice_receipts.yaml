user: admin
function: get_json
arguments: {path: /notices/1b270ab8-64a4-4875-af4a-89cc48249852/readership}
response:
  readership:
    id: 1b270ab8-64a4-4875-af4a-89cc48249852
    notice:
      id: 1b270ab8-64a4-4875-af4a-89cc48249852
      type: material
      title: Loops
      body: Ask us if you have questions.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments:
      - {id: 16d61958-66a6-400f-a701-06745bd4e7b4, name: loops.py, size: 15}
      - {id: 70251b91-89e1-4d7a-a936-9cbfe54e7efb, name: Loops.pdf, size: 25}
      published_at: '2026-06-01T10:00:21+09:00'
    read_count: 1
    recipient_count: 2
    read_percent: 50
  unread_guardians:
  - id: ac7f125f-d957-443d-915a-91e34673e91d
    name: Sam Park
    child_names: [박민아]
  can_edit: true
