user: null
function: post_json
arguments:
  path: /auth/passkey/verify
  body:
    type: public-key
    id: zCQhLFR_dnQG7pVrRYZBZA
    rawId: zCQhLFR_dnQG7pVrRYZBZA
    response: {clientDataJSON: eyJ0eXBlIjogIndlYmF1dGhuLmdldCIsICJjaGFsbGVuZ2UiOiAiNUlubDdJZ1hxUE1TNERGYm53c29QVl9FYXRHUzFZaFpGSjNyTU9UN0Rja1ByY05UWWtNXzkxZWF4Mkk0dnhKZkhfTkNxZ05DRTdxX0hfYXFLOEtaSHciLCAib3JpZ2luIjogImh0dHBzOi8vbG9jYWxob3N0In0,
      authenticatorData: SZYN5YgOjGh0NBcPZHZgW4_krrmihjLHmVzzuoMdl2MFAAAAAA, signature: MEQCIHqjc80PtTNX6Wy95738QUPOpoPxTERHwDz5I9rtj7uZAiBEuQzAwsNrbrT5vYhi0_pvcvfD7b0p-V7GSKrmGAChiQ,
      userHandle: cUlLdjN5bHZSRWhXbXVXTmVVRHpjWERnZU93eEdPUnE}
response: {status_code: 200}
