user: admin
function: get_json
arguments: {path: /deletion-requests}
response:
- id: 75dc5e37-ede8-4017-975e-124e92d75f26
  student_id: null
  status: pending
  rejection_reason: ''
  created_at: '2026-06-01T10:00:11+09:00'
  due_on: '2026-07-01'
  closed_at: null
  subject_name: Luke Yoon
  subject_label: Luke Yoon
  requester_name: Luke Yoon
  requester_email: leaving_parent@example.com
  days_left: 30
  guardian_links: []
- id: 126ec32f-a3de-49d5-ad80-dfc6a5569272
  student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
  status: rejected
  rejection_reason: Still enrolled.
  created_at: '2026-06-01T10:00:12+09:00'
  due_on: '2026-07-01'
  closed_at: '2026-06-01T16:20:16+09:00'
  subject_name: 박민아
  subject_label: 박민아
  requester_name: Sam Park
  requester_email: father@example.com
  days_left: 30
  guardian_links:
  - {id: f0187ad6-10c8-4c74-9282-ac16bccf7109, guardian_name: Grace Park, guardian_email: mother@example.com,
    student_name: 박민아, relation: Mother}
  - {id: db83ed2c-f765-4719-9565-001d3114a55f, guardian_name: Sam Park, guardian_email: father@example.com,
    student_name: 박민아, relation: Father}
- id: 519f6863-9a91-4206-abe9-06a795a0c240
  student_id: null
  status: done
  rejection_reason: ''
  created_at: '2026-06-01T10:00:10+09:00'
  due_on: '2026-07-01'
  closed_at: '2026-06-01T10:00:13+09:00'
  subject_name: ''
  subject_label: ''
  requester_name: null
  requester_email: null
  days_left: 30
  guardian_links: []
