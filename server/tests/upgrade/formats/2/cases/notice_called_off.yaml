user: mother
function: get_json
arguments: {path: /notices/8f554431-dcda-4c4e-b50d-5837da156bdf}
response:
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
