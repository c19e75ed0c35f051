user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/conversations/889e29f8-8267-49e0-b8e5-baeb0878263e}
response:
  student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
  student_name: 박민아
  parent_id: 889e29f8-8267-49e0-b8e5-baeb0878263e
  parent_name: Grace Park
  last_number: 3
  is_unanswered: false
  unread_count: 1
  has_teacher: true
  is_parent_reader: true
  next_opening_at: null
  draft_quote_text: null
  results:
  - {sender_id: dd51c24c-8621-4e5a-be39-56c29b908498, sender_name: Daniel Oh, text: Draw shapes., created_at: '2026-06-01T10:00:51+09:00',
    id: 649000eb-61ee-4d27-90fc-b4f931b9f571, is_from_parent: false, is_read: false, is_removed: false,
    quoted_feedback: null, quoted_project: null}
  - {sender_id: dd51c24c-8621-4e5a-be39-56c29b908498, sender_name: Daniel Oh, text: '', created_at: '2026-06-01T10:00:49+09:00',
    id: f353ebb8-1c13-4ad0-afdc-dca9e673be44, is_from_parent: false, is_read: false, is_removed: true,
    quoted_feedback: null, quoted_project: null}
  - sender_id: 889e29f8-8267-49e0-b8e5-baeb0878263e
    sender_name: Grace Park
    text: Can we practise?
    created_at: '2026-06-01T10:00:47+09:00'
    id: 62d371ba-c00a-4a40-989b-cae5521341d5
    is_from_parent: true
    is_read: true
    is_removed: false
    quoted_feedback: {id: 6b808946-aa71-4fd8-be06-34d164dfa2e0, comment: Started loops.}
    quoted_project: null
  next_cursor: null
