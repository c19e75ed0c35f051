user: twins_parent
function: get_json
arguments: {path: /inbox}
response:
  next_cursor: null
  results:
  - id: 688f9561-7984-4b00-a1dc-0f8886d10b72
    is_read: false
    notice:
      id: 688f9561-7984-4b00-a1dc-0f8886d10b72
      type: special
      title: Morning lab
      body: Ask us if you have questions.
      class_id: 2fcf12b9-87e2-4689-a80b-5632baa4acd0
      class_name: Lab
      author_name: Helen Cho
      event_date: '2026-06-01'
      end_date: null
      start_time: '11:00'
      end_time: '12:00'
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:42+09:00'
    alert: null
    timetable_message: null
  - id: dc41cfda-e860-4874-aeba-b247235f0472
    is_read: false
    notice:
      id: dc41cfda-e860-4874-aeba-b247235f0472
      type: closure
      title: Holiday
      body: Ask us if you have questions.
      class_id: null
      class_name: null
      author_name: Helen Cho
      event_date: '2026-06-14'
      end_date: '2026-06-22'
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:24+09:00'
    alert: null
    timetable_message: null
  - id: c41cba14-6a82-465d-aa38-670b116a5bb1
    is_read: false
    notice:
      id: c41cba14-6a82-465d-aa38-670b116a5bb1
      type: term
      title: Summer term
      body: Ask us if you have questions.
      class_id: null
      class_name: null
      author_name: Helen Cho
      event_date: '2026-07-06'
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:23+09:00'
    alert: null
    timetable_message: null
  - id: f0459192-251c-4968-b55d-216c3ec176d6
    is_read: false
    notice:
      id: f0459192-251c-4968-b55d-216c3ec176d6
      type: general
      title: Parking
      body: Ask us if you have questions.
      class_id: null
      class_name: null
      author_name: Helen Cho
      event_date: null
      end_date: null
      start_time: null
      end_time: null
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:22+09:00'
    alert: null
    timetable_message: null
  - id: 29d90086-9892-4994-8dad-8617c275e95a
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Yuna Seo, body: 'Cancelled: Lab. Tue 23 June and Tue
        30 June, 17:00 – 18:30.

        Added: Lab. Thu 25 June and Thu 2 July, 17:00 – 18:30.', created_at: '2026-06-01T10:00:17+09:00'}
  - id: a8c6d1b6-0ac3-47b8-b2bf-5e2028a39c8d
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Hana Seo and Yuna Seo, body: 'Hana Seo

        New time: Lab. Every Tuesday and Thursday from Tue 9 June to Thu 2 July, 17:00 – 18:30 instead
        of 16:00 – 17:30.


        Yuna Seo

        New time: Lab. Every Tuesday from Tue 9 June to Tue 30 June, 17:00 – 18:30 instead of 16:00 –
        17:30.', created_at: '2026-06-01T10:00:15+09:00'}
  - id: 9b7f4eb0-3432-49dd-9422-565886a71f47
    is_read: false
    notice: null
    alert: {id: 9b7f4eb0-3432-49dd-9422-565886a71f47, type: absence_report, title: Yuna Seo’s absence
        was not excused, body: 'Lab, Tue 26 May, 16:00', student_id: 6acce96b-c107-4ebc-9d45-70415c76d6da,
      target: '2026-05-26', created_at: '2026-05-26T20:00:05+09:00'}
    timetable_message: null
  - id: de4aea20-5a00-495b-b52f-6fbfba4ad157
    is_read: false
    notice: null
    alert: {id: de4aea20-5a00-495b-b52f-6fbfba4ad157, type: absent, title: Correction for Hana Seo, body: 'Lab,
        Tue 26 May: present, checked in at 16:00. This replaces our earlier alert.', student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
      target: '2026-05-26', created_at: '2026-05-26T20:00:02+09:00'}
    timetable_message: null
  - id: f84800da-1c30-4064-bc45-b042e12d84ba
    is_read: false
    notice: null
    alert: {id: f84800da-1c30-4064-bc45-b042e12d84ba, type: absent, title: Hana Seo was absent, body: 'No
        arrival was recorded for Lab, 16:00 – 17:30.', student_id: 6c089779-45e8-4302-a74e-fd28211bb107,
      target: '2026-05-26', created_at: '2026-05-26T20:00:00+09:00'}
    timetable_message: null
  - id: a0a6f700-300d-43fa-b057-ba36497d07af
    is_read: false
    notice: null
    alert: {id: a0a6f700-300d-43fa-b057-ba36497d07af, type: absent, title: Yuna Seo was absent, body: 'No
        arrival was recorded for Lab, 16:00 – 17:30.', student_id: 6acce96b-c107-4ebc-9d45-70415c76d6da,
      target: '2026-05-26', created_at: '2026-05-26T20:00:00+09:00'}
    timetable_message: null
  - id: 10b93b94-6bf7-401e-98c1-3cef5245b079
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Hana Seo, body: 'Added: Lab. Wed 3 June, 16:00 – 17:30.',
      created_at: '2026-05-17T09:00:33+09:00'}
  - id: 9f5b6a78-481f-48c0-bff3-28e559f18d37
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Yuna Seo, body: 'Added: Lab. Thu 4 June, 16:00 – 17:30.',
      created_at: '2026-05-17T09:00:24+09:00'}
  - id: 41a34938-9dbc-41b7-ba3d-bccde8210022
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Yuna Seo’s lesson is moved to Wed 20 May, body: 'Thank you for your report.
        Tue 19 May is not an absence.


        Cancelled: Lab. Tue 19 May, 16:00 – 17:30.

        Added: Lab. Wed 20 May, 16:00 – 17:30.', created_at: '2026-05-17T09:00:22+09:00'}
  - id: 4b2da4a7-d692-4853-b64b-10f4d03acec1
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Hana Seo, body: 'Added: Lab. Every Tuesday and Thursday
        from Tue 19 May to Thu 2 July, 16:00 – 17:30.', created_at: '2026-05-17T09:00:17+09:00'}
  - id: 14de351e-7859-4149-8fc0-aedfec01a8dd
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Yuna Seo, body: 'Added: Lab. Every Tuesday from Tue
        19 May to Tue 30 June, 16:00 – 17:30.', created_at: '2026-05-17T09:00:10+09:00'}
