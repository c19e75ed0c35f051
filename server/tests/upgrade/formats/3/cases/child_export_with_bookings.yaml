user: twins_parent
function: get_workbook
arguments: {path: /students/7e7050ba-8e6c-4591-911a-3d9f18936786/export}
response:
  Overview:
  - {Item: Name, Value: Hana Seo}
  - {Item: Date of birth, Value: '2017-02-08 00:00:00'}
  - {Item: School level, Value: Elementary}
  - {Item: Academy, Value: Maple Coding}
  - {Item: Your relation, Value: Mother}
  - {Item: Total study minutes, Value: '180'}
  - {Item: Total XP, Value: '180'}
  - {Item: Study streak in days, Value: '0'}
  - {Item: Downloaded, Value: '2026-06-01 16:20:25'}
  - {Item: Time zone of all times, Value: Asia/Seoul}
  Classes:
  - {Class: Lab, Course: Scratch, Teacher: Daniel Oh, From: '2026-05-17 00:00:00', Until: None, Days: 'Tue,
      Thu'}
  Time away: []
  Booked lessons:
  - {Date: '2026-06-03 00:00:00', Class: Lab, Kind: Make-up, Instead of: '2026-05-19 00:00:00'}
  Attendance:
  - {Date: '2026-05-19 00:00:00', Class: Lab, Status: Excused, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-21 00:00:00', Class: Lab, Status: Excused, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-26 00:00:00', Class: Lab, Status: Present, Arrived: '16:00:00', Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-28 00:00:00', Class: Lab, Status: Absent, Arrived: None, Left: None, Note: None, Kiosk: None}
  - {Date: '2026-06-02 00:00:00', Class: Lab, Status: Excused, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  Student number:
  - {Number: '4049'}
  Units:
  - {Course: Scratch, Unit: Sprites, Status: In progress, Since: '2026-05-21 00:00:00'}
  Certificates: []
  Study time:
  - {Date: '2026-05-21 00:00:00', Class: Lab, Minutes: '90', XP: '90'}
  - {Date: '2026-05-26 00:00:00', Class: Lab, Minutes: '90', XP: '90'}
  Problems: []
  Scores: []
  Feedback:
  - {Date: '2026-05-21 00:00:00', Teacher: Daniel Oh, Attitude (1 to 5): '4', Comment: Worked with focus.,
    Strengths: None, To improve: None}
  - {Date: '2026-05-26 00:00:00', Teacher: Daniel Oh, Attitude (1 to 5): '4', Comment: Worked with focus.,
    Strengths: None, To improve: None}
  Homework:
  - {Date: '2026-05-21 00:00:00', Homework: Animate the cat., Marked as done: 'Yes'}
  - {Date: '2026-05-26 00:00:00', Homework: Add a sound., Marked as done: None}
  Projects: []
  Your messages: []
  Your meetings: []
  Your absence reports: []
  Your alerts:
  - {Sent: '2026-05-17 09:00:17', Title: Timetable change for Hana Seo, Message: 'Added: Lab. Every Tuesday
      and Thursday from Tue 19 May to Thu 2 July, 16:00 – 17:30.'}
  - {Sent: '2026-05-17 09:00:33', Title: Timetable change for Hana Seo, Message: 'Added: Lab. Wed 3 June,
      16:00 – 17:30.'}
  - {Sent: '2026-05-26 20:00:00', Title: Hana Seo was absent, Message: 'No arrival was recorded for Lab,
      16:00 – 17:30.'}
  - {Sent: '2026-05-26 20:00:02', Title: Correction for Hana Seo, Message: 'Lab, Tue 26 May: present,
      checked in at 16:00. This replaces our earlier alert.'}
  - {Sent: '2026-05-26 20:00:09', Title: New feedback for Hana Seo, Message: Daniel Oh wrote to you about
      Lab.}
  - {Sent: '2026-05-26 20:00:12', Title: New feedback for Hana Seo, Message: Daniel Oh wrote to you about
      Lab.}
  - {Sent: '2026-06-01 10:00:00', Title: Hana Seo’s May report is ready, Message: 'See the month’s progress,
      attendance and highlights from the teacher.'}
  - {Sent: '2026-06-01 10:00:15', Title: Timetable change for Hana Seo and Yuna Seo, Message: 'Hana Seo

      New time: Lab. Every Tuesday and Thursday from Tue 9 June to Thu 2 July, 17:00 – 18:30 instead of
      16:00 – 17:30.


      Yuna Seo

      New time: Lab. Every Tuesday from Tue 9 June to Tue 30 June, 17:00 – 18:30 instead of 16:00 – 17:30.'}
  - {Sent: '2026-06-01 10:00:54', Title: Morning lab · Hana Seo’s class, Message: 'Mon 1 June, 11:00.
      Ask us if you have questions.


      Hana Seo

      Added: Lab. Mon 1 June, 11:00 – 12:00.


      Yuna Seo

      Added: Lab. Mon 1 June, 11:00 – 12:00.'}
  Your consent:
  - {Guardian: Tess Seo, Text version: '1', Agreed: '2026-05-17 09:00:16', Withdrawn: None, Text language: English}
  Your photo consent: []
