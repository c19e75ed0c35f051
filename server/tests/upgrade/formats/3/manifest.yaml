recorded_at: '2026-06-01T07:20:25+00:00'
migrations: {accounts: 0005_email_change, attendance: 0008_attendance_date, conversations: 0002_student_lookup_policies,
  core: 0002_rate_limit_counter, courses: 0003_unit_position, kiosks: 0003_student_lookup_policies, learning: 0009_latest_progress_index,
  meetings: 0004_student_lookup_policies, notices: 0006_encrypt_attachment_files, notifications: 0011_student_lookup_policies,
  operations: 0001_initial, passkeys: 0001_initial, privacy: 0002_queue_outcome_emails, projects: 0002_student_lookup_policies,
  rosters: 0006_student_lookup_policies, scheduling: 0008_fill_archive_periods, students: 0006_consent_language}
settings:
  SECRET_KEY: django-insecure-public-secret-key-for-development-only
  FIELD_ENCRYPTION_KEYS: [ZGV2ZWxvcG1lbnQtZmllbGQtZW5jcnlwdGlvbi1rZXk=]
tokens: {admin: XGDUy3UlNzRTEzBoI5OyJGsRw8XH8NntOjXOO66Fx64, other_admin: KS-TfcTj57cEhTDZqEalI2BhW6-pftrURX0TmEOF7AU,
  teacher: tAYIrxqeXlKVs3jM0WM35MuuRk3fihf95-NOc6Kr618, inactive_teacher: QgYfn5WZEeBVP4SZSTqnvjP64OizEUTWMBWZ_gan4yI,
  deleted_teacher: E51xaMlANHIT_IFJ6_cKOyUxsTFz3NZP3VJbonuE5_M, mother: cN7WMsV9LbZ6vRovn2bwTceijgrP7TuUiGxAyfWstug,
  father: qX-0jqM_QUk_ed5OL0YS-DaudouhSn5Zf07aEeicQgs, unlinked_parent: q1kKhSxpc4-dePSigRehcoDr_OvfqtRODriQ3Uwk8OE,
  withdrawn_parent: 3rLCrgJMl4NZOIeSqINcAwBEywVW2DC6C3iMzpjgcFA, leaving_parent: VP8efadIlMOYvsU-nBQGmrhlZzvbt-ac4VrkEEwaNwQ,
  pending_parent: yeKvY7VIVkBNRmY3IfoWmkf8bfQlxHIRt0-neV_5r-k, twins_parent: qRgzuZngYBl0ySgSrPDtn4mRGja2U_ZP_4eZobPtLr8,
  invited_teacher: OGLyx_jzbUsKCZSTUbWdhwzKjyRpKeGBxGDHNACjA9s, kiosk: UQ3pe6vgh3mY-vXegLpGp44KDRYGTWYdvNb1ylHtAxU,
  moved_user: Pp7EihWA3N3qLMnDkmi-t4Y9MnUaESV6AyJuzBmSwTo, deleted_admin: ph_ZMwj4t3KdCet9eHG43D06h2oBFnDCVEpDEUyRXH8}
