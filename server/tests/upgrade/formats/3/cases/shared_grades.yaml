user: teacher
function: get_json
arguments: {path: '/grading?class_id=4aacbbea-e64e-4a63-a1da-c79b13c9d970&date=2026-05-26'}
response:
  classes:
  - {id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, name: Lab, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T11:00:00+09:00'}
  - {id: f09f876d-a1be-49d3-99f9-43fa082ec618, name: Python A, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T16:00:00+09:00'}
  sheet:
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    class_name: Lab
    date: '2026-05-26'
    lesson_minutes: 90
    units:
    - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables, course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94,
      course_title: Python}
    - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops, course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94,
      course_title: Python}
    - {id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f, number: 1, title: Sprites, course_id: a9fdfb6f-aaf3-452e-84eb-2e99907cfa77,
      course_title: Scratch}
    suggested_unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
    shared:
      publish_id: 1f193faa-bd22-4f3d-969f-83d761f8fbf3
      unit_id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f
      status: null
      minutes: 90
      comment: Worked with focus.
      attitude: 4
      homework: Add a sound.
      problems: []
    students:
    - id: 7e7050ba-8e6c-4591-911a-3d9f18936786
      name: Hana Seo
      course_id: a9fdfb6f-aaf3-452e-84eb-2e99907cfa77
      is_on_roster: true
      attendance_status: present
      is_recording_allowed: true
      is_included: true
      prior_statuses: {3d5e9e7a-1e73-443e-9f63-fd91782a478f: in_progress}
      current_unit_id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f
      last_comment: Worked with focus.
      previous_homework:
      - {id: df57fd3e-a23c-43a2-9caa-4e365d1c92ad, text: Animate the cat.}
      entry:
        id: 22f38c3c-1bed-4ea7-9909-55bb47996a8e
        student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786
        class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
        date: '2026-05-26'
        revision: 0479fa2b-1255-4a46-aad7-9dcbdf3b6460
        publish_id: 1f193faa-bd22-4f3d-969f-83d761f8fbf3
        updated_by_name: Daniel Oh
        updated_at: '2026-05-26T20:00:12+09:00'
        minutes: 90
        xp: 90
        is_xp_typed: false
        unit_id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f
        units: []
        feedback: {id: 3a19d68d-f6d7-4fc5-96d2-7e97e83c168c, student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
          class_date: '2026-05-26', comment: Worked with focus., attitude: 4, strengths: '', improvements: ''}
        homework: Add a sound.
        done_homework_ids: [df57fd3e-a23c-43a2-9caa-4e365d1c92ad]
        shared_fields: [attitude, comment, homework, minutes]
      is_left_out: false
      revision: 0479fa2b-1255-4a46-aad7-9dcbdf3b6460
    - id: 1443331b-2ae3-4bef-865f-db0c7be1f49c
      name: Yuna Seo
      course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
      is_on_roster: true
      attendance_status: absent
      is_recording_allowed: true
      is_included: false
      prior_statuses: {aeaeb302-79e1-43d1-8058-65d560caaf1b: in_progress}
      current_unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
      last_comment: Worked with focus.
      previous_homework:
      - {id: dca93b51-acef-41cf-b370-93eab1cec907, text: Draw a star.}
      entry: null
      is_left_out: false
      revision: null
    recent_phrases:
      comment: [Worked with focus, Found the bug alone]
      strengths: [Debugging]
      improvements: [Naming]
