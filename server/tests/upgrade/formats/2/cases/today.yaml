user: teacher
function: get_json
arguments: {path: /today}
response:
  date: '2026-06-01'
  counts: {arrived: 1, here: 1, late: 1, missing: 1}
  lessons:
  - id: 9908da5c-0a39-4467-ac89-bce6857ecd48
    class_name: Python A
    starts_at: '2026-06-01T16:00:00+09:00'
    ends_at: '2026-06-01T18:00:00+09:00'
    phase: running
    is_cancelled: false
    is_own: true
    requires_lesson_choice: false
    is_past_grace: true
    is_past_midpoint: false
    counts: {arrived: 1, here: 1, late: 1, missing: 1}
    students:
    - {id: a9ecb03f-fb5c-49f7-907c-09942cd32869, name: Jun Kim, status: null, arrived_at: null, left_at: null,
      is_covered: false, is_staying: false, is_makeup: false, booking: null, is_consent_missing: false,
      is_recording_allowed: true, is_missing: true, is_missing_alert_sent: false, is_missing_alert_undelivered: false,
      reported_reason: null}
    - {id: f23dd465-918a-47ee-9793-3637f5607e32, name: 박민아, status: late, arrived_at: '2026-06-01T16:20:05+09:00',
      left_at: null, is_covered: false, is_staying: false, is_makeup: false, booking: null, is_consent_missing: false,
      is_recording_allowed: true, is_missing: false, is_missing_alert_sent: false, is_missing_alert_undelivered: false,
      reported_reason: null}
  - id: e21b5f49-a806-4c9a-bff7-33c1b62a6e3f
    class_name: Lab
    starts_at: '2026-06-01T11:00:00+09:00'
    ends_at: '2026-06-01T12:00:00+09:00'
    phase: ended
    is_cancelled: false
    is_own: true
    requires_lesson_choice: true
    is_past_grace: true
    is_past_midpoint: true
    counts: {arrived: 0, here: 0, late: 0, missing: 0}
    students:
    - {id: 6c089779-45e8-4302-a74e-fd28211bb107, name: Hana Seo, status: null, arrived_at: null, left_at: null,
      is_covered: false, is_staying: false, is_makeup: false, booking: null, is_consent_missing: false,
      is_recording_allowed: true, is_missing: false, is_missing_alert_sent: false, is_missing_alert_undelivered: false,
      reported_reason: null}
    - {id: 6acce96b-c107-4ebc-9d45-70415c76d6da, name: Yuna Seo, status: null, arrived_at: null, left_at: null,
      is_covered: false, is_staying: false, is_makeup: false, booking: null, is_consent_missing: false,
      is_recording_allowed: true, is_missing: false, is_missing_alert_sent: false, is_missing_alert_undelivered: false,
      reported_reason: null}
  meeting_request_count: 1
  absence_report_count: 2
