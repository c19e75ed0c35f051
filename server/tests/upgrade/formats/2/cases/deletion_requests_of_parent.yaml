user: father
function: get_json
arguments: {path: /me/deletion-requests}
response:
- {id: 716d5e42-2970-41ab-998d-063913a15c4c, student_id: f23dd465-918a-47ee-9793-3637f5607e32, status: rejected,
  rejection_reason: Still enrolled., created_at: '2026-06-01T10:00:12+09:00', due_on: '2026-07-01', closed_at: '2026-06-01T16:20:07+09:00'}
