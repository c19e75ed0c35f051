user: twins_parent
function: get_json
arguments: {path: /inbox}
response:
  next_cursor: null
  results:
  - id: 86a600f6-7d64-458b-959c-eed75eead64e
    is_read: false
    notice:
      id: 86a600f6-7d64-458b-959c-eed75eead64e
      type: special
      title: Morning lab
      body: Ask us if you have questions.
      class_id: 4aacbbea-e64e-4a63-a1da-c79b13c9d970
      class_name: Lab
      author_name: Helen Cho
      event_date: '2026-06-01'
      end_date: null
      start_time: '11:00'
      end_time: '12:00'
      is_cancelled: false
      attachments: []
      published_at: '2026-06-01T10:00:54+09:00'
    alert: null
    timetable_message: null
    completion_message: null
  - id: 678629e1-5fe6-48d0-a81b-8a6c712145c1
    is_read: false
    notice:
      id: 678629e1-5fe6-48d0-a81b-8a6c712145c1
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
    completion_message: null
  - id: 08bfc430-9fc4-474d-8e3b-dc7a0a49d0a1
    is_read: false
    notice:
      id: 08bfc430-9fc4-474d-8e3b-dc7a0a49d0a1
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
    completion_message: null
  - id: a889aeb4-c566-45ad-ba80-425332e60a4a
    is_read: false
    notice:
      id: a889aeb4-c566-45ad-ba80-425332e60a4a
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
    completion_message: null
  - id: ca6ac320-1612-431e-acf7-f85fca8e0ce1
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Yuna Seo, body: 'Cancelled: Lab. Tue 23 June and Tue
        30 June, 17:00 – 18:30.

        Added: Lab. Thu 25 June and Thu 2 July, 17:00 – 18:30.', created_at: '2026-06-01T10:00:17+09:00'}
    completion_message: null
  - id: c89ac1b8-38fe-468f-96cd-fea7b6d1e85a
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Hana Seo and Yuna Seo, body: 'Hana Seo

        New time: Lab. Every Tuesday and Thursday from Tue 9 June to Thu 2 July, 17:00 – 18:30 instead
        of 16:00 – 17:30.


        Yuna Seo

        New time: Lab. Every Tuesday from Tue 9 June to Tue 30 June, 17:00 – 18:30 instead of 16:00 –
        17:30.', created_at: '2026-06-01T10:00:15+09:00'}
    completion_message: null
  - id: b672932a-82c6-4bcf-b773-fa8a00888999
    is_read: false
    notice: null
    alert: {id: b672932a-82c6-4bcf-b773-fa8a00888999, type: absence_report, title: Yuna Seo’s absence
        was not excused, body: 'Lab, Tue 26 May, 16:00', student_id: 1443331b-2ae3-4bef-865f-db0c7be1f49c,
      target: '2026-05-26', created_at: '2026-05-26T20:00:05+09:00'}
    timetable_message: null
    completion_message: null
  - id: 253afec5-a1ab-489c-a7aa-767021af4bf7
    is_read: false
    notice: null
    alert: {id: 253afec5-a1ab-489c-a7aa-767021af4bf7, type: absent, title: Correction for Hana Seo, body: 'Lab,
        Tue 26 May: present, checked in at 16:00. This replaces our earlier alert.', student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
      target: '2026-05-26', created_at: '2026-05-26T20:00:02+09:00'}
    timetable_message: null
    completion_message: null
  - id: d0635a2f-591a-4ca3-9bc3-03afe4c8ac42
    is_read: false
    notice: null
    alert: {id: d0635a2f-591a-4ca3-9bc3-03afe4c8ac42, type: absent, title: Hana Seo was absent, body: 'No
        arrival was recorded for Lab, 16:00 – 17:30.', student_id: 7e7050ba-8e6c-4591-911a-3d9f18936786,
      target: '2026-05-26', created_at: '2026-05-26T20:00:00+09:00'}
    timetable_message: null
    completion_message: null
  - id: c612214e-fa73-4367-8927-925517360d8b
    is_read: false
    notice: null
    alert: {id: c612214e-fa73-4367-8927-925517360d8b, type: absent, title: Yuna Seo was absent, body: 'No
        arrival was recorded for Lab, 16:00 – 17:30.', student_id: 1443331b-2ae3-4bef-865f-db0c7be1f49c,
      target: '2026-05-26', created_at: '2026-05-26T20:00:00+09:00'}
    timetable_message: null
    completion_message: null
  - id: b79aba78-5cae-4ffa-9b5f-8652eed692df
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Hana Seo, body: 'Added: Lab. Wed 3 June, 16:00 – 17:30.',
      created_at: '2026-05-17T09:00:33+09:00'}
    completion_message: null
  - id: 3b073138-e00a-4519-ba68-0033f5f1c21b
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Yuna Seo, body: 'Added: Lab. Thu 4 June, 16:00 – 17:30.',
      created_at: '2026-05-17T09:00:24+09:00'}
    completion_message: null
  - id: 2c285517-dd59-4882-8f0f-39edc605c4a3
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Yuna Seo’s lesson is moved to Wed 20 May, body: 'Thank you for your report.
        Tue 19 May is not an absence.


        Cancelled: Lab. Tue 19 May, 16:00 – 17:30.

        Added: Lab. Wed 20 May, 16:00 – 17:30.', created_at: '2026-05-17T09:00:22+09:00'}
    completion_message: null
  - id: 53c40574-1bf3-4bad-9c94-797795d303cd
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Hana Seo, body: 'Added: Lab. Every Tuesday and Thursday
        from Tue 19 May to Thu 2 July, 16:00 – 17:30.', created_at: '2026-05-17T09:00:17+09:00'}
    completion_message: null
  - id: 9c6fb7b0-69d1-48ce-8bb1-112e736cf63d
    is_read: false
    notice: null
    alert: null
    timetable_message: {title: Timetable change for Yuna Seo, body: 'Added: Lab. Every Tuesday from Tue
        19 May to Tue 30 June, 16:00 – 17:30.', created_at: '2026-05-17T09:00:10+09:00'}
    completion_message: null
