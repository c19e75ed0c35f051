user: admin
function: get_json
arguments: {path: /courses/0e8d6351-163a-4353-a21c-d3bbae2044b2}
response:
  id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
  title: Python
  track: python_intro
  ordered: true
  archived: false
  units:
  - {id: 3218786a-0d1d-4407-9acb-443a600d8f21, seq: 1, title: Variables, material_url: null, archived: false}
  - {id: 2d3edb29-1e04-42a7-8262-3a6087db6c1f, seq: 2, title: Turtle, material_url: null, archived: true}
  - {id: 2becf2c1-932d-40f9-ae02-70f11fb047ae, seq: 2, title: Loops, material_url: 'https://example.com/loops',
    archived: false}
