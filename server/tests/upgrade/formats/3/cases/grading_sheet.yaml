user: teacher
function: get_json
arguments: {path: '/grading?class_id=f09f876d-a1be-49d3-99f9-43fa082ec618&date=2026-05-04'}
response:
  classes:
  - {id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970, name: Lab, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T11:00:00+09:00'}
  - {id: f09f876d-a1be-49d3-99f9-43fa082ec618, name: Python A, teacher_name: Daniel Oh, lesson_starts_at: '2026-06-01T16:00:00+09:00'}
  sheet:
    class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
    class_name: Python A
    date: '2026-05-04'
    lesson_minutes: 120
    units:
    - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables, course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94,
      course_title: Python}
    - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops, course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94,
      course_title: Python}
    - {id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418, number: null, title: Turtle, course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94,
      course_title: Python}
    suggested_unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
    shared:
      publish_id: b4c0e214-0045-4168-ad2a-87daa8a97994
      unit_id: null
      status: null
      minutes: 90
      comment: ''
      attitude: null
      homework: ''
      problems:
      - {unit_id: 58c4c602-b461-48d3-99a1-8448f7db7283, title: Sum}
    students:
    - id: 18079ffe-45cd-4da5-a492-dbd645fa2f80
      name: Jun Kim
      course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
      is_on_roster: true
      attendance_status: absent
      is_recording_allowed: true
      is_included: false
      prior_statuses: {}
      current_unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
      last_comment: null
      previous_homework: []
      entry: null
      is_left_out: true
      revision: 726fdfdb-6ef0-4b3a-bc62-489aff44b4f0
    - id: fd13d166-cdd5-408c-b3df-648843c4d8b1
      name: Sora Lim
      course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
      is_on_roster: true
      attendance_status: late
      is_recording_allowed: true
      is_included: true
      prior_statuses: {}
      current_unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
      last_comment: null
      previous_homework: []
      entry: null
      is_left_out: false
      revision: null
    - id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
      name: 박민아
      course_id: d2fd746a-83c9-4603-b447-bcd70f5b1d94
      is_on_roster: true
      attendance_status: present
      is_recording_allowed: true
      is_included: true
      prior_statuses: {}
      current_unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
      last_comment: null
      previous_homework: []
      entry:
        id: f0584c32-af0c-4877-a812-cc13f3fb826d
        student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
        class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
        date: '2026-05-04'
        revision: 554dd88a-26a1-4ee5-9b05-4ee7350b0e1d
        publish_id: cfb1b17e-d454-4c42-ab6b-6cd9a1bb79f6
        updated_by_name: Daniel Oh
        updated_at: '2026-05-16T20:00:05+09:00'
        minutes: 90
        xp: 120
        is_xp_typed: true
        unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
        units:
        - unit_id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418
          status: in_progress
          is_status_class_wide: false
          score: 55
          problems: []
        - unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
          status: completed
          is_status_class_wide: false
          score: 92
          problems:
          - {title: Swap, attempts: 3, correct: 1}
          - {title: Sum, attempts: 2, correct: 0}
        feedback: {id: 2d71adc0-017f-472f-a495-061ab2620f27, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
          class_date: '2026-05-04', comment: Found the bug alone., attitude: 5, strengths: Debugging,
          improvements: Naming}
        homework: Finish the maze.
        done_homework_ids: []
        shared_fields: []
      is_left_out: false
      revision: 554dd88a-26a1-4ee5-9b05-4ee7350b0e1d
    recent_phrases:
      comment: [Worked with focus, Found the bug alone]
      strengths: [Debugging]
      improvements: [Naming]
