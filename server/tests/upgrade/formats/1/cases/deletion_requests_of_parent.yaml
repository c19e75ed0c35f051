user: father
function: get_json
arguments: {path: /me/deletion-requests}
response:
- {id: 478f356e-31ff-43d5-a20f-00431b857708, student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, status: rejected,
  rejection_reason: Still enrolled., created_at: '2026-06-01T10:00:12+09:00', due_on: '2026-07-01', closed_at: '2026-06-01T16:20:07+09:00'}
