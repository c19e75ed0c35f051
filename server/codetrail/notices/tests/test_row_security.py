import pytest
from django.db import ProgrammingError

from codetrail.notices.models import Attachment, Notice, NoticeReceipt
from codetrail.notices.tests.factories import AttachmentFactory, ClassNoticeFactory, NoticeFactory
from codetrail.students.tests.factories import GuardianLinkFactory
from tests.database import execute_sql, select_visible_ids, use_row_security_context


def test_parent_reads_academy_and_own_class_notices(academy, parent, enrollment, other_class):
    academy_notice = NoticeFactory(academy=academy)
    class_notice = ClassNoticeFactory(course_class=enrollment.course_class)
    ClassNoticeFactory(course_class=other_class)

    assert select_visible_ids(parent, Notice) == {academy_notice.id, class_notice.id}


def test_parent_without_consent_reads_no_notice(academy, enrollment):
    NoticeFactory(academy=academy)
    ClassNoticeFactory(course_class=enrollment.course_class)
    link = GuardianLinkFactory(student=enrollment.student)

    assert select_visible_ids(link.parent, Notice) == set()


def test_parent_reads_only_the_attachments_of_visible_notices(
    academy, parent, other_class, other_parent
):
    attachment = AttachmentFactory(notice=NoticeFactory(academy=academy))
    AttachmentFactory(notice=ClassNoticeFactory(course_class=other_class))
    AttachmentFactory(notice=None, academy=academy)

    assert select_visible_ids(parent, Attachment) == {attachment.id}


def test_parent_reads_no_receipt_of_another_parent(academy, parent, other_parent):
    NoticeReceipt.objects.create(notice=NoticeFactory(academy=academy), parent=other_parent)

    assert select_visible_ids(parent, NoticeReceipt) == set()


def test_parent_cannot_write_a_receipt_for_a_hidden_notice(parent, other_class):
    notice = ClassNoticeFactory(course_class=other_class)

    with pytest.raises(ProgrammingError), use_row_security_context(parent):
        NoticeReceipt.objects.create(notice=notice, parent=parent)


def test_parent_updates_no_notice(academy, parent):
    NoticeFactory(academy=academy)

    with use_row_security_context(parent):
        assert execute_sql("UPDATE notices_notice SET type = 'term'") == 0


def test_teacher_updates_only_own_notices_to_own_classes(admin, teacher, course_class, other_class):
    notice = ClassNoticeFactory(course_class=course_class)
    ClassNoticeFactory(course_class=course_class, author=admin)
    ClassNoticeFactory(course_class=other_class, author=teacher)

    with use_row_security_context(teacher):
        assert execute_sql("UPDATE notices_notice SET type = 'term' RETURNING id") == [notice.id]
