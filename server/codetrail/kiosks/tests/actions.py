"""Requests that the kiosk tests share."""

from codetrail.kiosks.numbers import append_check_digit

# The number of the `student` fixture.
NUMBER = "5724"
UNUSED_NUMBERS = [append_check_digit(str(payload)) for payload in range(900, 1000)]


def post_number(client, action, number=NUMBER):
    """`action` is "lookup", "arrive" or "leave"."""
    return client.post(f"/kiosk/{action}", {"number": number})


def fetch_state(client, number=NUMBER):
    """Return the state of the visit, or the code of the error."""
    body = post_number(client, "lookup", number).json()
    return body.get("state") or body["code"]


def post_wrong_numbers(client, count, action="lookup"):
    for number in UNUSED_NUMBERS[:count]:
        post_number(client, action, number)
