user: admin
function: get_json
arguments: {path: /parent-requests}
response:
  waiting_count: 3
  absence_reports:
  - id: 76b74219-f535-43be-9b37-a3b2a481de04
    student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    student_name: 박민아
    parent_name: Grace Park
    reason: Family trip
    created_at: '2026-06-01T16:20:20+09:00'
    is_waiting: true
    lessons:
    - state: waiting
      day: {lesson_id: 11874544-017b-4423-8e4c-0185e2377de2, class_id: f09f876d-a1be-49d3-99f9-43fa082ec618,
        class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
        phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
        is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  - id: b2ed1e61-41ef-4f4b-823e-f3a91a59d1cc
    student_id: 1443331b-2ae3-4bef-865f-db0c7be1f49c
    student_name: Yuna Seo
    parent_name: Tess Seo
    reason: We forgot
    created_at: '2026-05-26T20:00:04+09:00'
    is_waiting: false
    lessons:
    - state: declined
      day: {lesson_id: 4b660e0c-606e-4e12-a199-1c27cf0d45de, class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970,
        class_name: Lab, date: '2026-05-26', starts_at: '2026-05-26T16:00:00+09:00', ends_at: '2026-05-26T17:30:00+09:00',
        phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
        is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  - id: 72454161-f171-4a36-9bd2-7152a17fb976
    student_id: 1443331b-2ae3-4bef-865f-db0c7be1f49c
    student_name: Yuna Seo
    parent_name: Tess Seo
    reason: Piano recital
    created_at: '2026-05-17T09:00:19+09:00'
    is_waiting: false
    lessons:
    - state: moved
      day:
        lesson_id: 2f665a71-fd15-42dc-a954-9c3da2a9dff2
        class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
        class_name: Lab
        date: '2026-05-19'
        starts_at: '2026-05-19T16:00:00+09:00'
        ends_at: '2026-05-19T17:30:00+09:00'
        phase: ended
        is_cancelled: false
        status: null
        arrived_at: null
        left_at: null
        is_kiosk_arrival: false
        is_kiosk_departure: false
        note: null
        booking: null
        move: {id: b23c4c68-2ab8-421b-a9ce-06f27fad475d, kind: moved, starts_at: '2026-05-20T16:00:00+09:00',
          original_date: '2026-05-19'}
        is_movable: false
  - id: 3669e7d0-41e2-400b-8c39-df120f5c383c
    student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    student_name: 박민아
    parent_name: Grace Park
    reason: Dentist
    created_at: '2026-05-11T16:12:05+09:00'
    is_waiting: true
    lessons:
    - state: waiting
      day: {lesson_id: b2710f80-0916-4181-98cf-39f66b124c94, class_id: c14c45a2-0a1a-4867-abce-fe0e46117460,
        class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
        phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, is_kiosk_arrival: false,
        is_kiosk_departure: false, note: '', booking: null, move: null, is_movable: false}
  meeting_requests:
  - {id: 871fff54-5b88-4e01-a83c-d82c948f994d, teacher_id: dd51c24c-8621-4e5a-be39-56c29b908498, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:40:00+09:00', ends_at: '2026-06-04T19:00:00+09:00', duration_min: 20,
    status: requested, has_started: false, parent_can_cancel: true, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
    student_name: 박민아, parent_name: Sam Park, note: About homework, is_declined: false}
  results:
  - student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    student_name: 박민아
    parent_id: ac7f125f-d957-443d-915a-91e34673e91d
    parent_name: Sam Park
    last_number: 1
    is_unanswered: false
    unread_count: 0
    id: 491a7bfe-d280-4260-aee9-d40603b604c7
    is_dismissed: true
    last_message: {sender_id: ac7f125f-d957-443d-915a-91e34673e91d, sender_name: Sam Park, text: Thank
        you!, created_at: '2026-06-01T10:00:52+09:00'}
  - student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    student_name: 박민아
    parent_id: 889e29f8-8267-49e0-b8e5-baeb0878263e
    parent_name: Grace Park
    last_number: 3
    is_unanswered: false
    unread_count: 0
    id: 3abb631b-cd4c-4d56-a726-fbf9ee866858
    is_dismissed: false
    last_message: {sender_id: dd51c24c-8621-4e5a-be39-56c29b908498, sender_name: Daniel Oh, text: Draw
        shapes., created_at: '2026-06-01T10:00:51+09:00'}
  next_cursor: null
