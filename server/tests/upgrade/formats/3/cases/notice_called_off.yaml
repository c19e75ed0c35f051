user: mother
function: get_json
arguments: {path: /notices/02161e99-4cd4-49d1-9bf0-9da5f3bb55e6}
response:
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
