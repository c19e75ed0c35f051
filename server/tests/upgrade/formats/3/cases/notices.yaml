user: admin
function: get_json
arguments: {path: /notices}
response:
  results:
  - id: 85db2cf3-0e9b-4e0c-a01b-1c69773b46b8
    notice:
      id: 85db2cf3-0e9b-4e0c-a01b-1c69773b46b8
      type: general
      title: Bring a laptop
      body: Ask us if you have questions.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T16:20:18+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 0beb6673-a0a3-43bb-b312-7883f7662990
    notice:
      id: 0beb6673-a0a3-43bb-b312-7883f7662990
      type: general
      title: New door code
      body: Ask us if you have questions.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T16:20:17+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 86a600f6-7d64-458b-959c-eed75eead64e
    notice:
      id: 86a600f6-7d64-458b-959c-eed75eead64e
      type: special
      title: Morning lab
      body: Ask us if you have questions.
      class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
      class_name: Lab
      author_name: Helen Cho
      event_date: '2026-06-01'
      end_date: null
      start_time: '11:00'
      end_time: '12:00'
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:54+09:00'
    read_count: 0
    recipient_count: 1
    read_percent: 0
  - id: 02161e99-4cd4-49d1-9bf0-9da5f3bb55e6
    notice:
      id: 02161e99-4cd4-49d1-9bf0-9da5f3bb55e6
      type: special
      title: Robot day
      body: The robots have not arrived.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-06-07'
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: true
      attachments: []
      published_at: '2026-06-01T10:00:28+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 96cf63ed-e4b3-447a-8794-d59cfbfc208f
    notice:
      id: 96cf63ed-e4b3-447a-8794-d59cfbfc208f
      type: special
      title: Game jam
      body: Ask us if you have questions.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-06-06'
      end_date: null
      start_time: '13:00'
      end_time: '16:00'
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:25+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 678629e1-5fe6-48d0-a81b-8a6c712145c1
    notice:
      id: 678629e1-5fe6-48d0-a81b-8a6c712145c1
      type: closure
      title: Holiday
      body: Ask us if you have questions.
      class_id: null
      class_name: null
      author_name: Helen Cho
      event_date: '2026-06-14'
      end_date: '2026-06-22'
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:24+09:00'
    read_count: 0
    recipient_count: 3
    read_percent: 0
  - id: 08bfc430-9fc4-474d-8e3b-dc7a0a49d0a1
    notice:
      id: 08bfc430-9fc4-474d-8e3b-dc7a0a49d0a1
      type: term
      title: Summer term
      body: Ask us if you have questions.
      class_id: null
      class_name: null
      author_name: Helen Cho
      event_date: '2026-07-06'
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:23+09:00'
    read_count: 0
    recipient_count: 3
    read_percent: 0
  - id: a889aeb4-c566-45ad-ba80-425332e60a4a
    notice:
      id: a889aeb4-c566-45ad-ba80-425332e60a4a
      type: general
      title: Parking
      body: Ask us if you have questions.
      class_id: null
      class_name: null
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:22+09:00'
    read_count: 0
    recipient_count: 3
    read_percent: 0
  - id: 1b270ab8-64a4-4875-af4a-89cc48249852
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
  - id: 4e0722d6-7ecb-4280-85b7-93e6ff48d3a7
    notice:
      id: 4e0722d6-7ecb-4280-85b7-93e6ff48d3a7
      type: makeup
      title: Saturday class
      body: Ask us if you have questions.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-05-16'
      end_date: null
      start_time: '10:00'
      end_time: '12:00'
      is_cancelled: false
      attachments: []
      published_at: '2026-05-11T16:12:03+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: a0be6ca2-e9b9-49ce-a745-86fb1fb38efa
    notice:
      id: a0be6ca2-e9b9-49ce-a745-86fb1fb38efa
      type: closure
      title: Power cut
      body: Ask us if you have questions.
      class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-05-11'
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-05-11T16:12:02+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  next_cursor: null
