user: teacher
function: get_json
arguments: {path: /grade-entries}
response:
  results:
  - id: 22f38c3c-1bed-4ea7-9909-55bb47996a8e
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
    student_name: Hana Seo
    class_name: Lab
    graded_units: []
    is_feedback_read: false
    is_feedback_thanked: false
  - id: 25b59cce-0e10-4180-993c-ef62c7778658
    student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    date: '2026-05-21'
    revision: 107a8340-4475-4d4d-9419-53de043b981a
    publish_id: bc660eb4-1928-47cb-a745-847352a9542a
    updated_by_name: Daniel Oh
    updated_at: '2026-05-26T20:00:09+09:00'
    minutes: 90
    xp: 90
    is_xp_typed: false
    unit_id: 3d5e9e7a-1e73-443e-9f63-fd91782a478f
    units: []
    feedback: {id: 3c62c526-0a3b-4bd0-9d43-2b4d1362e810, student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
      class_date: '2026-05-21', comment: Worked with focus., attitude: 4, strengths: '', improvements: ''}
    homework: Animate the cat.
    done_homework_ids: []
    shared_fields: [attitude, comment, homework, minutes]
    student_name: Hana Seo
    class_name: Lab
    graded_units: []
    is_feedback_read: false
    is_feedback_thanked: false
  - id: 3a59608b-c268-490e-995a-95a4ba477534
    student_id: 1443331b-2ae3-4bef-865f-db0c7be1f49c
    class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
    date: '2026-05-20'
    revision: d50fe67b-c14d-4f0a-be35-bc25ae7edd89
    publish_id: 62dabfd4-b7fe-4e14-ba29-e8f0f19a161d
    updated_by_name: Daniel Oh
    updated_at: '2026-05-26T20:00:07+09:00'
    minutes: 90
    xp: 90
    is_xp_typed: false
    unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
    units: []
    feedback: {id: 3d59ef92-5c1d-4736-9ed1-5ee4ce63811b, student_id: 1443331b-2ae3-4bef-865f-db0c7be1f49c,
      class_date: '2026-05-20', comment: Worked with focus., attitude: 4, strengths: '', improvements: ''}
    homework: Draw a star.
    done_homework_ids: []
    shared_fields: [attitude, comment, homework, minutes]
    student_name: Yuna Seo
    class_name: Lab
    graded_units: []
    is_feedback_read: false
    is_feedback_thanked: false
  - id: caee9b9f-8ad0-4d13-b3f6-65d178771d6e
    student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1
    class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
    date: '2026-05-16'
    revision: 373f7ba6-ad25-46b8-bb64-571bcb1923e5
    publish_id: 0d1f273f-3f09-42b7-a7f3-af118ecad2dd
    updated_by_name: null
    updated_at: '2026-05-16T20:00:09+09:00'
    minutes: 45
    xp: 45
    is_xp_typed: false
    unit_id: 58c4c602-b461-48d3-99a1-8448f7db7283
    units:
    - unit_id: 58c4c602-b461-48d3-99a1-8448f7db7283
      status: in_progress
      is_status_class_wide: true
      score: null
      problems: []
    feedback: {id: 6b808946-aa71-4fd8-be06-34d164dfa2e0, student_id: d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1,
      class_date: '2026-05-16', comment: Started loops., attitude: null, strengths: '', improvements: ''}
    homework: null
    done_homework_ids: []
    shared_fields: []
    student_name: 박민아
    class_name: Python A
    graded_units:
    - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
    is_feedback_read: false
    is_feedback_thanked: false
  - id: 0cbb49ed-2821-42bb-88ea-36bc6a511d7b
    student_id: 18079ffe-45cd-4da5-a492-dbd645fa2f80
    class_id: f09f876d-a1be-49d3-99f9-43fa082ec618
    date: '2026-05-11'
    revision: bef305b5-8aac-45dc-a653-4af54f35e825
    publish_id: d6cf7d0c-52f8-4fb3-9a26-66ed6a4d3456
    updated_by_name: Daniel Oh
    updated_at: '2026-05-16T20:00:12+09:00'
    minutes: null
    xp: 150
    is_xp_typed: false
    unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
    units:
    - unit_id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418
      status: completed
      is_status_class_wide: false
      score: null
      problems: []
    - unit_id: 58c4c602-b461-48d3-99a1-8448f7db7283
      status: completed
      is_status_class_wide: false
      score: null
      problems: []
    - unit_id: aeaeb302-79e1-43d1-8058-65d560caaf1b
      status: completed
      is_status_class_wide: false
      score: null
      problems: []
    feedback: null
    homework: null
    done_homework_ids: []
    shared_fields: []
    student_name: Jun Kim
    class_name: Python A
    graded_units:
    - {id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418, number: null, title: Turtle}
    - {id: 58c4c602-b461-48d3-99a1-8448f7db7283, number: 2, title: Loops}
    - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    is_feedback_read: false
    is_feedback_thanked: false
  - id: f0584c32-af0c-4877-a812-cc13f3fb826d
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
      class_date: '2026-05-04', comment: Found the bug alone., attitude: 5, strengths: Debugging, improvements: Naming}
    homework: Finish the maze.
    done_homework_ids: []
    shared_fields: []
    student_name: 박민아
    class_name: Python A
    graded_units:
    - {id: 19e38227-bdc6-4d0e-ba80-7c3f88cf4418, number: null, title: Turtle}
    - {id: aeaeb302-79e1-43d1-8058-65d560caaf1b, number: 1, title: Variables}
    is_feedback_read: true
    is_feedback_thanked: true
  next_cursor: null
