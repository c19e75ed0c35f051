user: admin
function: get_json
arguments: {path: /kiosks}
response:
- {id: 77626265-eedf-4ca8-96a7-dc6522f6399c, name: Door, last_contact_at: '2026-06-01T16:20:05+09:00',
  is_online: true, paused_until: null}
