user: invited_teacher
function: get_json
arguments: {path: /me/staff-invitations}
response:
- {id: 2e657e93-36c3-491b-ad97-553fa61f4a30, academy_name: Maple Coding, role: teacher}
