user: teacher
function: get_json
arguments: {path: '/students/18079ffe-45cd-4da5-a492-dbd645fa2f80/bookable-lessons?start_date=2026-06-01'}
response:
- {id: 9abc5864-d260-4f21-8495-c59782eb8813, class_name: Lab, starts_at: '2026-06-02T16:00:00+09:00',
  ends_at: '2026-06-02T17:30:00+09:00', expected_count: 1}
- {id: db671011-afe1-4bd3-b74b-8e180887b6bb, class_name: Lab, starts_at: '2026-06-03T16:00:00+09:00',
  ends_at: '2026-06-03T17:30:00+09:00', expected_count: 1}
- {id: 28752f09-d240-4eec-8537-6e761901299d, class_name: Lab, starts_at: '2026-06-04T16:00:00+09:00',
  ends_at: '2026-06-04T17:30:00+09:00', expected_count: 2}
