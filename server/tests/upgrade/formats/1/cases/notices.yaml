user: admin
function: get_json
arguments: {path: /notices}
response:
  results:
  - id: b5022a90-1046-4d94-8c5e-d1871ed43059
    notice:
      id: b5022a90-1046-4d94-8c5e-d1871ed43059
      type: general
      title: Bring a laptop
      body: Ask us if you have questions.
      class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      attachments: []
      published_at: '2026-06-01T16:20:08+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 45749ff4-1c11-4fd2-949d-5b8c601a141c
    notice:
      id: 45749ff4-1c11-4fd2-949d-5b8c601a141c
      type: special
      title: Game jam
      body: Ask us if you have questions.
      class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-06-06'
      end_date: null
      start_time: '13:00'
      end_time: '16:00'
      attachments: []
      published_at: '2026-06-01T10:00:21+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 46c5d6e5-e0b7-4b55-97b7-c586817537ad
    notice:
      id: 46c5d6e5-e0b7-4b55-97b7-c586817537ad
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
      attachments: []
      published_at: '2026-06-01T10:00:20+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 32caca9c-f3d8-4dd4-a84e-7abfd6fc824e
    notice:
      id: 32caca9c-f3d8-4dd4-a84e-7abfd6fc824e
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
      attachments: []
      published_at: '2026-06-01T10:00:19+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: f3fd465d-d085-4a4c-9855-ef620f1e12ad
    notice:
      id: f3fd465d-d085-4a4c-9855-ef620f1e12ad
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
      attachments: []
      published_at: '2026-06-01T10:00:18+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 9c80bfed-4b54-4fff-8fd5-b421c99c79a2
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
  - id: 520fe311-32d8-4b1e-ad9f-d11b421fdf5b
    notice:
      id: 520fe311-32d8-4b1e-ad9f-d11b421fdf5b
      type: makeup
      title: Saturday class
      body: Ask us if you have questions.
      class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-05-16'
      end_date: null
      start_time: '10:00'
      end_time: '12:00'
      attachments: []
      published_at: '2026-05-11T16:12:03+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 0ccff4d7-244d-4197-bcc7-9b4da4142c01
    notice:
      id: 0ccff4d7-244d-4197-bcc7-9b4da4142c01
      type: closure
      title: Power cut
      body: Ask us if you have questions.
      class_id: 9e13c402-cd01-4b74-b935-d47faea290ff
      class_name: Python A
      author_name: Helen Cho
      event_date: '2026-05-11'
      end_date: null
      start_time: null
      end_time: null
      attachments: []
      published_at: '2026-05-11T16:12:02+09:00'
    read_count: 0
    recipient_count: 2
    read_percent: 0
  next_cursor: null
