user: mother
function: post_json
arguments:
  path: /invite-codes/redeem
  body: {code: WL4KHY6R, relation: Aunt}
response: {status_code: 200}
