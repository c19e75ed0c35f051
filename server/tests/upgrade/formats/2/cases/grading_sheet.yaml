user: teacher
function: get_json
arguments: {path: '/grading?class_id=ff1ab536-f2c4-4c13-941a-e28564a785df&date=2026-05-04'}
response:
  classes:
  - {id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0, name: Lab, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T11:00:00+09:00'}
  - {id: ff1ab536-f2c4-4c13-941a-e28564a785df, name: Python A, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T16:00:00+09:00'}
  sheet:
    class_id: ff1ab536-f2c4-4c13-941a-e28564a785df
    class_name: Python A
    date: '2026-05-04'
    lesson_minutes: 120
    units:
    - {id: 3218786a-0d1d-4407-9acb-443a600d8f21, number: 1, title: Variables, course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2,
      course_title: Python}
    - {id: 2becf2c1-932d-40f9-ae02-70f11fb047ae, number: 2, title: Loops, course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2,
      course_title: Python}
    - {id: 2d3edb29-1e04-42a7-8262-3a6087db6c1f, number: null, title: Turtle, course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2,
      course_title: Python}
    suggested_unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
    shared:
      publish_id: e2c44082-1fe1-48df-bc9e-dfe0dd1a19a2
      unit_id: null
      status: null
      minutes: 90
      comment: ''
      attitude: null
      homework: ''
      problems:
      - {unit_id: 2becf2c1-932d-40f9-ae02-70f11fb047ae, title: Sum}
    students:
    - id: a9ecb03f-fb5c-49f7-907c-09942cd32869
      name: Jun Kim
      course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
      is_on_roster: true
      attendance_status: absent
      is_recording_allowed: true
      is_included: false
      prior_statuses: {}
      current_unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
      last_comment: null
      previous_homework: []
      entry: null
      is_left_out: true
      revision: 5d361ebe-2b8e-4df8-8ad8-fa696bd176fb
    - id: 2a8bdbb7-639a-414c-9874-6a9c7e80b54b
      name: Sora Lim
      course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
      is_on_roster: true
      attendance_status: late
      is_recording_allowed: true
      is_included: true
      prior_statuses: {}
      current_unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
      last_comment: null
      previous_homework: []
      entry: null
      is_left_out: false
      revision: null
    - id: f23dd465-918a-47ee-9793-3637f5607e32
      name: 박민아
      course_id: 0e8d6351-163a-4353-a21c-d3bbae2044b2
      is_on_roster: true
      attendance_status: present
      is_recording_allowed: true
      is_included: true
      prior_statuses: {}
      current_unit_id: 3218786a-0d1d-4407-9acb-443a600d8f21
      last_comment: null
      previous_homework: []
      entry:
        id: 3ec20d30-fd1e-4a0f-8de2-5e7842084a20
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
          class_date: '2026-05-04', comment: Found the bug alone., attitude: 5, strengths: Debugging,
          improvements: Naming}
        homework: Finish the maze.
        done_homework_ids: []
        shared_fields: []
      is_left_out: false
      revision: bea51f07-6e33-40dc-af1a-fdc4b0ee3803
    recent_phrases:
      comment: [Worked with focus, Found the bug alone]
      strengths: [Debugging]
      improvements: [Naming]
