user: mother
function: get_json
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/absence-reports}
response:
  reports:
  - state: waiting
    day: {lesson_id: 11874544-017b-4423-8e4c-0185e2377de2, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
      class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
      phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
      is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
    id: 76b74219-f535-43be-9b37-a3b2a481de04
    reason: Family trip
  reportable_days:
  - {lesson_id: 16c0402e-14b1-4d31-9eb5-b045c2306bbb, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-06-06', starts_at: '2026-06-06T13:00:00+09:00', ends_at: '2026-06-06T16:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 17296137-13f4-4526-824f-f0eb65a946a0, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-06-08', starts_at: '2026-06-08T16:00:00+09:00', ends_at: '2026-06-08T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 7138cccc-6a20-4f34-957c-08c716eae0f0, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-06-29', starts_at: '2026-06-29T16:00:00+09:00', ends_at: '2026-06-29T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 14e2fa2c-3a4e-4281-b6a4-e9f0f2ad21c8, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-07-06', starts_at: '2026-07-06T16:00:00+09:00', ends_at: '2026-07-06T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: d5d64db4-e893-45b6-94e5-0246fd9e3abc, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-07-13', starts_at: '2026-07-13T16:00:00+09:00', ends_at: '2026-07-13T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 9b5050fa-6a68-4255-8fc6-10d1e63eeea6, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-07-20', starts_at: '2026-07-20T16:00:00+09:00', ends_at: '2026-07-20T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: f68673eb-87cb-422f-a99c-735ac1ba231d, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-07-27', starts_at: '2026-07-27T16:00:00+09:00', ends_at: '2026-07-27T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 2bf89522-eb73-4daf-b0c3-303a498e1256, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-08-03', starts_at: '2026-08-03T16:00:00+09:00', ends_at: '2026-08-03T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 989ce40d-1463-4111-a41e-d027127b55ff, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-08-10', starts_at: '2026-08-10T16:00:00+09:00', ends_at: '2026-08-10T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 364cd85f-df3c-47ce-b955-4a910694cc37, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-08-17', starts_at: '2026-08-17T16:00:00+09:00', ends_at: '2026-08-17T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 9b7aad23-c6f3-4e84-ae5e-c6bf8f801127, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-08-24', starts_at: '2026-08-24T16:00:00+09:00', ends_at: '2026-08-24T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
  - {lesson_id: 4c514e3b-00cc-4b9b-abfe-02d838340de4, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
    class_name: Python A, date: '2026-08-31', starts_at: '2026-08-31T16:00:00+09:00', ends_at: '2026-08-31T18:00:00+09:00',
    phase: upcoming, is_cancelled: false, status: null, arrived_at: null, left_at: null, is_kiosk_arrival: false,
    is_kiosk_departure: false, note: null, booking: null, move: null, is_movable: true}
