user: admin
function: get_json
arguments: {path: /guardian-invitations}
response:
  next_cursor: null
  results:
  - {id: a67e8f2c-c2c0-4819-b417-08e7c149afec, student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, student_name: Jun
      Kim, email: refused_invitation@example.com, status: undeliverable}
  - {id: de6a4e1a-34f1-497f-9f93-6640c8693181, student_id: fd7567ab-20d1-40d5-8445-9242f01c66a3, student_name: Ada
      Moon, email: ada@example.com, status: not_invited}
  - {id: 4ce2aeb0-7adb-4d7f-aeba-cc36f04f05bf, student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, student_name: Jun
      Kim, email: queued_invitation@example.com, status: sending}
  - {id: 64efe39f-ad3e-48a1-9132-a267dbc1278b, student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, student_name: Jun
      Kim, email: sent_invitation@example.com, status: invited}
  guardian_counts: {not_delivered: 1, not_invited: 1, waiting: 1, invited: 1, joined: 0}
  daily_limit: 500
  over_limit_count: 0
