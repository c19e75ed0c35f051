user: mother
function: get_workbook
arguments: {path: /students/d29aa5ad-6bb7-43d9-9dbb-5e4a61e0b0e1/export}
response:
  Overview:
  - {Item: Name, Value: 박민아}
  - {Item: Date of birth, Value: '2016-03-14 00:00:00'}
  - {Item: School level, Value: Elementary}
  - {Item: Academy, Value: Maple Coding}
  - {Item: Your relation, Value: Mother}
  - {Item: Your phone number, Value: 010-1234-5678}
  - {Item: Total study minutes, Value: '135'}
  - {Item: Total XP, Value: '165'}
  - {Item: Study streak in days, Value: '0'}
  - {Item: Downloaded, Value: '2026-06-01 16:20:25'}
  - {Item: Time zone of all times, Value: Asia/Seoul}
  Classes:
  - {Class: Python A, Course: Python, Teacher: Daniel Oh, From: '2026-05-04 00:00:00', Until: None, Days: All
      of the class’s days}
  - {Class: Web B, Course: Web, Teacher: None, From: '2026-05-04 00:00:00', Until: '2026-05-17 00:00:00',
    Days: All of the class’s days}
  Time away: []
  Booked lessons: []
  Attendance:
  - {Date: '2026-05-04 00:00:00', Class: Python A, Status: Present, Arrived: '15:58:01', Left: '18:01:01',
    Note: None, Kiosk: None}
  - {Date: '2026-05-08 00:00:00', Class: Web B, Status: Absent, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-11 00:00:00', Class: Python A, Status: Late, Arrived: '16:12:01', Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-15 00:00:00', Class: Web B, Status: Absent, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-16 00:00:00', Class: Python A, Status: Present, Arrived: '10:00:01', Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-18 00:00:00', Class: Python A, Status: Absent, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-05-25 00:00:00', Class: Python A, Status: Absent, Arrived: None, Left: None, Note: None,
    Kiosk: None}
  - {Date: '2026-06-01 00:00:00', Class: Python A, Status: Late, Arrived: '16:20:14', Left: None, Note: None,
    Kiosk: None}
  Student number:
  - {Number: '2312'}
  Units:
  - {Course: Python, Unit: Variables, Status: Completed, Since: '2026-05-04 00:00:00'}
  - {Course: Python, Unit: Turtle, Status: In progress, Since: '2026-05-04 00:00:00'}
  - {Course: Python, Unit: Loops, Status: In progress, Since: '2026-05-16 00:00:00'}
  Certificates: []
  Study time:
  - {Date: '2026-05-04 00:00:00', Class: Python A, Minutes: '90', XP: '120'}
  - {Date: '2026-05-16 00:00:00', Class: Python A, Minutes: '45', XP: '45'}
  Problems:
  - {Date: '2026-05-04 00:00:00', Course: Python, Unit: Variables, Problem: Swap, Attempts: '3', Correct: '1'}
  - {Date: '2026-05-04 00:00:00', Course: Python, Unit: Variables, Problem: Sum, Attempts: '2', Correct: '0'}
  Scores:
  - {Date: '2026-05-04 00:00:00', Course: Python, Unit: Variables, Score: '92'}
  - {Date: '2026-05-04 00:00:00', Course: Python, Unit: Turtle, Score: '55'}
  Feedback:
  - {Date: '2026-05-04 00:00:00', Teacher: Daniel Oh, Attitude (1 to 5): '5', Comment: Found the bug alone.,
    Strengths: Debugging, To improve: Naming}
  - {Date: '2026-05-16 00:00:00', Teacher: None, Attitude (1 to 5): None, Comment: Started loops., Strengths: None,
    To improve: None}
  Homework:
  - {Date: '2026-05-04 00:00:00', Homework: Finish the maze., Marked as done: None}
  Projects:
  - {Date: '2026-06-01 00:00:00', Course: Python, Unit: Variables, Title: Maze Runner, Note: Ask Mina
      about the walls., Link: 'https://example.com/maze', Code: print("Ouch!"), Photos: '1'}
  Your messages:
  - {Sent: '2026-06-01 10:00:47', From: Grace Park, Message: 'Can we practise?', Quoted feedback: Started
      loops., Quoted project: None}
  - {Sent: '2026-06-01 10:00:51', From: Daniel Oh, Message: Draw shapes., Quoted feedback: None, Quoted project: None}
  Your meetings:
  - {Start: '2026-06-04 18:00:00', Minutes: '20', Teacher: Daniel Oh, Status: Declined, Your note: None}
  - {Start: '2026-06-04 18:20:00', Minutes: '20', Teacher: Daniel Oh, Status: Confirmed, Your note: None}
  - {Start: '2026-06-04 19:00:00', Minutes: '20', Teacher: Daniel Oh, Status: Cancelled, Your note: None}
  Your absence reports:
  - {Date: '2026-05-08 00:00:00', Class: Web B, Reason: Dentist}
  - {Date: '2026-05-25 00:00:00', Class: Python A, Reason: Family trip}
  Your alerts:
  - {Sent: '2026-05-04 09:01:26', Title: Timetable change for 박민아, Message: 'Added: Python A. Every Monday
      from Mon 4 May, 16:00 – 18:00.'}
  - {Sent: '2026-05-04 09:01:28', Title: Timetable change for 박민아, Message: 'Added: Web B. Every Friday
      from Fri 8 May, 16:00 – 18:00.'}
  - {Sent: '2026-05-04 15:58:01', Title: 박민아 arrived, Message: 'Checked in to Python A at 15:58.'}
  - {Sent: '2026-05-04 18:01:01', Title: 박민아 left the academy, Message: 'Checked out of Python A at 18:01.'}
  - {Sent: '2026-05-08 20:00:00', Title: 박민아 was absent, Message: 'No arrival was recorded for Web B,
      16:00 – 18:00.'}
  - {Sent: '2026-05-11 16:12:01', Title: 박민아 arrived late, Message: 'Checked in to Python A at 16:12.'}
  - {Sent: '2026-05-11 16:12:02', Title: Power cut · 박민아’s class, Message: 'Mon 11 May. Ask us if you
      have questions.


      Cancelled: Python A. Mon 11 May, 16:00 – 18:00.'}
  - {Sent: '2026-05-11 16:12:03', Title: Saturday class · 박민아’s class, Message: 'Sat 16 May, 10:00. Ask
      us if you have questions.


      Added: Python A. Sat 16 May, 10:00 – 12:00.'}
  - {Sent: '2026-05-15 20:00:00', Title: 박민아 was absent, Message: 'No arrival was recorded for Web B,
      16:00 – 18:00.'}
  - {Sent: '2026-05-16 10:00:01', Title: 박민아 arrived, Message: 'Checked in to Python A at 10:00.'}
  - {Sent: '2026-05-16 20:00:05', Title: New feedback for 박민아, Message: Daniel Oh wrote to you about Python
      A.}
  - {Sent: '2026-05-16 20:00:09', Title: New feedback for 박민아, Message: Tom Yu wrote to you about Python
      A.}
  - {Sent: '2026-05-17 09:00:41', Title: Timetable change for 박민아, Message: 'Cancelled: Web B. Every Friday
      from Fri 22 May, 16:00 – 18:00.'}
  - {Sent: '2026-06-01 10:00:00', Title: 박민아’s May report is ready, Message: 'See the month’s progress,
      attendance and highlights from the teacher.'}
  - {Sent: '2026-06-01 10:00:21', Title: Loops · 박민아’s class, Message: Ask us if you have questions.}
  - {Sent: '2026-06-01 10:00:22', Title: Parking · 박민아’s academy, Message: Ask us if you have questions.}
  - {Sent: '2026-06-01 10:00:23', Title: Summer term · 박민아’s academy, Message: Mon 6 July. Ask us if you
      have questions.}
  - {Sent: '2026-06-01 10:00:24', Title: Holiday · 박민아’s academy, Message: 'Sun 14 June – Mon 22 June.
      Ask us if you have questions.


      Cancelled: Python A. Mon 15 June and Mon 22 June, 16:00 – 18:00.'}
  - {Sent: '2026-06-01 10:00:25', Title: Game jam · 박민아’s class, Message: 'Sat 6 June, 13:00. Ask us if
      you have questions.


      Added: Python A. Sat 6 June, 13:00 – 16:00.'}
  - {Sent: '2026-06-01 10:00:26', Title: Robot day · 박민아’s class, Message: 'Sun 7 June, 10:00. Ask us
      if you have questions.


      Added: Python A. Sun 7 June, 10:00 – 12:00.'}
  - {Sent: '2026-06-01 10:00:28', Title: 'Cancelled: Robot day · 박민아’s class', Message: 'Sun 7 June, 10:00.
      This class won’t take place.


      Cancelled: Python A. Sun 7 June, 10:00 – 12:00.'}
  - {Sent: '2026-06-01 10:00:35', Title: A new project by 박민아, Message: '“Maze Runner”, made in Python.'}
  - {Sent: '2026-06-01 10:00:39', Title: Meeting request about 박민아 declined, Message: 'Thu 4 June, 18:00
      with Daniel Oh. Please choose another time.'}
  - {Sent: '2026-06-01 10:00:41', Title: Meeting about 박민아 confirmed, Message: 'Thu 4 June, 19:00 with
      Daniel Oh. See you then.'}
  - {Sent: '2026-06-01 10:00:42', Title: Meeting about 박민아 cancelled, Message: 'Thu 4 June, 19:00 with
      Daniel Oh. The academy had to cancel it.'}
  - {Sent: '2026-06-01 10:00:44', Title: Meeting about 박민아 confirmed, Message: 'Thu 4 June, 18:20 with
      Daniel Oh. See you then.'}
  - {Sent: '2026-06-01 10:00:49', Title: New message about 박민아, Message: Daniel Oh wrote to you.}
  - {Sent: '2026-06-01 10:00:51', Title: New message about 박민아, Message: Daniel Oh wrote to you.}
  - {Sent: '2026-06-01 16:20:14', Title: 박민아 arrived late, Message: 'Checked in to Python A at 16:20.'}
  - {Sent: '2026-06-01 16:20:17', Title: New door code · 박민아’s class, Message: Ask us if you have questions.}
  - {Sent: '2026-06-01 16:20:18', Title: Bring a laptop · 박민아’s class, Message: Ask us if you have questions.}
  Your consent:
  - {Guardian: Grace Park, Text version: '1', Agreed: '2026-05-04 09:00:42', Withdrawn: None, Text language: English}
  Your photo consent:
  - {Answered: '2026-06-01 10:00:32', Answer: Agreed, Text version: '1', Text language: English}
