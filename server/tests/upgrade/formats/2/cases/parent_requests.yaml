user: admin
function: get_json
arguments: {path: /parent-requests}
response:
  waiting_count: 3
  absence_reports:
  - id: fadaecfb-a025-488b-919e-c4f6b51265d6
    student_id: f23dd465-918a-47ee-9793-3637f5607e32
    student_name: 박민아
    parent_name: Grace Park
    reason: Family trip
    created_at: '2026-06-01T16:20:11+09:00'
    is_waiting: true
    lessons:
    - state: waiting
      day: {lesson_id: 25600a93-eb63-4b8f-8da1-779b328c681b, class_id: ff1ab536-f2c4-4c13-941a-e28564a785df,
        class_name: Python A, date: '2026-05-25', starts_at: '2026-05-25T16:00:00+09:00', ends_at: '2026-05-25T18:00:00+09:00',
        phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '',
        booking: null, move: null, is_movable: false}
  - id: 57ba0717-9034-4018-9739-ba84c5c51fbd
    student_id: 6acce96b-c107-4ebc-9d45-70415c76d6da
    student_name: Yuna Seo
    parent_name: Tess Seo
    reason: We forgot
    created_at: '2026-05-26T20:00:04+09:00'
    is_waiting: false
    lessons:
    - state: declined
      day: {lesson_id: 2d5261d9-96c7-4364-abdb-4ae4d37bb9ba, class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0,
        class_name: Lab, date: '2026-05-26', starts_at: '2026-05-26T16:00:00+09:00', ends_at: '2026-05-26T17:30:00+09:00',
        phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '',
        booking: null, move: null, is_movable: false}
  - id: 23cda496-0753-475c-aca9-b893e03c3891
    student_id: 6acce96b-c107-4ebc-9d45-70415c76d6da
    student_name: Yuna Seo
    parent_name: Tess Seo
    reason: Piano recital
    created_at: '2026-05-17T09:00:19+09:00'
    is_waiting: false
    lessons:
    - state: moved
      day:
        lesson_id: 71c2df66-b4c3-40ae-bd53-8a7c5b41b6fe
        class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
        class_name: Lab
        date: '2026-05-19'
        starts_at: '2026-05-19T16:00:00+09:00'
        ends_at: '2026-05-19T17:30:00+09:00'
        phase: ended
        is_cancelled: false
        status: null
        arrived_at: null
        left_at: null
        note: null
        booking: null
        move: {id: bfd5fc9e-9717-4b52-aa52-a1bcf38605a9, kind: moved, starts_at: '2026-05-20T16:00:00+09:00',
          original_date: '2026-05-19'}
        is_movable: false
  - id: 529ebacb-225a-4b91-a0c7-36410ddbf9e6
    student_id: f23dd465-918a-47ee-9793-3637f5607e32
    student_name: 박민아
    parent_name: Grace Park
    reason: Dentist
    created_at: '2026-05-11T16:12:05+09:00'
    is_waiting: true
    lessons:
    - state: waiting
      day: {lesson_id: a0879499-2e93-4b31-8a48-b4c0ebc90814, class_id: 8d313b20-b569-4c54-b017-25ef39a616f4,
        class_name: Web B, date: '2026-05-08', starts_at: '2026-05-08T16:00:00+09:00', ends_at: '2026-05-08T18:00:00+09:00',
        phase: ended, is_cancelled: false, status: absent, arrived_at: null, left_at: null, note: '',
        booking: null, move: null, is_movable: false}
  meeting_requests:
  - {id: 094e2973-4267-4bcb-9660-10c045113d1e, teacher_id: 28cc043a-b0df-4a91-ab3a-1fa85109eadb, teacher_name: Daniel
      Oh, starts_at: '2026-06-04T18:40:00+09:00', ends_at: '2026-06-04T19:00:00+09:00', duration_min: 20,
    status: requested, has_started: false, parent_can_cancel: true, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
    student_name: 박민아, parent_name: Sam Park, note: About homework, is_declined: false}
