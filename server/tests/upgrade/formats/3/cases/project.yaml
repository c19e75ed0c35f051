user: mother
function: get_json
arguments: {path: /projects/88dc1756-79fc-4325-8c4e-77ae08bce077}
response:
  id: 88dc1756-79fc-4325-8c4e-77ae08bce077
  student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
  title: Maze Runner
  unit: {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
  date: '2026-06-01'
  kind: link
  student_name: 박민아
  teacher_name: Daniel Oh
  note: Ask Mina about the walls.
  link: https://example.com/maze
  code: print("Ouch!")
  code_language: python
  code_tokens:
  - {kind: name, text: print}
  - {kind: plain, text: (}
  - {kind: string, text: '"Ouch!"'}
  - {kind: plain, text: )}
  photos:
  - {id: 2a6f24e5-beb8-4bdb-94a1-2c97c43a279e, width: 40, height: 30, path: /photos/2a6f24e5-beb8-4bdb-94a1-2c97c43a279e,
    thumbnail_path: /photos/2a6f24e5-beb8-4bdb-94a1-2c97c43a279e/thumbnail}
