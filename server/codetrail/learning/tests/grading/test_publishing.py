from dataclasses import replace
from datetime import timedelta
from functools import partial

from django.utils import timezone

from codetrail.learning.models import Assessment, GradeEntry, ProblemAttempt
from codetrail.learning.tests.grading.publisher import FEEDBACK, PROBLEM, build_full_entry
from tests.clients import count_queries


def get_weak_reason(parent_client, student):
    [course_results] = parent_client.get(f"/students/{student.id}/results").json()
    return course_results["unit_results"][0]["weak_reason"]


def test_publish_stores_the_study_session(publisher):
    [entry] = publisher.post_entry(minutes=120, xp=180).json()

    assert (entry["minutes"], entry["xp"]) == (120, 180)


def test_publish_stores_the_unit_results(publisher, unit):
    [entry] = publisher.post_unit(unit, status="completed", score=92, problems=[PROBLEM]).json()

    assert entry["units"] == [
        {
            "unit_id": str(unit.id),
            "status": "completed",
            "is_status_class_wide": False,
            "score": 92,
            "problems": [PROBLEM],
        }
    ]


def test_publish_stores_the_feedback(publisher):
    [entry] = publisher.post_entry(feedback=FEEDBACK).json()

    assert entry["feedback"].items() >= FEEDBACK.items()


def test_blank_minutes_stay_blank(publisher):
    [entry] = publisher.post_entry(minutes=None, xp=50).json()

    assert entry["minutes"] is None


def test_blank_score_saves_no_assessment(publisher, unit):
    publisher.post_unit(unit, status="completed", score=None)

    assert Assessment.objects.count() == 0


def test_score_of_zero_is_saved(publisher, unit):
    publisher.post_unit(unit, score=0)

    assert Assessment.objects.get().score == 0


def test_problem_without_counts_is_not_saved(publisher, unit):
    publisher.post_unit(unit, problems=[{"title": "FizzBuzz"}, PROBLEM])

    assert ProblemAttempt.objects.get().problem_title == "Countdown"


def test_second_publish_edits_the_results(publisher, unit):
    publisher.post_unit(unit, score=55, problems=[PROBLEM])

    publisher.post_unit(unit, score=70, problems=[PROBLEM])

    assert (Assessment.objects.get().score, ProblemAttempt.objects.count()) == (70, 1)


def test_another_date_keeps_the_earlier_results(publisher, unit):
    publisher.post_unit(unit, date="2026-05-31", score=55)

    publisher.post_unit(unit, score=70)

    assert [row.score for row in Assessment.objects.order_by("taken_at")] == [55, 70]


def test_blank_input_deletes_the_entry(publisher, unit):
    publisher.post_entry(**build_full_entry(unit))

    publisher.post_entry()

    assert GradeEntry.objects.count() == 0


def test_publish_keeps_the_entries_of_other_students(publisher, create_classmate):
    publisher.post_entry(minutes=30)

    replace(publisher, student=create_classmate()).post_entry(minutes=45)

    assert GradeEntry.objects.count() == 2


def test_score_added_by_a_later_publish_clears_low_accuracy(
    publisher, unit, parent_client, student, time_machine
):
    publisher.post_unit(unit, problems=[PROBLEM])
    time_machine.shift(timedelta(minutes=5))

    publisher.post_unit(unit, score=70, problems=[PROBLEM])

    assert get_weak_reason(parent_client, student) is None


def test_unrelated_edit_does_not_clear_low_accuracy(
    publisher, unit, parent_client, student, time_machine
):
    publisher.post_unit(unit, score=70, problems=[PROBLEM])
    time_machine.shift(timedelta(minutes=5))

    publisher.post_unit(unit, status="completed", score=70, problems=[PROBLEM])

    assert get_weak_reason(parent_client, student) == "low_accuracy"


def test_entry_can_be_deleted_after_consent_is_withdrawn(publisher, student):
    publisher.post_entry(minutes=30)
    student.consents.update(withdrawn_at=timezone.now())

    assert publisher.post_entry().json() == []


def test_result_of_an_archived_unit_can_be_edited(publisher, unit, course):
    publisher.post_unit(unit, score=55)
    course.units.update(archived=True)

    assert publisher.post_unit(unit, score=65).status_code == 200


def test_query_count_does_not_grow_with_students(publisher, unit, create_classmate):
    entries = [{"student_id": create_classmate().id, **build_full_entry(unit)} for _ in range(9)]

    expected_count = count_queries(partial(publisher.post_entries, entries[:1]))

    assert count_queries(partial(publisher.post_entries, entries[1:])) == expected_count
