user: invited_teacher
function: get_json
arguments: {path: /me/staff-invitations}
response:
- {id: 592b6728-3542-491b-8175-aec3f5fd2007, academy_name: Maple Coding, role: teacher}
