def add_base_version(body, row):
    """Return `body` as an edit of the stored state of `row`, unless it has a `base_version`."""
    return {"base_version": type(row).objects.get(id=row.id).version, **body}
