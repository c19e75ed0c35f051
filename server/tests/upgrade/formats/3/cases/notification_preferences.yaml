user: mother
function: get_json
arguments: {path: /me/notification-preferences}
response:
- {type: arrival, enabled: true}
- {type: departure, enabled: false}
- {type: late, enabled: true}
- {type: absent, enabled: true}
- {type: absence_report, enabled: true}
- {type: feedback, enabled: true}
- {type: meeting, enabled: true}
- {type: closure, enabled: true}
- {type: makeup, enabled: true}
- {type: special, enabled: true}
- {type: general, enabled: true}
- {type: term, enabled: true}
- {type: material, enabled: true}
- {type: timetable, enabled: true}
- {type: monthly_report, enabled: true}
- {type: course_completion, enabled: true}
- {type: message, enabled: true}
- {type: project, enabled: true}
