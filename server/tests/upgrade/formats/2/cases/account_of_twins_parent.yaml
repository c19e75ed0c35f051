user: twins_parent
function: get_json
arguments: {path: /me}
response:
  id: f45ac78c-4972-4e84-9831-25812b005973
  email: twins_parent@example.com
  display_name: Tess Seo
  role: parent
  academy: {id: d90962a7-9c91-4280-b85b-a596c187b66e, name: Maple Coding, timezone: Asia/Seoul, late_grace_min: 5,
    phone_number: 02-555-0100}
  children:
  - {id: 6acce96b-c107-4ebc-9d45-70415c76d6da, name: Yuna Seo, age: 9, consent_status: active, requires_consent: true,
    has_paper_consent: false}
  - {id: 6c089779-45e8-4302-a74e-fd28211bb107, name: Hana Seo, age: 9, consent_status: active, requires_consent: true,
    has_paper_consent: false}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  server_time: '2026-06-01T16:20:16+09:00'
  unread_notice_count: 15
  unread_feedback_counts: {6acce96b-c107-4ebc-9d45-70415c76d6da: 1, 6c089779-45e8-4302-a74e-fd28211bb107: 2}
