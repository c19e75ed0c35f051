recorded_at: '2026-06-01T07:20:16+00:00'
migrations: {accounts: 0002_academy_is_deleted, attendance: 0005_cutoff_failures, core: 0002_rate_limit_counter,
  courses: 0003_unit_position, learning: 0005_classify_entry_values, meetings: 0003_declined_requests,
  notices: 0004_notice_is_called_off, notifications: 0007_absence_report_type, operations: 0001_initial,
  passkeys: 0001_initial, privacy: 0002_queue_outcome_emails, rosters: 0005_removed_guardians_and_imports,
  scheduling: 0005_unscheduled_lessons, students: 0002_students_and_guardians}
settings:
  SECRET_KEY: django-insecure-public-secret-key-for-development-only
  FIELD_ENCRYPTION_KEYS: [ZGV2ZWxvcG1lbnQtZmllbGQtZW5jcnlwdGlvbi1rZXk=]
tokens: {admin: HQ49TkV1_-Pb7125vwVZlZo6oqdvV27ABgSHaWXPw7U, other_admin: HYGiRzeRTrUgC2VsysTcQ5k6U39Y3t74h6YDzE73QMM,
  teacher: GNUxuEYTpjNjKC_G0pHotx2zt2hKRFEOudCdFY5g5AE, inactive_teacher: XIEhxcqTAVzWjB26McITyDE4RcoYu1himLEsjxbLtys,
  deleted_teacher: 2M5ODWcWqFRxgVXjsOcItG76We3qqIxPet_lPCpTI3c, mother: wmNDTAB1hGbdGIfEPc_CRTRlAHt1YRbSjMjEqfE-xE8,
  father: wP4g5CeXmigW5TVlKxmrh-XSN7_sbAttbo2EfsLbMdk, unlinked_parent: XMA212B2iZgOJs2nsnjTyQCgdCVAz1v5mDGpGKO7q_0,
  withdrawn_parent: n1X1sTD78Kz5Yk8va2qtXq03OfQueC5C68GWtocvOPg, leaving_parent: K1z05AklYqyF83bd6HyYn-yg-C8WdqjMAiqf6ACOkS8,
  pending_parent: w5fV2fYlCzA4iSRf7CTrnS7F_Ut9sBU_MB1Jp-EeXgs, twins_parent: VePKQSijDxaO_SwsUWMUKfhlXsjvoiNS3r6MZ3t3kS8,
  invited_teacher: 9VvTJCWmUN54REqyRVp003rDD-iMIec_bLll0RAKqvA, deleted_admin: m6gBakEE_BupbTi8RLV92bXhd3YL-SY1JFhD5OvrgCQ}
