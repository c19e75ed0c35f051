user: admin
function: get_json
arguments: {path: /courses}
response:
- {id: 69d65058-f038-429d-8df1-8e0a4aad48f0, title: Python, track: python_intro, ordered: true, archived: false,
  unit_count: 2, class_count: 1}
- {id: f61e2a78-f990-4f36-b217-a6abebe16b26, title: Web, track: web, ordered: false, archived: true, unit_count: 0,
  class_count: 0}
