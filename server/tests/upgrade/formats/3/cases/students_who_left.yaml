user: admin
function: get_json
arguments: {path: '/admin/month/students?month=2026-05&group=left'}
response:
  next_cursor: null
  results:
  - id: 8b7e87f3-c8b1-45dd-8c41-aa837734b98f
    name: Léo Shin
    class_names: [Python A]
    joined_on: '2026-05-04'
    left_on: '2026-05-17'
    is_connected: false
    attendance: {attended_count: 1, expected_count: 2, rate: 50}
  totals:
    student_count: 5
    joined_count: 6
    left_count: 1
    attendance: {attended_count: 9, expected_count: 20, rate: 45}
    connected_count: 3
    connected_percent: 60
