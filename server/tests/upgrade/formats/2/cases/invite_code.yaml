user: mother
function: post_json
arguments:
  path: /invite-codes/redeem
  body: {code: BCCKHYDL, relation: Aunt}
response: {status_code: 200}
