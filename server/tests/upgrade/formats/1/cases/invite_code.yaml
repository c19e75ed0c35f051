user: mother
function: post_json
arguments:
  path: /invite-codes/redeem
  body: {code: 94LW8P27, relation: Aunt}
response: {status_code: 200}
