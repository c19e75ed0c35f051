user: mother
function: get_json
arguments: {path: /me/passkeys}
response:
- {id: 328b5090-fecc-4919-bd7c-98b7d7e1568f, name: iPhone, created_at: '2026-06-01T16:20:07+09:00', last_used_at: null}
