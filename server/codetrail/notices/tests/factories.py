import factory
from django.utils import timezone

from codetrail.files.tests.factories import StoredFileFactory
from codetrail.notices.models import Attachment, Notice, NoticeType


class NoticeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notice

    type = NoticeType.GENERAL
    title = "Pick-up moves"
    body = "Please use the side door."
    published_at = factory.LazyFunction(timezone.now)
    published_on = factory.LazyAttribute(lambda notice: notice.academy.get_local_date())


class ClassNoticeFactory(NoticeFactory):
    academy = factory.SelfAttribute("course_class.academy")
    author = factory.SelfAttribute("course_class.teacher")


class AttachmentFactory(StoredFileFactory):
    class Meta:
        model = Attachment

    academy = factory.SelfAttribute("notice.academy")
    file = factory.Sequence(lambda index: f"attachments/{index}")
    content = b"%PDF-"
    name = "loops.pdf"
    content_type = "application/pdf"
