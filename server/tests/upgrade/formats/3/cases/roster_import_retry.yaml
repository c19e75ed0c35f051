user: admin
function: post_form
arguments:
  path: /roster/import
  body: {id: 0f3ece0c-032b-4582-bf31-84af1d173334, text: 'Name,Birth date,Level,Guardian e-mail

      Ada Moon,2016-08-09,elementary,ada@example.com'}
response:
  student_count: 1
  changed_student_count: 0
  enrollment_count: 0
  uninvited_guardian_count: 1
  unsent_invitations:
  - {id: de6a4e1a-34f1-497f-9f93-6640c8693181, student_id: fd7567ab-20d1-40d5-8445-9242f01c66a3, student_name: Ada
      Moon, email: ada@example.com, status: not_invited}
