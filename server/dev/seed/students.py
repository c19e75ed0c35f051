from datetime import timedelta
from random import Random

from django.utils import timezone

from codetrail.accounts.models import Academy, Role, User
from codetrail.courses.models import Course, Track
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.students.invite_codes import INVITE_CODE_LIFETIME, hash_invite_code
from codetrail.students.models import Consent, GuardianLink, InviteCode, SchoolLevel, Student
from dev.seed.academy import HISTORY_DURATION, create_user
from dev.seed.logins import OTHER_PARENT_EMAIL, PARENT_EMAIL, UNUSED_INVITE_CODE

# Class name, the students' age, and their names.
ROSTERS = [
    ("Python Beginner A", 10, "Mina Park, Ava Chen, Ethan Yoo, Leo Kim, Noah Lee, Sofia Jang"),
    ("Python Beginner A", 11, "Zoë Müller, 홍길동"),
    ("Kids IT", 8, "Jun Park, Hana Seo, Oliver Moon, Emma Ryu, Arjun Rao, Lily Tran, Max Bae"),
    ("C++ Algorithms", 14, "Dylan Han, Sam O'Neil, Chloe Shin, Isaac Ko, Maya Singh, Owen Lim"),
    ("Python Advanced", 12, "Aria Kwon, Ben Hwang, Nora Ali, Ryan Do, Yuna Choi, Theo Baek"),
    ("Web Development", 13, "Ella Nam, Lucas Silva, Iris Yang, Jay Min, Clara Son, Omar Aziz"),
    ("Olympiad Prep", 15, "Henry Ahn, Sara Woo, Felix Gu, Jina Ha, Victor Pak, Tessa Noh"),
]
# Name, age, own track, and for each lab the student's weekdays as days from today.
SELF_PACED_STUDENTS = [
    ("Hugo Berg", 11, Track.WEB, {"A": [0], "B": [3]}),
    ("Amara Obi", 10, Track.PYTHON_INTRO, {"A": [-3, 0]}),
    ("Kai Sato", 9, Track.PYTHON_INTRO, {"A": [0]}),
    ("Lena Novak", 12, Track.PYTHON_INTRO, {"A": [0], "B": [-2]}),
    ("Mateo Ruiz", 13, Track.CPP_ALGO, {"A": [-1, 0]}),
    ("Nina Petrov", 14, Track.CPP_ALGO, {"A": [0], "B": [2]}),
    ("Ravi Shah", 12, Track.WEB, {"A": [0]}),
    ("Talia Cohen", 11, Track.PYTHON_ADV, {"A": [-3], "B": [2]}),
    ("Uma Lind", 10, Track.PYTHON_INTRO, {"A": [-1], "B": [3]}),
]
# This student moved to the labs from Kids IT halfway through the history.
TRANSFERRED_STUDENT_NAME = "Hugo Berg"
# First name and relation.
GUARDIANS = [
    ("Anna", "Mother"),
    ("David", "Father"),
    ("Eunji", "Mother"),
    ("James", "Father"),
    ("Laura", "Mother"),
    ("Minho", "Father"),
    ("Rachel", "Mother"),
    ("Thomas", "Father"),
]


def seed_students(*, academy: Academy) -> None:
    students = {}
    for class_name, age, names in ROSTERS:
        course_class = academy.classes.get(name=class_name)
        for name in names.split(", "):
            students[name] = _create_student(academy=academy, name=name, age=age)
            _create_enrollment(students[name], course_class, course_class.course)
    for name, age, track, day_offsets in SELF_PACED_STUDENTS:
        students[name] = _create_student(academy=academy, name=name, age=age)
        _enroll_in_labs(students[name], academy.courses.get(track=track), day_offsets)
    _add_former_class(students[TRANSFERRED_STUDENT_NAME], academy.classes.get(name="Kids IT"))

    parent = create_user(academy=academy, name="Grace Park", email=PARENT_EMAIL, role=Role.PARENT)
    link_guardian(parent=parent, student=students.pop("Mina Park"), relation="Mother")
    link_guardian(parent=parent, student=students.pop("Jun Park"), relation="Mother")
    other_parent = create_user(
        academy=academy, name="Wei Chen", email=OTHER_PARENT_EMAIL, role=Role.PARENT
    )
    link_guardian(parent=other_parent, student=students.pop("Ava Chen"), relation="Father")
    _create_unused_invite_code(student=students.pop("Noah Lee"))

    for index, student in enumerate(students.values()):
        first_name, relation = GUARDIANS[index % len(GUARDIANS)]
        guardian = create_user(
            academy=academy,
            name=f"{first_name} {student.name.partition(' ')[2]}".strip(),
            email=f"family{index + 1}@example.com",
            role=Role.PARENT,
        )
        link_guardian(parent=guardian, student=student, relation=relation)


def _create_student(*, academy: Academy, name: str, age: int) -> Student:
    enrolled_at = academy.get_local_now() - HISTORY_DURATION
    age_in_days = age * 365 + Random(name).randint(20, 340)
    return Student.objects.create(
        academy=academy,
        name=name,
        birth_date=academy.get_local_date() - timedelta(days=age_in_days),
        school_level=SchoolLevel.ELEMENTARY if age < 13 else SchoolLevel.MIDDLE,
        created_at=enrolled_at,
    )


def _enroll_in_labs(student: Student, course: Course, day_offsets: dict[str, list[int]]) -> None:
    today = student.academy.get_local_date()
    for letter, offsets in day_offsets.items():
        lab = student.academy.classes.get(name=f"Self-paced Lab {letter}")
        weekdays = sorted((today + timedelta(days=offset)).isoweekday() for offset in offsets)
        _create_enrollment(student, lab, course, weekdays)


def _add_former_class(student: Student, course_class: CourseClass) -> None:
    last_date = student.academy.get_local_date() - HISTORY_DURATION / 2
    student.enrollments.update(started_at=last_date + timedelta(days=1))
    enrollment = _create_enrollment(student, course_class, course_class.course)
    enrollment.ended_at = last_date
    enrollment.save()


def _create_enrollment(
    student: Student, course_class: CourseClass, course: Course, weekdays: list[int] | None = None
) -> Enrollment:
    return student.enrollments.create(
        course_class=course_class,
        course=course,
        weekdays=weekdays,
        started_at=student.created_at.date(),
        created_at=student.created_at,
    )


def link_guardian(*, parent: User, student: Student, relation: str) -> None:
    GuardianLink.objects.create(
        parent=parent, student=student, relation=relation, created_at=student.created_at
    )
    Consent.objects.create(
        parent=parent,
        student=student,
        guardian_name=parent.display_name,
        text_version=1,
        text_language="en",
        agreed_at=student.created_at,
    )


def _create_unused_invite_code(*, student: Student) -> None:
    InviteCode.objects.create(
        student=student,
        code=UNUSED_INVITE_CODE,
        code_hash=hash_invite_code(UNUSED_INVITE_CODE),
        expires_at=timezone.now() + INVITE_CODE_LIFETIME,
    )
