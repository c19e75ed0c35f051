from datetime import date, time, timedelta
from pathlib import Path
from random import Random
from uuid import uuid4

from django.core.files.base import ContentFile

from codetrail.accounts.models import Academy
from codetrail.notices.content import NoticeContent
from codetrail.notices.models import Notice, NoticeReceipt, NoticeType
from codetrail.notices.selectors.recipients import RecipientIndex
from codetrail.notices.services.attachments import create_attachment
from codetrail.notices.services.closures import replace_closure
from codetrail.notices.services.lessons import save_lesson
from codetrail.scheduling.models import CourseClass
from dev.seed.logins import ADMIN_EMAIL, PARENT_EMAIL, TEACHER_EMAIL

HANDOUT_PATH = Path(__file__).parent / "files" / "loops-practice.pdf"


def seed_notices(*, academy: Academy) -> None:
    python_class = academy.classes.get(name="Python Beginner A")
    for age, content in _list_contents(today=academy.get_local_date(), python_class=python_class):
        notice = _create_notice(academy=academy, content=content, age=age)
        _create_receipts(notice=notice, is_recent=age < timedelta(days=1))
    handout = create_attachment(
        uploader=academy.users.get(email=TEACHER_EMAIL),
        id=uuid4(),
        name=HANDOUT_PATH.name,
        file=ContentFile(HANDOUT_PATH.read_bytes()),
    )
    academy.notices.get(type=NoticeType.MATERIAL).attachments.add(handout)


def _list_contents(
    *, today: date, python_class: CourseClass
) -> list[tuple[timedelta, NoticeContent]]:
    """Return each notice's age and content."""
    closure = NoticeContent(
        type=NoticeType.CLOSURE,
        title="Closed for electrical work",
        body="The building’s power is being serviced. This will not count as an absence.",
        event_date=today + timedelta(days=7),
    )
    makeup = NoticeContent(
        type=NoticeType.MAKEUP,
        title="Python make-up class",
        body="We make up the lesson that falls on next week’s closure.",
        course_class=python_class,
        event_date=today + timedelta(days=9),
        start_time=time(10),
        end_time=time(12),
    )
    material = NoticeContent(
        type=NoticeType.MATERIAL,
        title="Loops practice pack",
        body="Eight short puzzles to try at home. Ten minutes a day is plenty.\n\n"
        "If your child gets stuck, ask them to explain what each line does. We will go through "
        "the answers together in class.",
        course_class=python_class,
    )
    term = NoticeContent(
        type=NoticeType.TERM,
        title="Next term’s timetable",
        body="Classes keep their days and times. Please tell the front desk if you need a change.",
        event_date=today + timedelta(days=28),
    )
    special = NoticeContent(
        type=NoticeType.SPECIAL,
        title="Family game jam",
        body="Build a small game together from 14:00 to 17:00. Laptops and snacks are provided.",
        event_date=today + timedelta(days=13),
    )
    general = NoticeContent(
        type=NoticeType.GENERAL,
        title="Pick-up moves to the side door",
        body="The main entrance is being repaved. A teacher will wait with the children.",
    )
    return [
        (timedelta(minutes=40), closure),
        (timedelta(minutes=42), makeup),
        (timedelta(days=3), material),
        (timedelta(days=9), term),
        (timedelta(days=12), special),
        (timedelta(days=20), general),
    ]


def _create_notice(*, academy: Academy, content: NoticeContent, age: timedelta) -> Notice:
    published_at = academy.get_local_now() - age
    notice = Notice.objects.create(
        academy=academy,
        author=academy.users.get(email=TEACHER_EMAIL if content.course_class else ADMIN_EMAIL),
        published_at=published_at,
        published_on=published_at.date(),
        **vars(content),
    )
    notice.lesson = save_lesson(notice=notice, content=content)
    notice.closure = replace_closure(notice=notice, content=content)
    notice.save()
    return notice


def _create_receipts(*, notice: Notice, is_recent: bool) -> None:
    recipients = RecipientIndex(academy_id=notice.academy_id).get_notice_recipients(notice)
    read_probability = 0.45 if is_recent else 0.8
    receipts = []
    for guardian in notice.academy.users.filter(id__in=list(recipients)):
        if guardian.email == PARENT_EMAIL:
            has_read = not is_recent
        else:
            has_read = Random(guardian.email + notice.title).random() < read_probability
        if has_read:
            receipts.append(NoticeReceipt(notice=notice, parent=guardian))
    NoticeReceipt.objects.bulk_create(receipts)
