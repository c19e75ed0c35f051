user: teacher
function: get_json
arguments: {path: '/students/a9ecb03f-fb5c-49f7-907c-09942cd32869/bookable-lessons?start_date=2026-06-01'}
response:
- {id: a0d9d35f-ed96-4c13-b03e-e0c0fc0c8c48, class_name: Lab, starts_at: '2026-06-02T16:00:00+09:00',
  ends_at: '2026-06-02T17:30:00+09:00', expected_count: 1}
- {id: 061a8caa-1553-475e-8152-adb3d1dcf0c7, class_name: Lab, starts_at: '2026-06-03T16:00:00+09:00',
  ends_at: '2026-06-03T17:30:00+09:00', expected_count: 1}
- {id: 8a89f866-63ea-4861-a1d7-b28bf538e2ae, class_name: Lab, starts_at: '2026-06-04T16:00:00+09:00',
  ends_at: '2026-06-04T17:30:00+09:00', expected_count: 2}
