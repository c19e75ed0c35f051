"""Bounds the XML that openpyxl parses. An element of 4 bytes costs it 400 bytes of memory."""

import io
from collections.abc import Collection
from typing import IO, Literal
from zipfile import ZipFile, ZipInfo

from defusedxml.ElementTree import XMLParser

from codetrail.rosters.parsing.errors import RosterTooLargeError, WorkbookTooComplexError

MAX_LOADED_ELEMENT_COUNT = 100_000
# Of all reads together. openpyxl reads a sheet twice, and many sheets can name one member.
MAX_PARSED_ELEMENT_COUNT = 1_500_000
MAX_READ_COUNT = 500
# openpyxl releases a row or a shared string after it has read the element's end tag.
STREAMED_TAGS = ("row", "si")


class WorkbookArchive(ZipFile):
    """Counts the elements of a member before openpyxl reads it."""

    def __init__(self, content: bytes, *, max_uncompressed_size: int) -> None:
        super().__init__(io.BytesIO(content))
        self._remaining_element_count = MAX_PARSED_ELEMENT_COUNT
        self._read_count = 0
        # zipfile reads no more than a member's declared `file_size`.
        if sum(member.file_size for member in self.infolist()) > max_uncompressed_size:
            raise RosterTooLargeError

    def read(self, name: str | ZipInfo, pwd: bytes | None = None) -> bytes:
        return self._read_member(name, streamed_tags=())

    def open(
        self,
        name: str | ZipInfo,
        mode: Literal["r", "w"] = "r",
        pwd: bytes | None = None,
        *,
        force_zip64: bool = False,
    ) -> IO[bytes]:
        return io.BytesIO(self._read_member(name, streamed_tags=STREAMED_TAGS))

    def _read_member(self, name: str | ZipInfo, *, streamed_tags: Collection[str]) -> bytes:
        self._read_count += 1
        if self._read_count > MAX_READ_COUNT:
            raise WorkbookTooComplexError
        with super().open(name) as member:
            xml = member.read()
        counter = _ElementCounter(self._remaining_element_count, streamed_tags)
        XMLParser(target=counter).feed(xml)
        self._remaining_element_count = counter.remaining_count
        return xml


class _ElementCounter:
    """A parser target that builds no tree."""

    def __init__(self, remaining_count: int, streamed_tags: Collection[str]) -> None:
        self.remaining_count = remaining_count
        self._streamed_tags = streamed_tags
        self._loaded_count = 0
        # For each open element, `_loaded_count` before its start tag.
        self._start_counts: list[int] = []

    def start(self, tag: str, attributes: dict[str, str]) -> None:
        self._start_counts.append(self._loaded_count)
        self._loaded_count += 1
        self.remaining_count -= 1
        if self._loaded_count > MAX_LOADED_ELEMENT_COUNT or self.remaining_count < 0:
            raise WorkbookTooComplexError

    def end(self, tag: str) -> None:
        start_count = self._start_counts.pop()
        if tag.rpartition("}")[2] in self._streamed_tags:
            self._loaded_count = start_count
