user: teacher
function: get_json
arguments: {path: '/grading?class_id=2fcf12b9-87e2-4689-a80b-5632baa4acd0&date=2026-05-26'}
response:
  classes:
  - {id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0, name: Lab, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T11:00:00+09:00'}
  - {id: ff1ab536-f2c4-4c13-941a-e28564a785df, name: Python A, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T16:00:00+09:00'}
  sheet:
    class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
    class_name: Lab
    date: '2026-05-26'
    lesson_minutes: 90
    units:
    - {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables, course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2,
      course_title: Python}
    - {id: 2becf2c1-932d-40f9-ae02-70f11fb047ae, number: 2, title: Loops, course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2,
      course_title: Python}
    - {id: b87f102e-527f-43d7-95c8-58c6227a2141, number: 1, title: Sprites, course_id: bada6479-b241-46b4-b017-5dc41d2cf82b,
      course_title: Scratch}
    suggested_unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
    shared:
      publish_id: 4478e16c-4a65-46bc-9e26-f86a63e876cc
      unit_id: b87f102e-527f-43d7-95c8-58c6227a2141
      status: null
      minutes: 90
      comment: Worked with focus.
      attitude: 4
      homework: Add a sound.
      problems: []
    students:
    - id: 6c089779-45e8-4302-a74e-fd28211bb107
      name: Hana Seo
      course_id: bada6479-b241-46b4-b017-5dc41d2cf82b
      is_on_roster: true
      attendance_status: present
      is_recording_allowed: true
      is_included: true
      prior_statuses: {b87f102e-527f-43d7-95c8-58c6227a2141: in_progress}
      current_unit_id: b87f102e-527f-43d7-95c8-58c6227a2141
      last_comment: Worked with focus.
      previous_homework:
      - {id: 73f7c6ba-580b-4830-baca-be1028616ebf, text: Animate the cat.}
      entry:
        id: de13c92a-5321-43b8-8aac-41e191437318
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
      is_left_out: false
      revision: 7282b12a-c3d6-496f-83c6-7e3ec1e1ca45
    - id: 6acce96b-c107-4ebc-9d45-70415c76d6da
      name: Yuna Seo
      course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
      is_on_roster: true
      attendance_status: absent
      is_recording_allowed: true
      is_included: false
      prior_statuses: {3218786a-0d1d-4407-9acb-443a600d8f21: in_progress}
      current_unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
      last_comment: Worked with focus.
      previous_homework:
      - {id: ca72e82e-289e-4d82-a0a9-a98488e1e291, text: Draw a star.}
      entry: null
      is_left_out: false
      revision: null
    recent_phrases:
      comment: [Worked with focus, Found the bug alone]
      strengths: [Debugging]
      improvements: [Naming]
