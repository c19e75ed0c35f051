user: admin
function: get_json
arguments: {path: /courses}
response:
- {id: 0e8d6351-163a-4353-a21c-d3bbae2044b2, title: Python, track: python_intro, ordered: true, archived: false,
  unit_count: 2, class_count: 2}
- {id: bada6479-b241-46b4-b017-5dc41d2cf82b, title: Scratch, track: kids_it, ordered: true, archived: false,
  unit_count: 1, class_count: 0}
- {id: a909b0d0-5bd1-446a-905a-d8b2e32097a6, title: Web, track: web, ordered: false, archived: true, unit_count: 0,
  class_count: 0}
