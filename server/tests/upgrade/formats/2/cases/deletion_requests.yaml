user: admin
function: get_json
arguments: {path: /deletion-requests}
response:
- id: a89bda59-f87c-428b-af40-c3ef6467519a
  student_id: null
  status: pending
  rejection_reason: ''
  created_at: '2026-06-01T10:00:11+09:00'
  due_on: '2026-07-01'
  closed_at: null
  subject_name: Luke Yoon
  requester_name: Luke Yoon
  requester_email: leaving_parent@example.com
  days_left: 30
  guardian_links: []
- id: 716d5e42-2970-41ab-998d-063913a15c4c
  student_id: f23dd465-918a-47ee-9793-3637f5607e32
  status: rejected
  rejection_reason: Still enrolled.
  created_at: '2026-06-01T10:00:12+09:00'
  due_on: '2026-07-01'
  closed_at: '2026-06-01T16:20:07+09:00'
  subject_name: 박민아
  requester_name: Sam Park
  requester_email: father@example.com
  days_left: 30
  guardian_links:
  - {id: c6104cba-6ae1-49c4-b536-f0de78e07e67, guardian_name: Grace Park, guardian_email: mother@example.com,
    student_name: 박민아, relation: Mother}
  - {id: fc0ec4d3-c596-41b7-8ecd-ec337e0f3c1e, guardian_name: Sam Park, guardian_email: father@example.com,
    student_name: 박민아, relation: Father}
- id: c71c531b-220c-4215-b930-30e64630dc47
  student_id: null
  status: done
  rejection_reason: ''
  created_at: '2026-06-01T10:00:10+09:00'
  due_on: '2026-07-01'
  closed_at: '2026-06-01T10:00:13+09:00'
  subject_name: ''
  requester_name: null
  requester_email: null
  days_left: 30
  guardian_links: []
