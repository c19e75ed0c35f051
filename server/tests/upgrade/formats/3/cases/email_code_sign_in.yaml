user: null
function: post_json
arguments:
  path: /auth/code/verify
  body: {email: mother@example.com, code: '727697'}
response: {status_code: 200}
