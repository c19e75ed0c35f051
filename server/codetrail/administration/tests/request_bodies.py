STUDENT_FIELDS = {"name": "Jun Park", "birth_date": "2018-01-05", "school_level": "elementary"}
ACADEMY_SETTINGS = {
    "name": "Maple Coding Academy",
    "timezone": "Asia/Seoul",
    "late_grace_min": 10,
    "phone_number": "02-555-0134",
}
