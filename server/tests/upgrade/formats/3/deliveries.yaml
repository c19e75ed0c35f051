delivered_at: '2026-06-01T07:22:25+00:00'
emails:
- [deleted_admin@example.com, Your academy was deleted from Codetrail]
- [father@example.com, Your deletion request was rejected]
- [father@example.com, 박민아 arrived late]
- [queued_invitation@example.com, Your Codetrail invite code]
- [twins_parent@example.com, Hana Seo was absent]
- [twins_parent@example.com, Yuna Seo was absent]
pushes:
- [mother@example.com, Bring a laptop · 박민아’s class]
- [mother@example.com, New door code · 박민아’s class]
- [teacher@example.com, A parent explained 박민아’s absence]
