import re

# Mail apps link host names and addresses. IDNA also reads the three CJK full stops as dots.
HOST_SEPARATOR = r"[.@\u3002\uff0e\uff61](?=[^\s.,)”’])"
# The colon of a URI scheme, but not that of a time.
SCHEME_SEPARATOR = r"(?<!\d):(?=\S)"
LINK_SEPARATOR = re.compile(f"{HOST_SEPARATOR}|{SCHEME_SEPARATOR}")


def break_links(text: str) -> str:
    """Insert spaces so that no mail app displays a part of `text` as a link."""
    return LINK_SEPARATOR.sub(r"\g<0> ", text)
