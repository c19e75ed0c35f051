from django.utils import timezone

from tests.database import execute_sql


def test_timestamp_is_read_in_utc_whatever_the_active_time_zone(db):
    with timezone.override("Asia/Seoul"):
        [value] = execute_sql("SELECT '2026-06-01 15:00:00.000001+09'::timestamptz")

    assert value.isoformat() == "2026-06-01T06:00:00.000001+00:00"
