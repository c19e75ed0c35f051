"""Builds the input of the pure calculations. `day` and `hour` are in June 2026."""

from datetime import UTC, date, datetime
from uuid import UUID

from hypothesis import strategies as st

from codetrail.learning.problems import AttemptRecord
from codetrail.learning.scores import ScoreRecord

UNIT_ID = UUID(int=1)


def build_attempt(*, correct, attempts, title="FizzBuzz", unit_id=UNIT_ID, day=1, hour=12):
    return AttemptRecord(
        unit_id, title, attempts, correct, date(2026, 6, day), _build_publish_time(hour)
    )


def build_score(score, *, day=1, hour=12):
    return ScoreRecord(UNIT_ID, score, date(2026, 6, day), _build_publish_time(hour))


def _build_publish_time(hour):
    return datetime(2026, 6, 30, hour, tzinfo=UTC)


@st.composite
def _generate_attempt(draw):
    attempts = draw(st.integers(1, 10))
    return build_attempt(
        correct=draw(st.integers(0, attempts)),
        attempts=attempts,
        title=draw(st.sampled_from(["FizzBuzz", " fizzbuzz", "Maze"])),
        day=draw(st.integers(1, 20)),
    )


attempt_lists = st.lists(_generate_attempt(), min_size=1)
