user: teacher
function: get_json
arguments: {path: /today}
response:
  date: '2026-06-01'
  counts: {arrived: 2, here: 2, late: 2, missing: 0}
  lessons:
  - id: f5f0a7c4-2dc9-4c76-959b-5bcb2859e397
    class_name: Python A
    starts_at: '2026-06-01T16:00:00+09:00'
    ends_at: '2026-06-01T18:00:00+09:00'
    phase: running
    is_cancelled: false
    is_own: true
    requires_lesson_choice: false
    is_past_grace: true
    is_past_midpoint: false
    counts: {arrived: 2, here: 2, late: 2, missing: 0}
    students:
    - {id: 18079ffe-45cd-4da5-a492-dbd645fa2f80, name: Jun Kim, status: late, arrived_at: '2026-06-01T16:20:05+09:00',
      left_at: null, is_kiosk_arrival: true, is_kiosk_departure: false, is_covered: false, is_staying: false,
      is_makeup: false, booking: null, is_consent_missing: false, is_recording_allowed: true, is_missing: false,
      is_missing_alert_sent: false, is_missing_alert_undelivered: false, reported_reason: null, care_note: '',
      contacts: null}
    - {id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1, name: 박민아, status: late, arrived_at: '2026-06-01T16:20:14+09:00',
      left_at: null, is_kiosk_arrival: false, is_kiosk_departure: false, is_covered: false, is_staying: false,
      is_makeup: false, booking: null, is_consent_missing: false, is_recording_allowed: true, is_missing: false,
      is_missing_alert_sent: false, is_missing_alert_undelivered: false, reported_reason: null, care_note: Peanut
        allergy., contacts: null}
  - id: bfd95c4b-7902-4c50-8d68-23567e59ee3f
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
    - {id: 7e7050ba-8e6c-4591-911a-3d9f18936786, name: Hana Seo, status: null, arrived_at: null, left_at: null,
      is_kiosk_arrival: false, is_kiosk_departure: false, is_covered: false, is_staying: false, is_makeup: false,
      booking: null, is_consent_missing: false, is_recording_allowed: true, is_missing: false, is_missing_alert_sent: false,
      is_missing_alert_undelivered: false, reported_reason: null, care_note: '', contacts: null}
    - {id: 1443331b-2ae3-4bef-865f-db0c7be1f49c, name: Yuna Seo, status: null, arrived_at: null, left_at: null,
      is_kiosk_arrival: false, is_kiosk_departure: false, is_covered: false, is_staying: false, is_makeup: false,
      booking: null, is_consent_missing: false, is_recording_allowed: true, is_missing: false, is_missing_alert_sent: false,
      is_missing_alert_undelivered: false, reported_reason: null, care_note: '', contacts: null}
  meeting_request_count: 1
  absence_report_count: 2
  unanswered_conversation_count: 0
