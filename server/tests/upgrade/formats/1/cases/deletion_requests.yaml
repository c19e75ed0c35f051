user: admin
function: get_json
arguments: {path: /deletion-requests}
response:
- id: 2380df7c-4883-47d0-b4ed-deb9072065f8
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
- id: 478f356e-31ff-43d5-a20f-00431b857708
  student_id: 00c3168f-67e7-4a39-a5ec-1e133d212c77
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
  - {id: 717c9468-589f-49f5-88a0-94ca3c5f7067, guardian_name: Grace Park, guardian_email: mother@example.com,
    student_name: 박민아, relation: Mother}
  - {id: a77d8191-03d2-4597-8b7e-84685151643d, guardian_name: Sam Park, guardian_email: father@example.com,
    student_name: 박민아, relation: Father}
- id: ba23b9c1-55bb-4460-937b-225a0769372c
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
