user: kiosk
function: post_json
arguments:
  path: /kiosk/lookup
  body: {number: '2035'}
response: {status_code: 200}
