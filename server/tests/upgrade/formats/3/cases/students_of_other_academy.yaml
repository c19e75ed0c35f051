user: other_admin
function: get_json
arguments: {path: /students}
response:
  next_cursor: null
  results: []
  counts: {all: 0, needs_attention: 0, consent_missing: 0, no_guardian: 0, archived: 0}
