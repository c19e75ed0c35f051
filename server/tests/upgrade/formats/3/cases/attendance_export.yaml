user: admin
function: get_workbook
arguments: {path: '/attendance/workbook?month=2026-05'}
response:
  Summary:
  - {Student: Hana Seo, Classes: Lab, Present: '1', Late: '0', Absent: '1', Excused: '2', Rate (%): '50'}
  - {Student: Jun Kim, Classes: 'Python A, Web B', Present: '2', Late: '0', Absent: '3', Excused: '1',
    Rate (%): '40'}
  - {Student: Léo Shin, Classes: Python A, Present: '1', Late: '0', Absent: '1', Excused: '0', Rate (%): '50'}
  - {Student: Sora Lim, Classes: Python A, Present: '0', Late: '1', Absent: '1', Excused: '0', Rate (%): '50'}
  - {Student: Yuna Seo, Classes: Lab, Present: '1', Late: '0', Absent: '1', Excused: '0', Rate (%): '50'}
  - {Student: 박민아, Classes: 'Python A, Web B', Present: '2', Late: '1', Absent: '4', Excused: '0', Rate (%): '42'}
  Days:
  - {Date: '2026-05-04 00:00:00', Class: Python A, Student: Jun Kim, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-04 00:00:00', Class: Python A, Student: Léo Shin, Status: Present, Arrived: '15:58:02',
    Left: None, Note: None, Recorded by: Helen Cho, Kiosk: None}
  - {Date: '2026-05-04 00:00:00', Class: Python A, Student: Sora Lim, Status: Late, Arrived: '16:20:01',
    Left: None, Note: None, Recorded by: Helen Cho, Kiosk: None}
  - {Date: '2026-05-04 00:00:00', Class: Python A, Student: 박민아, Status: Present, Arrived: '15:58:01',
    Left: '18:01:01', Note: None, Recorded by: Daniel Oh, Kiosk: None}
  - {Date: '2026-05-08 00:00:00', Class: Web B, Student: Jun Kim, Status: Present, Arrived: '16:00:02',
    Left: None, Note: None, Recorded by: Helen Cho, Kiosk: None}
  - {Date: '2026-05-08 00:00:00', Class: Web B, Student: 박민아, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-11 00:00:00', Class: Python A, Student: 박민아, Status: Late, Arrived: '16:12:01', Left: None,
    Note: None, Recorded by: Helen Cho, Kiosk: None}
  - {Date: '2026-05-13 00:00:00', Class: Python A, Student: Jun Kim, Status: Present, Arrived: None, Left: None,
    Note: None, Recorded by: Daniel Oh, Kiosk: None}
  - {Date: '2026-05-15 00:00:00', Class: Web B, Student: 박민아, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-16 00:00:00', Class: Python A, Student: Jun Kim, Status: Excused, Arrived: None, Left: None,
    Note: School trip, Recorded by: Daniel Oh, Kiosk: None}
  - {Date: '2026-05-16 00:00:00', Class: Python A, Student: Léo Shin, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-16 00:00:00', Class: Python A, Student: Sora Lim, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-16 00:00:00', Class: Python A, Student: 박민아, Status: Present, Arrived: '10:00:01',
    Left: None, Note: None, Recorded by: Helen Cho, Kiosk: None}
  - {Date: '2026-05-18 00:00:00', Class: Python A, Student: Jun Kim, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-18 00:00:00', Class: Python A, Student: 박민아, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-19 00:00:00', Class: Lab, Student: Hana Seo, Status: Excused, Arrived: None, Left: None,
    Note: None, Recorded by: Daniel Oh, Kiosk: None}
  - {Date: '2026-05-20 00:00:00', Class: Lab, Student: Yuna Seo, Status: Present, Arrived: '16:00:01',
    Left: None, Note: None, Recorded by: Helen Cho, Kiosk: None}
  - {Date: '2026-05-21 00:00:00', Class: Lab, Student: Hana Seo, Status: Excused, Arrived: None, Left: None,
    Note: None, Recorded by: Daniel Oh, Kiosk: None}
  - {Date: '2026-05-25 00:00:00', Class: Python A, Student: Jun Kim, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-25 00:00:00', Class: Python A, Student: 박민아, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-26 00:00:00', Class: Lab, Student: Hana Seo, Status: Present, Arrived: '16:00:00',
    Left: None, Note: None, Recorded by: Daniel Oh, Kiosk: None}
  - {Date: '2026-05-26 00:00:00', Class: Lab, Student: Yuna Seo, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
  - {Date: '2026-05-28 00:00:00', Class: Lab, Student: Hana Seo, Status: Absent, Arrived: None, Left: None,
    Note: None, Recorded by: None, Kiosk: None}
