"""Storage formats 1 and 2 have plain files. test_upgrade.py checks that they still open."""

import pytest

from codetrail.notices.models import Attachment

pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("upgrade")]


def test_no_file_is_plain_after_upgrade(media_directory):
    contents = [path.read_bytes() for path in media_directory.glob("*/*")]

    assert {content.startswith(b"%PDF") for content in contents} == {False}


def test_each_attachment_has_its_own_key_after_upgrade():
    keys = list(Attachment.objects.values_list("encryption_key", flat=True))

    assert len(set(keys)) == len(keys) > 1
