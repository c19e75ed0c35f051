user: null
function: post_json
arguments:
  path: /auth/passkey/verify
  body:
    type: public-key
    id: tQ4UEl0qDebmbxuzhA0cYg
    rawId: tQ4UEl0qDebmbxuzhA0cYg
    response: {clientDataJSON: eyJ0eXBlIjogIndlYmF1dGhuLmdldCIsICJjaGFsbGVuZ2UiOiAiWnVKSGxKeTRxTWV3OHlVX29VOTFhTVMwNUxkR09WMV9SbU51UkFiNXl5d0VfcklVV2FnaDVHRGs1TUdtMHhxbUpfaHp6VG1XVWVldklDTVVna081NUEiLCAib3JpZ2luIjogImh0dHBzOi8vbG9jYWxob3N0In0,
      authenticatorData: SZYN5YgOjGh0NBcPZHZgW4_krrmihjLHmVzzuoMdl2MFAAAAAA, signature: MEYCIQDyARYORAFxShavAOpnSvo9MAxIsFaanT9tG4Ps81VmxgIhAPUoceJcFVB8Tq2fUdoMBwoen82_N6XKWc7lOZlgE_57,
      userHandle: ZE9FZEoxTF9XUDA4V1A5SkhESmg5TjJsU3pjXzdlYWU}
response: {status_code: 200}
