user: admin
function: get_json
arguments: {path: /courses/d2fd746a-83c9-4603-b447-bcd70f5b1d94}
response:
  id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
  title: Python
  track: python_intro
  ordered: true
  archived: false
  units:
  - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, seq: 1, title: Variables, material_url: null, archived: false}
  - {id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418, seq: 2, title: Turtle, material_url: null, archived: true}
  - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, seq: 2, title: Loops, material_url: 'https://example.com/loops',
    archived: false}
