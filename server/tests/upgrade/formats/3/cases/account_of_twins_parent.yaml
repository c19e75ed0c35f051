user: twins_parent
function: get_json
arguments: {path: /me}
response:
  id: 50f23e1f-f497-42cd-8df1-ff8bb7f45624
  email: twins_parent@example.com
  display_name: Tess Seo
  phone_number: null
  language: en
  role: parent
  academy: {id: ab9b11bb-4ac3-474d-8e48-5ce5d314960b, name: Maple Coding, timezone: Asia/Seoul, language: en,
    late_grace_min: 5, phone_number: 02-555-0100, message_hours_start: '09:00', message_hours_end: '21:00'}
  children:
  - {id: 1443331b-2ae3-4bef-865f-db0c7be1f49c, name: Yuna Seo, age: 9, consent_status: active, photo_consent_status: unasked,
    requires_consent: true, has_paper_consent: false}
  - {id: 7e7050ba-8e6c-4591-911a-3d9f18936786, name: Hana Seo, age: 9, consent_status: active, photo_consent_status: unasked,
    requires_consent: true, has_paper_consent: false}
  student_numbers: {1443331b-2ae3-4bef-865f-db0c7be1f49c: '2925', 7e7050ba-8e6c-4591-911a-3d9f18936786: '4049'}
  is_academy_creation_open: true
  needs_setup: false
  deleted_student_count: 0
  deleted_guardian_count: 0
  taught_student_ids: []
  server_time: '2026-06-01T16:20:25+09:00'
  unread_notice_count: 15
  unread_message_counts: {}
  unread_feedback_counts: {1443331b-2ae3-4bef-865f-db0c7be1f49c: 1, 7e7050ba-8e6c-4591-911a-3d9f18936786: 2}
