user: null
function: post_json
arguments:
  path: /auth/code/verify
  body: {email: mother@example.com, code: '569464'}
response: {status_code: 200}
