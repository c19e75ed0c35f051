def calculate_percent(*, part: int, total: int) -> int | None:
    """Return `part` as a percentage of `total`, rounded down, or None if `total` is 0."""
    return None if total == 0 else part * 100 // total
