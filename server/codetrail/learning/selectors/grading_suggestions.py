"""Earlier input that the app offers as chips."""

import re
from collections import Counter
from dataclasses import dataclass

from codetrail.accounts.models import User
from codetrail.courses.models import Unit
from codetrail.learning.models import Feedback
from codetrail.learning.problems import normalize_problem_title
from codetrail.students.name_search import normalize_name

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


def get_recent_phrases(*, teacher: User) -> RecentPhrases:
    recent_feedback = Feedback.objects.filter(teacher=teacher).order_by("-created_at")
    rows = recent_feedback.values_list("student__name", "comment", "strengths", "improvements")
    rows = rows[:RECENT_ROW_COUNT]
    return RecentPhrases(
        comment=_select_phrases([(name, comment) for name, comment, _, _ in rows]),
        strengths=_select_phrases([(name, strengths) for name, _, strengths, _ in rows]),
        improvements=_select_phrases([(name, improvements) for name, _, _, improvements in rows]),
    )


def _select_phrases(names_and_texts: list[tuple[str, str]]) -> list[str]:
    """Return the most frequent short sentences. One that names its student is not reusable."""
    counts = Counter(
        sentence.removesuffix(".")
        for student_name, text in names_and_texts
        for sentence in SENTENCE_SEPARATOR.split(text)
        if 1 < len(sentence) <= MAX_PHRASE_LENGTH and not _contains_name(sentence, student_name)
    )
    return [phrase for phrase, _ in counts.most_common(MAX_PHRASE_COUNT)]


def _contains_name(text: str, student_name: str) -> bool:
    first_name, separator, _ = student_name.partition(" ")
    # A name without a space, as in Korean, starts with a one-character family name.
    given_name = first_name if separator else student_name[1:]
    return normalize_name(given_name) in normalize_name(text)
