user: admin
function: get_json
arguments: {path: /guardian-invitations}
response:
  results:
  - {id: d89079e4-489b-401a-9c4e-a0e47417fbca, student_id: 646c4113-6795-452e-9f70-5ee1501bf2c8, student_name: Jun
      Kim, email: refused_invitation@example.com, status: undeliverable}
  - {id: d7becc0a-d018-46ec-9f06-ea9465b414af, student_id: 4d1bd2f2-bf39-4503-ba94-b0cbdb2efb9e, student_name: Ada
      Moon, email: ada@example.com, status: not_invited}
  - {id: 5b42ae70-772a-482a-b1b9-d8bb9b32ffe5, student_id: 646c4113-6795-452e-9f70-5ee1501bf2c8, student_name: Jun
      Kim, email: queued_invitation@example.com, status: sending}
  - {id: d6762eec-17a0-4532-9924-20936eb7a089, student_id: 646c4113-6795-452e-9f70-5ee1501bf2c8, student_name: Jun
      Kim, email: sent_invitation@example.com, status: invited}
  next_cursor: null
  guardian_counts: {not_delivered: 1, not_invited: 1, waiting: 1, invited: 1, joined: 0}
