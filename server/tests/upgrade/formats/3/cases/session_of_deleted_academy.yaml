user: deleted_admin
function: post_json
arguments:
  path: /me/passkeys/offer
  body: {}
response: {status_code: 401}
