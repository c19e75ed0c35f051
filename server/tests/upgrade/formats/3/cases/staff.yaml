user: admin
function: get_json
arguments: {path: /staff}
response:
  members:
  - {id: dd51c24c-8621-4e5a-be39-56c29b908498, email: teacher@example.com, display_name: Daniel Oh, role: teacher,
    is_active: true}
  - {id: 66ff2825-e0a4-48c3-91f9-7c0e9a12b3c4, email: admin@example.com, display_name: Helen Cho, role: admin,
    is_active: true}
  - {id: 4909d541-4040-44dc-979e-138b1b7434b3, email: inactive_teacher@example.com, display_name: Ivy
      Han, role: teacher, is_active: false}
  invitations:
  - {id: 93a57ca3-01a6-47ab-969d-92642e30508c, email: expired_teacher@example.com, display_name: Eve Ko,
    role: teacher, is_expired: true, status: expired}
  - {id: 592b6728-3542-491b-8175-aec3f5fd2007, email: invited_teacher@example.com, display_name: Nora
      Bae, role: teacher, is_expired: false, status: invited}
