user: mother
function: get_json
arguments: {path: /me/passkeys}
response:
- {id: edba0ad6-73e7-4165-8c92-679f05f69184, name: iPhone, created_at: '2026-06-01T16:20:02+09:00', last_used_at: null}
