user: teacher
function: get_json
arguments: {path: /grade-entries}
response:
  results:
  - id: de13c92a-5321-43b8-8aac-41e191437318
    student_id: 6c089779-45e8-4302-a74e-fd28211bb107
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    date: '2026-05-26'
    revision: 7282b12a-c3d6-496f-83c6-7e3ec1e1ca45
    publish_id: 4478e16c-4a65-46bc-9e26-f86a63e876cc
    updated_by_name: Daniel Oh
    updated_at: '2026-05-26T20:00:12+09:00'
    minutes: 90
    xp: 90
    is_xp_typed: false
    unit_id: b87f102e-527f-43d7-95c8-58c6227a2141
    units: []
    feedback: {id: 8f553774-3b59-4cf5-9e0b-4fd8965b0fe5, student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
      class_date: '2026-05-26', comment: Worked with focus., attitude: 4, strengths: '', improvements: ''}
    homework: Add a sound.
    done_homework_ids: [73f7c6ba-580b-4830-baca-be1028616ebf]
    shared_fields: [attitude, comment, homework, minutes]
    student_name: Hana Seo
    class_name: Lab
    graded_units: []
    is_feedback_read: false
    is_feedback_thanked: false
  - id: d5677857-2277-4bdd-b929-7d9bf4aa1e3c
    student_id: 6c089779-45e8-4302-a74e-fd28211bb107
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    date: '2026-05-21'
    revision: fbd5a09b-8057-4282-8547-773dab4edc62
    publish_id: c519d0b9-fc2d-477f-9f74-c211563aab24
    updated_by_name: Daniel Oh
    updated_at: '2026-05-26T20:00:09+09:00'
    minutes: 90
    xp: 90
    is_xp_typed: false
    unit_id: b87f102e-527f-43d7-95c8-58c6227a2141
    units: []
    feedback: {id: a0749f9d-40f8-4cfe-8d41-e672c0d97118, student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
      class_date: '2026-05-21', comment: Worked with focus., attitude: 4, strengths: '', improvements: ''}
    homework: Animate the cat.
    done_homework_ids: []
    shared_fields: [attitude, comment, homework, minutes]
    student_name: Hana Seo
    class_name: Lab
    graded_units: []
    is_feedback_read: false
    is_feedback_thanked: false
  - id: 876a6dfb-5996-4243-ab38-7f7f78d11947
    student_id: 6acce96b-c107-4ebc-9d45-70415c76d6da
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    date: '2026-05-20'
    revision: 27d566d2-7877-45cd-ab1e-f97aeb1c4e3c
    publish_id: 2f0a6659-472b-4b2e-ab53-96a13c3cbbb2
    updated_by_name: Daniel Oh
    updated_at: '2026-05-26T20:00:07+09:00'
    minutes: 90
    xp: 90
    is_xp_typed: false
    unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
    units: []
    feedback: {id: 0e7c4e54-18fd-4fff-93ec-512750fc77ba, student_id: 6acce96b-c107-4ebc-9d45-70415c76d6da,
      class_date: '2026-05-20', comment: Worked with focus., attitude: 4, strengths: '', improvements: ''}
    homework: Draw a star.
    done_homework_ids: []
    shared_fields: [attitude, comment, homework, minutes]
    student_name: Yuna Seo
    class_name: Lab
    graded_units: []
    is_feedback_read: false
    is_feedback_thanked: false
  - id: 9709a94b-aea6-473b-9518-882c586f092a
    student_id: f23dd465-918a-47ee-9793-3637f5607e32
    class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
    date: '2026-05-16'
    revision: b10baa80-02b1-439b-89be-ae08921da67c
    publish_id: f9afae8b-e076-4d09-9ede-ac06b69fb821
    updated_by_name: null
    updated_at: '2026-05-16T20:00:09+09:00'
    minutes: 45
    xp: 45
    is_xp_typed: false
    unit_id: 2becf2c1-932d-40f9-ae02-70f11fb047ae
    units:
    - unit_id: 2becf2c1-932d-40f9-ae02-70f11fb047ae
      status: in_progress
      is_status_class_wide: true
      score: null
      problems: []
    feedback: {id: 65e76355-b02a-4d2a-9052-58266e11614e, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
      class_date: '2026-05-16', comment: Started loops., attitude: null, strengths: '', improvements: ''}
    homework: null
    done_homework_ids: []
    shared_fields: []
    student_name: 박민아
    class_name: Python A
    graded_units:
    - {id: 2becf2c1-932d-40f9-ae02-70f11fb047ae, number: 2, title: Loops}
    is_feedback_read: false
    is_feedback_thanked: false
  - id: 3ec20d30-fd1e-4a0f-8de2-5e7842084a20
    student_id: f23dd465-918a-47ee-9793-3637f5607e32
    class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
    date: '2026-05-04'
    revision: bea51f07-6e33-40dc-af1a-fdc4b0ee3803
    publish_id: fd1b2cce-b7c8-4b7b-a6f3-44e14acb0e65
    updated_by_name: Daniel Oh
    updated_at: '2026-05-16T20:00:05+09:00'
    minutes: 90
    xp: 120
    is_xp_typed: true
    unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
    units:
    - unit_id: 2d3edb29-1e04-42a7-8262-3a6087db6c1f
      status: in_progress
      is_status_class_wide: false
      score: 55
      problems: []
    - unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
      status: completed
      is_status_class_wide: false
      score: 92
      problems:
      - {title: Swap, attempts: 3, correct: 1}
      - {title: Sum, attempts: 2, correct: 0}
    feedback: {id: 30be4895-946d-45b9-b929-cac7b45ed87e, student_id: f23dd465-918a-47ee-9793-3637f5607e32,
      class_date: '2026-05-04', comment: Found the bug alone., attitude: 5, strengths: Debugging, improvements: Naming}
    homework: Finish the maze.
    done_homework_ids: []
    shared_fields: []
    student_name: 박민아
    class_name: Python A
    graded_units:
    - {id: 2d3edb29-1e04-42a7-8262-3a6087db6c1f, number: null, title: Turtle}
    - {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables}
    is_feedback_read: true
    is_feedback_thanked: true
  next_cursor: null
