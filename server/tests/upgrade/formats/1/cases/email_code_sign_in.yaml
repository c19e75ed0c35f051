user: null
function: post_json
arguments:
  path: /auth/code/verify
  body: {email: mother@example.com, code: '947218'}
response: {status_code: 200}
