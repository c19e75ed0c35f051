user: mother
function: get_json
arguments: {path: /inbox}
response:
  results:
  - id: b5022a90-1046-4d94-8c5e-d1871ed43059
    is_read: false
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
    alert: null
  - id: 833e0216-43ee-4f9f-affe-faabbcbe5abf
    is_read: false
    notice: null
    alert: {id: 833e0216-43ee-4f9f-affe-faabbcbe5abf, type: late, title: 박민아 arrived late, body: 'Checked
        in to Python A at 16:20.', student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, target: '2026-06-01',
      created_at: '2026-06-01T16:20:05+09:00'}
  - id: 45749ff4-1c11-4fd2-949d-5b8c601a141c
    is_read: false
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
    alert: null
  - id: 46c5d6e5-e0b7-4b55-97b7-c586817537ad
    is_read: false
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
    alert: null
  - id: 32caca9c-f3d8-4dd4-a84e-7abfd6fc824e
    is_read: false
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
    alert: null
  - id: f3fd465d-d085-4a4c-9855-ef620f1e12ad
    is_read: false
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
    alert: null
  - id: 9c80bfed-4b54-4fff-8fd5-b421c99c79a2
    is_read: true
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
    alert: null
  - id: 21c6bab4-2d75-464b-bad7-b233e205eb60
    is_read: false
    notice: null
    alert: {id: 21c6bab4-2d75-464b-bad7-b233e205eb60, type: absent, title: '박민아 was absent, as you reported',
      body: You reported this absence from Web B. The academy hasn’t excused it yet., student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77,
      target: '2026-05-15', created_at: '2026-05-15T20:00:00+09:00'}
  - id: 520fe311-32d8-4b1e-ad9f-d11b421fdf5b
    is_read: false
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
    alert: null
  - id: 0ccff4d7-244d-4197-bcc7-9b4da4142c01
    is_read: false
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
    alert: null
  - id: 4ab6550f-15f1-4912-a38c-67b4b98006e5
    is_read: false
    notice: null
    alert: {id: 4ab6550f-15f1-4912-a38c-67b4b98006e5, type: late, title: 박민아 arrived late, body: 'Checked
        in to Python A at 16:12.', student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, target: '2026-05-11',
      created_at: '2026-05-11T16:12:01+09:00'}
  - id: 364441f8-f2f5-41e5-bda9-b3b40205abc6
    is_read: true
    notice: null
    alert: {id: 364441f8-f2f5-41e5-bda9-b3b40205abc6, type: absent, title: 박민아 was absent, body: 'No arrival
        was recorded for Web B, 16:00 – 18:00.', student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, target: '2026-05-08',
      created_at: '2026-05-08T20:00:00+09:00'}
  next_cursor: null
