user: admin
function: get_json
arguments: {path: /staff}
response:
  members:
  - {id: 6c9e535d-3199-4bb5-8f1b-4e61c2b16bc5, email: teacher@example.com, display_name: Daniel Oh, role: teacher,
    is_active: true}
  - {id: d0dbf932-613c-47ae-af6f-3c2ba2ce2e96, email: admin@example.com, display_name: Helen Cho, role: admin,
    is_active: true}
  - {id: f9e35ced-2122-461a-b6e0-88802f376751, email: inactive_teacher@example.com, display_name: Ivy
      Han, role: teacher, is_active: false}
  invitations:
  - {email: expired_teacher@example.com, display_name: Eve Ko, role: teacher, id: ef58351c-8d57-43ed-af44-488eabaa49b0,
    is_expired: true}
  - {email: invited_teacher@example.com, display_name: Nora Bae, role: teacher, id: 58e41eea-bdb2-4773-9ee0-f1151073faf4,
    is_expired: false}
