user: admin
function: get_json
arguments: {path: /guardian-invitations}
response:
  next_cursor: null
  results:
  - {id: 664761be-691f-4f35-8b13-8864d59a56dc, student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869, student_name: Jun
      Kim, email: refused_invitation@example.com, status: undeliverable}
  - {id: 24dabc44-c52a-4559-b9d0-47b0780baa4c, student_id: aa1b4660-5baf-456f-b86b-11f4670cc30e, student_name: Ada
      Moon, email: ada@example.com, status: not_invited}
  - {id: c8d9343f-d48c-4f1f-bf76-d7b1b41ca45a, student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869, student_name: Jun
      Kim, email: queued_invitation@example.com, status: sending}
  - {id: 950d940f-62f3-4a8a-b5ef-0cf3b173ddbf, student_id: a9ecb03f-fb5c-49f7-907c-09942cd32869, student_name: Jun
      Kim, email: sent_invitation@example.com, status: invited}
  guardian_counts: {not_delivered: 1, not_invited: 1, waiting: 1, invited: 1, joined: 0}
  daily_limit: 500
  over_limit_count: 0
