user: admin
function: get_json
arguments: {path: /notices}
response:
  results:
  - id: ba98645e-9ae6-407c-aa18-bd0e4b7019fd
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
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: e4fe020d-f857-42b6-984e-b14b77d77d3f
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
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 688f9561-7984-4b00-a1dc-0f8886d10b72
    notice:
      id: 688f9561-7984-4b00-a1dc-0f8886d10b72
      type: special
      title: Morning lab
      body: Ask us if you have questions.
      class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
      class_name: Lab
      author_name: Helen Cho
      event_date: '2026-06-01'
      end_date: null
      start_time: '11:00'
      end_time: '12:00'
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:42+09:00'
    read_count: 0
    recipient_count: 1
    read_percent: 0
  - id: 8f554431-dcda-4c4e-b50d-5837da156bdf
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
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 7376eb99-b911-4836-abf9-da0ad411a1b5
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
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: dc41cfda-e860-4874-aeba-b247235f0472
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
    read_count: 0
    recipient_count: 3
    read_percent: 0
  - id: c41cba14-6a82-465d-aa38-670b116a5bb1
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
    read_count: 0
    recipient_count: 3
    read_percent: 0
  - id: f0459192-251c-4968-b55d-216c3ec176d6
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
    read_count: 0
    recipient_count: 3
    read_percent: 0
  - id: c94db21d-f4c6-4040-8d21-f22abbeebd2c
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
  - id: 646d9492-0dd9-4110-80ac-b22e52cd1b7c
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
    read_count: 0
    recipient_count: 2
    read_percent: 0
  - id: 812d147f-89d7-468d-b157-fcafc1d9e312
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
    read_count: 0
    recipient_count: 2
    read_percent: 0
  next_cursor: null
