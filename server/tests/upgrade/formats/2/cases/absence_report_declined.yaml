user: twins_parent
function: get_json
arguments: {path: /students/6acce96b-c107-4ebc-9d45-70415c76d6da/absence-reports}
response:
  reports:
  - state: declined
    day: {lesson_id: 2d5261d9-96c7-4364-abdb-4ae4d37bb9ba, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
      class_name: Lab, date: '2026-05-26', starts_at: '2026-05-26T16:00:00+09:00', ends_at: '2026-05-26T17:30:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '', booking: null,
      move: null, is_movable: false}
    id: 57ba0717-9034-4018-9739-ba84c5c51fbd
    reason: We forgot
  reportable_days:
  - {lesson_id: a0d9d35f-ed96-4c13-b03e-e0c0fc0c8c48, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
    class_name: Lab, date: '2026-06-02', starts_at: '2026-06-02T16:00:00+09:00', ends_at: '2026-06-02T17:30:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - lesson_id: 8a89f866-63ea-4861-a1d7-b28bf538e2ae
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    date: '2026-06-04'
    starts_at: '2026-06-04T16:00:00+09:00'
    ends_at: '2026-06-04T17:30:00+09:00'
    phase: upcoming
    is_cancelled: false
    status: null
    arrived_at: null
    left_at: null
    note: null
    booking: {id: 33049b79-febb-469f-a903-5b404ef8976c, kind: extra, starts_at: '2026-06-04T16:00:00+09:00',
      original_date: null}
    move: null
    is_movable: true
  - {lesson_id: eb1354ad-e4dc-4f10-9b30-1e876716724a, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
    class_name: Lab, date: '2026-06-09', starts_at: '2026-06-09T17:00:00+09:00', ends_at: '2026-06-09T18:30:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 34f3638f-3696-4948-bb93-e0029fda254c, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
    class_name: Lab, date: '2026-06-25', starts_at: '2026-06-25T17:00:00+09:00', ends_at: '2026-06-25T18:30:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
  - {lesson_id: 8fd13e25-6a34-4314-89cb-65c99e048765, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
    class_name: Lab, date: '2026-07-02', starts_at: '2026-07-02T17:00:00+09:00', ends_at: '2026-07-02T18:30:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, note: null, booking: null,
    move: null, is_movable: true}
