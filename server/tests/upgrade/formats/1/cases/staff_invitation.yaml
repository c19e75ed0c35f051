user: invited_teacher
function: get_json
arguments: {path: /me/staff-invitations}
response:
- {id: 58e41eea-bdb2-4773-9ee0-f1151073faf4, academy_name: Maple Coding, role: teacher}
