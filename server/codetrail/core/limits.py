"""Input limits that more than one app applies."""

MAX_NAME_LENGTH = 100
MAX_NOTE_LENGTH = 500
MAX_STUDENTS_PER_CLASS = 100
