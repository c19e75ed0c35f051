"""Earlier input that the app offers as chips."""

import re
from collections import Counter
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from itertools import islice
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.courses.models import Unit
from codetrail.learning.models import Feedback
from codetrail.learning.name_mentions import NameFinder
from codetrail.learning.problems import normalize_problem_title
from codetrail.learning.selectors.feedback_feed import FEEDBACK_ORDERING

RECENT_ROW_COUNT = 200
MAX_TITLE_COUNT = 12
MAX_PHRASE_COUNT = 6
MAX_PHRASE_LENGTH = 60
SENTENCE_SEPARATOR = re.compile(r"(?<=[.!?])\s+|\n")


@dataclass(frozen=True)
class RecentPhrases:
    comment: list[str]
    strengths: list[str]
    improvements: list[str]


def list_problem_titles(*, unit: Unit) -> list[str]:
    """Return the distinct titles of the latest problems of `unit`, newest first."""
    rows = unit.problem_attempts.order_by("-published_at", "index")[:RECENT_ROW_COUNT]
    titles: dict[str, str] = {}
    for title in rows.values_list("problem_title", flat=True):
        titles.setdefault(normalize_problem_title(title), title)
    return list(titles.values())[:MAX_TITLE_COUNT]


def get_last_comments(*, student_ids: Collection[UUID], sheet_date: date) -> dict[UUID, str]:
    """Return, by student id, the latest comment before `sheet_date`."""
    rows = Feedback.objects.filter(student__in=student_ids, class_date__lt=sheet_date)
    latest_rows = rows.order_by("student_id", *FEEDBACK_ORDERING).distinct("student_id")
    return dict(latest_rows.values_list("student_id", "comment"))


def get_recent_phrases(*, teacher: User, student_names: Iterable[str]) -> RecentPhrases:
    feedback = Feedback.objects.filter(teacher=teacher).order_by("-created_at")
    rows = feedback.values_list("comment", "strengths", "improvements", named=True)[
        :RECENT_ROW_COUNT
    ]
    name_finder = NameFinder(student_names)
    return RecentPhrases(
        comment=_select_phrases([row.comment for row in rows], name_finder),
        strengths=_select_phrases([row.strengths for row in rows], name_finder),
        improvements=_select_phrases([row.improvements for row in rows], name_finder),
    )


def _select_phrases(texts: list[str], name_finder: NameFinder) -> list[str]:
    """Return the most frequent short sentences. One that names any student is not reusable."""
    counts = Counter(
        sentence.removesuffix(".")
        for text in texts
        for sentence in SENTENCE_SEPARATOR.split(text)
        if 1 < len(sentence) <= MAX_PHRASE_LENGTH
    )
    phrases = (
        phrase for phrase, _ in counts.most_common() if not name_finder.contains_name(phrase)
    )
    return list(islice(phrases, MAX_PHRASE_COUNT))
