import pytest

from codetrail.core.encryption import decrypt_text
from codetrail.learning.tests.grading.publisher import build_full_entry
from tests.database import execute_sql


@pytest.mark.parametrize(
    ("table", "column", "expected_text"),
    [
        ("studysession", "minutes", "120"),
        ("studysession", "xp", "180"),
        ("unitstatuschange", "status", "completed"),
        ("unitprogress", "status", "completed"),
        ("assessment", "score", "92"),
        ("problemattempt", "problem_title", "Countdown"),
        ("problemattempt", "attempts", "6"),
        ("problemattempt", "correct", "1"),
        ("feedback", "comment", "Good."),
        ("feedback", "attitude", "4"),
        ("feedback", "strengths", "Focus"),
        ("feedback", "improvements", "Ranges"),
        ("homework", "text", "Finish the maze."),
    ],
)
def test_published_value_is_stored_encrypted(publisher, unit, table, column, expected_text):
    publisher.post_entry(**build_full_entry(unit))

    [ciphertext] = execute_sql(f"SELECT {column} FROM learning_{table}")

    assert decrypt_text(ciphertext) == expected_text
