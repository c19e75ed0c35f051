from datetime import datetime, time, timedelta

from codetrail.accounts.models import Academy
from codetrail.conversations.models import Conversation
from codetrail.conversations.services.conversations import save_conversation
from codetrail.students.models import Student
from dev.seed.logins import TEACHER_EMAIL

# Whether the guardian sent it, days before today, time and text.
SeededMessage = tuple[bool, int, time, str]

MESSAGES: dict[str, list[SeededMessage]] = {
    "Mina Park": [
        (True, 3, time(19, 12), "Is there anything we can practise at home?"),
        (
            False,
            3,
            time(19, 40),
            "Ten minutes of drawing shapes with the turtle is plenty. She is nearly there!",
        ),
        (True, 1, time(20, 20), "She made a spiral and can’t stop showing us."),
    ],
    "Ava Chen": [
        (False, 1, time(18, 15), "Ava asked for more puzzles. Try www.example.com/puzzles first."),
    ],
    "Ethan Yoo": [
        (True, 6, time(9, 30), "Should Ethan bring his own laptop?"),
        (False, 6, time(10, 5), "He is welcome to, but we have one for every student."),
    ],
}


def seed_conversations(*, academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    conversations = {
        name: _create_conversation(students[name], messages) for name, messages in MESSAGES.items()
    }
    question = conversations["Mina Park"].messages.get(number=1)
    earlier_feedback = students["Mina Park"].feedback.filter(created_at__lt=question.created_at)
    question.quoted_feedback = earlier_feedback.latest("created_at")
    question.save()


def _create_conversation(student: Student, messages: list[SeededMessage]) -> Conversation:
    """Each side has read every message but the last."""
    academy = student.academy
    teacher = academy.users.get(email=TEACHER_EMAIL)
    conversation = academy.conversations.create(
        student=student,
        parent=student.guardian_links.earliest("created_at").parent,
        last_number=len(messages),
        parent_read_number=len(messages) - 1,
        staff_read_number=len(messages) - 1,
    )
    for number, (is_from_parent, day_count, local_time, text) in enumerate(messages, start=1):
        message_date = academy.get_local_date() - timedelta(days=day_count)
        message = conversation.messages.create(
            number=number,
            sender=conversation.parent if is_from_parent else teacher,
            is_from_parent=is_from_parent,
            text=text,
            created_at=datetime.combine(message_date, local_time, academy.get_zone()),
        )
        conversation.last_message_at = message.created_at
    save_conversation(conversation)
    return conversation
