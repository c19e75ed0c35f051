user: father
function: get_json
arguments: {path: /me/deletion-requests}
response:
- {id: 126ec32f-a3de-49d5-ad80-dfc6a5569272, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, status: rejected,
  rejection_reason: Still enrolled., created_at: '2026-06-01T10:00:12+09:00', due_on: '2026-07-01', closed_at: '2026-06-01T16:20:16+09:00'}
