user: admin
function: post_form
arguments:
  path: /roster/import
  body: {id: fb685b61-9d3b-4637-90f6-e98eec69674f, text: 'Name,Birth date,Level,Guardian e-mail

      Ada Moon,2016-08-09,elementary,ada@example.com'}
response:
  student_count: 1
  changed_student_count: 0
  enrollment_count: 0
  uninvited_guardian_count: 1
  unsent_invitations:
  - {id: 24dabc44-c52a-4559-b9d0-47b0780baa4c, student_id: aa1b4660-5baf-456f-b86b-11f4670cc30e, student_name: Ada
      Moon, email: ada@example.com, status: not_invited}
