user: mother
function: get_json
arguments: {path: /inbox}
response:
  next_cursor: null
  results:
  - id: ba98645e-9ae6-407c-aa18-bd0e4b7019fd
    is_read: false
    notice:
      id: ba98645e-9ae6-407c-aa18-bd0e4b7019fd
      type: general
      title: Bring a laptop
      body: Ask us if you have questions.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T16:20:09+09:00'
    alert: null
    timetable_message: null
  - id: e4fe020d-f857-42b6-984e-b14b77d77d3f
    is_read: false
    notice:
      id: e4fe020d-f857-42b6-984e-b14b77d77d3f
      type: general
      title: New door code
      body: Ask us if you have questions.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
      class_name: Python A
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T16:20:08+09:00'
    alert: null
    timetable_message: null
  - id: fdbff030-33c3-4525-8495-34f41b5a57af
    is_read: false
    notice: null
    alert: {id: fdbff030-33c3-4525-8495-34f41b5a57af, type: late, title: 박민아 arrived late, body: 'Checked
        in to Python A at 16:20.', student_id: f23dd465-918a-47ee-9793-3637f5607e32, target: '2026-06-01',
      created_at: '2026-06-01T16:20:05+09:00'}
    timetable_message: null
  - id: d18c5b31-eedd-41a4-a7c0-7f75fc42cb1c
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: 'Cancelled: Robot day · 박민아’s class', body: 'Sun 7 June, 10:00. This class
        won’t take place.


        Cancelled: Python A. Sun 7 June, 10:00 – 12:00.', created_at: '2026-06-01T10:00:28+09:00'}
  - id: 8f554431-dcda-4c4e-b50d-5837da156bdf
    is_read: false
    notice:
      id: 8f554431-dcda-4c4e-b50d-5837da156bdf
      type: special
      title: Robot day
      body: The robots have not arrived.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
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
  - id: 7376eb99-b911-4836-abf9-da0ad411a1b5
    is_read: false
    notice:
      id: 7376eb99-b911-4836-abf9-da0ad411a1b5
      type: special
      title: Game jam
      body: Ask us if you have questions.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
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
  - id: dc41cfda-e860-4874-aeba-b247235f0472
    is_read: false
    notice:
      id: dc41cfda-e860-4874-aeba-b247235f0472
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
  - id: c41cba14-6a82-465d-aa38-670b116a5bb1
    is_read: false
    notice:
      id: c41cba14-6a82-465d-aa38-670b116a5bb1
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
  - id: f0459192-251c-4968-b55d-216c3ec176d6
    is_read: false
    notice:
      id: f0459192-251c-4968-b55d-216c3ec176d6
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
  - id: c94db21d-f4c6-4040-8d21-f22abbeebd2c
    is_read: true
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
    alert: null
    timetable_message: null
  - id: fafbec81-0b5c-4533-a8a0-568ba5e57f52
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for 박민아, body: 'Cancelled: Web B. Every Friday from Fri
        22 May, 16:00 – 18:00.', created_at: '2026-05-17T09:00:41+09:00'}
  - id: fcd906e1-979e-4489-b667-0efd056342d8
    is_read: false
    notice: null
    alert: {id: fcd906e1-979e-4489-b667-0efd056342d8, type: absent, title: 박민아 was absent, body: 'No arrival
        was recorded for Web B, 16:00 – 18:00.', student_id: f23dd465-918a-47ee-9793-3637f5607e32, target: '2026-05-15',
      created_at: '2026-05-15T20:00:00+09:00'}
    timetable_message: null
  - id: 646d9492-0dd9-4110-80ac-b22e52cd1b7c
    is_read: false
    notice:
      id: 646d9492-0dd9-4110-80ac-b22e52cd1b7c
      type: makeup
      title: Saturday class
      body: Ask us if you have questions.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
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
  - id: 812d147f-89d7-468d-b157-fcafc1d9e312
    is_read: false
    notice:
      id: 812d147f-89d7-468d-b157-fcafc1d9e312
      type: closure
      title: Power cut
      body: Ask us if you have questions.
      class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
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
  - id: 6fd9f2d8-faee-4026-8323-e87d57c6cb74
    is_read: false
    notice: null
    alert: {id: 6fd9f2d8-faee-4026-8323-e87d57c6cb74, type: late, title: 박민아 arrived late, body: 'Checked
        in to Python A at 16:12.', student_id: f23dd465-918a-47ee-9793-3637f5607e32, target: '2026-05-11',
      created_at: '2026-05-11T16:12:01+09:00'}
    timetable_message: null
  - id: 4c66367d-2db0-43f1-bf93-102d17afe52e
    is_read: true
    notice: null
    alert: {id: 4c66367d-2db0-43f1-bf93-102d17afe52e, type: absent, title: 박민아 was absent, body: 'No arrival
        was recorded for Web B, 16:00 – 18:00.', student_id: f23dd465-918a-47ee-9793-3637f5607e32, target: '2026-05-08',
      created_at: '2026-05-08T20:00:00+09:00'}
    timetable_message: null
  - id: c34dd478-d088-4840-94d4-c68f8776ed66
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for 박민아, body: 'Added: Web B. Every Friday from Fri 8
        May, 16:00 – 18:00.', created_at: '2026-05-04T09:01:23+09:00'}
  - id: be2ac257-f80a-4e7c-aa84-93a1ff3d4f36
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for 박민아, body: 'Added: Python A. Every Monday from Mon
        4 May, 16:00 – 18:00.', created_at: '2026-05-04T09:01:21+09:00'}
