recorded_at: '2026-06-01T07:20:10+00:00'
migrations: {accounts: 0001_initial, attendance: 0001_initial, core: 0002_rate_limit_counter, courses: 0001_initial,
  learning: 0001_initial, meetings: 0001_initial, notices: 0001_initial, notifications: 0001_initial,
  passkeys: 0001_initial, privacy: 0001_initial, rosters: 0001_initial, students: 0002_students_and_guardians}
settings:
  SECRET_KEY: django-insecure-public-secret-key-for-development-only
  FIELD_ENCRYPTION_KEYS: [ZGV2ZWxvcG1lbnQtZmllbGQtZW5jcnlwdGlvbi1rZXk=]
tokens: {admin: ZhJZSwz2b1RytQgvEELRdREA9gwrAoxnysIbRItMM6A, other_admin: yeV_B30O4OxJOU2D6KI4A9O4J6xv_e0Ej4m8gEsj-FE,
  teacher: OYH1N_IZtBzG6XE8Lbo8yC8Vh-CsheKHJhfwjDNAzi4, inactive_teacher: HFPJo-Ypqvu29hxVlZTPwAEXVj-UkMQRUD7qloD-_nA,
  deleted_teacher: R0GzgvXt3YDY0nedqFO0dwH689vsXSaIQwx7w9I-Qfo, mother: UrsLIHlNqQiTuYXCsi4pSPHPzjDZ4xVvnmrrWCLIo7Q,
  father: VgHehxtINRfO1asHVtXMDpkVAV8zeQKWo__Vo81LLpw, unlinked_parent: GxYIavpBlVQaxXKNPQUa-uBHI-KsciKgeMzWwZU0jfs,
  withdrawn_parent: ViHEpsKr3wYZPaQFlVqq4yycPhn089TloD0Ofk2FcOE, leaving_parent: rJesEs5p44JyCDOdXE4_dv-Jk1msD9VWZe8LRwvy27U,
  pending_parent: T2rG8YkhpEWu7nqnCeChMKCkhnOuoMKaO83a8b_iUPw, invited_teacher: UPFR8HopNCeDD3NAhdh6PtuvGuG3u-UIyMMrND7v-Hc}
