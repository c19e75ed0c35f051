from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from itertools import takewhile
from uuid import UUID

from codetrail.learning.selectors.latest_grades import get_attitude_feedback

MIN_LOW_ATTITUDE_STREAK = 3
MAX_LOW_ATTITUDE = 2
# An attitude is optional, so without this limit a streak could stay listed indefinitely.
ATTITUDE_LOOKBACK = timedelta(days=90)


def get_low_attitude_streaks(*, student_ids: Collection[UUID], today: date) -> dict[UUID, int]:
    """Return, by student id, the number of low attitudes since the last better one, if 3 or more.

    Feedback without an attitude neither extends nor ends a streak.
    """
    feedback = get_attitude_feedback().filter(
        student__in=student_ids, class_date__gte=today - ATTITUDE_LOOKBACK
    )
    attitudes = defaultdict(list)
    for student_id, attitude in feedback.values_list("student", "attitude"):
        attitudes[student_id].append(attitude)
    streaks = {}
    for student_id, values in attitudes.items():
        low_attitudes = list(takewhile(is_low_attitude, values))
        if len(low_attitudes) >= MIN_LOW_ATTITUDE_STREAK:
            streaks[student_id] = len(low_attitudes)
    return streaks


def is_low_attitude(attitude: int | None) -> bool:
    return attitude is not None and attitude <= MAX_LOW_ATTITUDE
