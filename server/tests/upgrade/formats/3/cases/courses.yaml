user: admin
function: get_json
arguments: {path: /courses}
response:
- {id: d2fd746a-83c9-4603-b447-bcd70f5b1d94, title: Python, track: python_intro, ordered: true, archived: false,
  unit_count: 2, class_count: 2}
- {id: a9fdfb6f-aaf3-452e-84eb-2e99907cfa77, title: Scratch, track: kids_it, ordered: true, archived: false,
  unit_count: 1, class_count: 0}
- {id: a62b959f-5fb5-4eaa-a58c-cd6e5c43e64a, title: Web, track: web, ordered: false, archived: true, unit_count: 0,
  class_count: 0}
