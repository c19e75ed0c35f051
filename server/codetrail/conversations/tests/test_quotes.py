import pytest

from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.learning.tests.grading.publisher import GradePublisher
from codetrail.projects.tests.factories import ProjectFactory
from codetrail.students.tests.factories import StudentFactory


@pytest.fixture
def publisher(teacher_client, parent, enrollment):
    return GradePublisher(teacher_client, enrollment.course_class, enrollment.student)


@pytest.fixture
def feedback(publisher, student):
    publisher.post_entry(feedback={"comment": "Nested loops were hard."})
    return student.feedback.get()


def test_quote_shows_the_current_text_of_feedback(parent_chat, publisher, feedback):
    parent_chat.send_message(quoted_feedback_id=feedback.id)

    publisher.post_entry(feedback={"comment": "Loops were hard."})

    assert parent_chat.get_latest_message()["quoted_feedback"]["comment"] == "Loops were hard."


def test_quote_disappears_with_its_feedback(parent_chat, publisher, feedback):
    parent_chat.send_message(quoted_feedback_id=feedback.id)

    publisher.post_entry(minutes=60)

    assert parent_chat.get_latest_message()["quoted_feedback"] is None


def test_reply_to_deleted_feedback_is_sent_without_a_quote(parent_chat, publisher, feedback):
    publisher.post_entry(minutes=60)

    response = parent_chat.send_message(quoted_feedback_id=feedback.id)

    assert response.json()["quoted_feedback"] is None


def test_feedback_about_another_student_is_not_quoted(teacher_chat, academy):
    feedback = FeedbackFactory(student=StudentFactory(academy=academy))

    response = teacher_chat.send_message(quoted_feedback_id=feedback.id)

    assert response.json()["quoted_feedback"] is None


def test_quote_shows_the_title_of_a_project(parent_chat, teacher_chat, student, unit):
    project = ProjectFactory(student=student, unit=unit, title="Maze Runner")

    parent_chat.send_message(quoted_project_id=project.id)

    assert teacher_chat.get_latest_message()["quoted_project"]["title"] == "Maze Runner"


def test_quote_disappears_with_its_project(parent_chat, teacher_client, student, unit):
    project = ProjectFactory(student=student, unit=unit)
    parent_chat.send_message(quoted_project_id=project.id)

    teacher_client.delete(f"/projects/{project.id}")

    assert parent_chat.get_latest_message()["quoted_project"] is None


def test_quote_of_a_draft_has_the_current_text_of_feedback(parent_chat, publisher, feedback):
    publisher.post_entry(feedback={"comment": "Loops were hard."})

    page = parent_chat.get_page(draft_quote_id=feedback.id)

    assert page["draft_quote_text"] == "Loops were hard."


def test_quote_of_a_draft_has_the_title_of_a_project(parent_chat, student, unit):
    project = ProjectFactory(student=student, unit=unit, title="Maze Runner")

    assert parent_chat.get_page(draft_quote_id=project.id)["draft_quote_text"] == "Maze Runner"


def test_quote_of_a_draft_disappears_with_its_feedback(parent_chat, publisher, feedback):
    publisher.post_entry(minutes=60)

    assert parent_chat.get_page(draft_quote_id=feedback.id)["draft_quote_text"] is None
