user: mother
function: get_json
arguments: {path: /me/passkeys}
response:
- {id: 795dc55e-81cc-4651-8025-37abb6b2adb9, name: iPhone, created_at: '2026-06-01T16:20:02+09:00', last_used_at: null}
