user: admin
function: get_json
arguments: {path: /courses/69d65058-f038-429d-8df1-8e0a4aad48f0}
response:
  id: 69d65058-f038-429d-8df1-8e0a4aad48f0
  title: Python
  track: python_intro
  ordered: true
  archived: false
  units:
  - {id: ed97973c-2ae1-4f5d-aa9b-461837f30133, seq: 1, title: Variables, material_url: null, archived: false}
  - {id: 07c0cd70-9c4c-429f-9679-e155fd38349c, seq: 2, title: Turtle, material_url: null, archived: true}
  - {id: 932e1d1b-4305-48a2-aa72-8403f4962389, seq: 2, title: Loops, material_url: 'https://example.com/loops',
    archived: false}
