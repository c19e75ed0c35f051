import pytest

from codetrail.learning.models import Feedback, GradeEntry
from codetrail.learning.tests.grading.publisher import build_full_entry


@pytest.fixture
def _publish_read_feedback(publisher, parent_client, student, unit):
    publisher.post_entry(**build_full_entry(unit))
    parent_client.post(f"/students/{student.id}/feedback/read")


@pytest.mark.usefixtures("_publish_read_feedback")
def test_entry_is_deleted_with_the_receipt_of_its_feedback(publisher, parent):
    publisher.post_entry()

    assert (GradeEntry.objects.count(), parent.feedback_receipts.count()) == (0, 0)


@pytest.mark.usefixtures("_publish_read_feedback")
def test_cleared_comment_is_deleted_with_its_receipt(publisher, parent):
    publisher.post_entry(minutes=120)

    assert (Feedback.objects.count(), parent.feedback_receipts.count()) == (0, 0)
