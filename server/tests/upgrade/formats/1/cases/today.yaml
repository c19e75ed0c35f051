user: teacher
function: get_json
arguments: {path: /today}
response:
  date: '2026-06-01'
  counts: {arrived: 1, here: 1, late: 1, missing: 1}
  lessons:
  - id: 150769a5-e994-4974-b93f-893a68e0dd11
    class_name: Python A
    starts_at: '2026-06-01T16:00:00+09:00'
    ends_at: '2026-06-01T18:00:00+09:00'
    phase: running
    is_cancelled: false
    is_past_grace: true
    is_past_midpoint: false
    counts: {arrived: 1, here: 1, late: 1, missing: 1}
    students:
    - {id: 646c4113-6795-452e-9f70-5ee1501bf2c8, name: Jun Kim, status: null, arrived_at: null, left_at: null,
      is_makeup: false, is_consent_missing: false, is_recording_allowed: true, is_missing: true, is_missing_alert_sent: false,
      reported_reason: null}
    - {id: 00c3168f-67e7-4a39-a5ec-1e133d212c77, name: 박민아, status: late, arrived_at: '2026-06-01T16:20:05+09:00',
      left_at: null, is_makeup: false, is_consent_missing: false, is_recording_allowed: true, is_missing: false,
      is_missing_alert_sent: false, reported_reason: null}
  meeting_request_count: 1
