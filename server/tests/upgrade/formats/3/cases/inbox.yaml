user: mother
function: get_json
arguments: {path: /inbox}
response:
  next_cursor: null
  results:
  - id: 85db2cf3-0e9b-4e0c-a01b-1c69773b46b8
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 0beb6673-a0a3-43bb-b312-7883f7662990
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 0820279c-8db0-460e-8a38-f0594afa2151
    is_read: false
    notice: null
    alert: {id: 0820279c-8db0-460e-8a38-f0594afa2151, type: late, title: 박민아 arrived late, body: 'Checked
        in to Python A at 16:20.', student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, target: '2026-06-01',
      created_at: '2026-06-01T16:20:14+09:00'}
    timetable_message: null
    completion_message: null
  - id: 76fd7254-3f1f-4493-b375-7c88be3f5e85
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: 'Cancelled: Robot day · 박민아’s class', body: 'Sun 7 June, 10:00. This class
        won’t take place.


        Cancelled: Python A. Sun 7 June, 10:00 – 12:00.', created_at: '2026-06-01T10:00:28+09:00'}
    completion_message: null
  - id: 02161e99-4cd4-49d1-9bf0-9da5f3bb55e6
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 96cf63ed-e4b3-447a-8794-d59cfbfc208f
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 678629e1-5fe6-48d0-a81b-8a6c712145c1
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 08bfc430-9fc4-474d-8e3b-dc7a0a49d0a1
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: a889aeb4-c566-45ad-ba80-425332e60a4a
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 1b270ab8-64a4-4875-af4a-89cc48249852
    is_read: true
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: 9268d21c-ec30-49f2-bd4b-70e1342bee14
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for 박민아, body: 'Cancelled: Web B. Every Friday from Fri
        22 May, 16:00 – 18:00.', created_at: '2026-05-17T09:00:41+09:00'}
    completion_message: null
  - id: 3d2cea0b-10ff-4362-8d12-f1d6d40d3425
    is_read: false
    notice: null
    alert: {id: 3d2cea0b-10ff-4362-8d12-f1d6d40d3425, type: absent, title: 박민아 was absent, body: 'No arrival
        was recorded for Web B, 16:00 – 18:00.', student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, target: '2026-05-15',
      created_at: '2026-05-15T20:00:00+09:00'}
    timetable_message: null
    completion_message: null
  - id: 4e0722d6-7ecb-4280-85b7-93e6ff48d3a7
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: a0be6ca2-e9b9-49ce-a745-86fb1fb38efa
    is_read: false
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
    alert: null
    timetable_message: null
    completion_message: null
  - id: f162d79f-43ca-40e0-a77e-678adead3b59
    is_read: false
    notice: null
    alert: {id: f162d79f-43ca-40e0-a77e-678adead3b59, type: late, title: 박민아 arrived late, body: 'Checked
        in to Python A at 16:12.', student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, target: '2026-05-11',
      created_at: '2026-05-11T16:12:01+09:00'}
    timetable_message: null
    completion_message: null
  - id: 149a9e05-2d10-436f-b02f-5a8f16f40105
    is_read: true
    notice: null
    alert: {id: 149a9e05-2d10-436f-b02f-5a8f16f40105, type: absent, title: 박민아 was absent, body: 'No arrival
        was recorded for Web B, 16:00 – 18:00.', student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, target: '2026-05-08',
      created_at: '2026-05-08T20:00:00+09:00'}
    timetable_message: null
    completion_message: null
  - id: 651a4beb-c0ce-43cc-967e-22a56f3affae
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for 박민아, body: 'Added: Web B. Every Friday from Fri 8
        May, 16:00 – 18:00.', created_at: '2026-05-04T09:01:28+09:00'}
    completion_message: null
  - id: 0086c535-92b9-45c8-9073-ddc7d6e4de39
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for 박민아, body: 'Added: Python A. Every Monday from Mon
        4 May, 16:00 – 18:00.', created_at: '2026-05-04T09:01:26+09:00'}
    completion_message: null
