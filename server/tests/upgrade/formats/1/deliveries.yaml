delivered_at: '2026-06-01T07:22:10+00:00'
emails:
- [father@example.com, Your deletion request to Maple Coding]
- [father@example.com, 박민아 arrived late]
- [queued_invitation@example.com, Your Codetrail invite code]
pushes:
- [mother@example.com, Bring a laptop · 박민아’s class]
