user: admin
function: get_json
arguments: {path: /staff}
response:
  members:
  - {id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, email: teacher@example.com, display_name: Daniel Oh, role: teacher,
    is_active: true}
  - {id: 91b56f80-2d38-45f3-a5d7-1147d1c0d96c, email: admin@example.com, display_name: Helen Cho, role: admin,
    is_active: true}
  - {id: 1290cbde-eff4-473e-a5a1-60f3cd9f3163, email: inactive_teacher@example.com, display_name: Ivy
      Han, role: teacher, is_active: false}
  invitations:
  - {id: 6f4213b0-e26a-4faf-82fb-e09dfa783c52, email: expired_teacher@example.com, display_name: Eve Ko,
    role: teacher, is_expired: true, status: expired}
  - {id: 2e657e93-36c3-491b-ad97-553fa61f4a30, email: invited_teacher@example.com, display_name: Nora
      Bae, role: teacher, is_expired: false, status: invited}
