user: null
function: post_json
arguments:
  path: /auth/passkey/verify
  body:
    type: public-key
    id: d7gOI4cKom93PHH0ImgOfA
    rawId: d7gOI4cKom93PHH0ImgOfA
    response: {clientDataJSON: eyJ0eXBlIjogIndlYmF1dGhuLmdldCIsICJjaGFsbGVuZ2UiOiAiYkRxMTdCcVVwNlJ4QjRwbno1ZDFpR3ROY3lmSkpTblh4WjBuME10a0pMTWZxWkF3NXpLZHRwV0JZUlV3SXcxZ1l6a0l5VW00SnNoVENKUExqRHc4bVEiLCAib3JpZ2luIjogImh0dHBzOi8vbG9jYWxob3N0In0,
      authenticatorData: SZYN5YgOjGh0NBcPZHZgW4_krrmihjLHmVzzuoMdl2MFAAAAAA, signature: MEUCIFj3c7lIdShTuJ3qiZyPA_yHhyQf-K6GhdfKweVThWR-AiEAkhZA4svXVTZVFlcVQraUqzBb2mslvrxXRGwVkJa7qvY,
      userHandle: Q1dNZV9seURTOXIzRGtQcGVrMmlueG1JN0g2VGdyR00}
response: {status_code: 200}
