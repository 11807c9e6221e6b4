"""Reads the track file: a ZIP archive whose `track.json` holds delta-coded integer columns."""

import os
import zlib
from array import array
from collections.abc import Iterator, Sequence
from io import BytesIO
from typing import IO, NamedTuple
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

import ijson

from legato.core.errors import ErrorCode, FieldError
from legato.core.http import BYTES_PER_MB

ENTRY_NAME = "track.json"
SUPPORTED_VERSION = 1
MAX_EXPANDED_MB = 200
MAX_DIRECTORY_BYTES = 64 * 1024
MAX_NESTING_DEPTH = 8
# Two months of driving, and 120 MB of columns.
MAX_FIX_COUNT = 5_000_000
# What `zipfile` raises on damaged, encrypted or exotic archives.
ARCHIVE_ERRORS = (BadZipFile, EOFError, KeyError, OSError, RuntimeError, ValueError, zlib.error)

# The key in each enclosing object, and None for each enclosing array.
JsonPath = tuple[object, ...]


class FixColumns(NamedTuple):
    """Each value is the difference from the one before: milliseconds and microdegrees."""

    t: Sequence[int]
    lat: Sequence[int]
    lon: Sequence[int]


class InvalidTrackError(FieldError):
    def __init__(self) -> None:
        message = f"The file is not a ZIP archive with a valid {ENTRY_NAME}."
        super().__init__(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "file", message, status=415)


def check_track_archive(file: IO[bytes]) -> None:
    """Check the archive's directory without expanding anything.

    The directory ends the file. `zipfile` gets only that end, so a directory of half a million
    entries is refused instead of parsed.
    """
    file.seek(max(0, file.seek(0, os.SEEK_END) - MAX_DIRECTORY_BYTES))
    try:
        with ZipFile(BytesIO(file.read())) as archive:
            get_track_entry(archive)
    except ARCHIVE_ERRORS as error:
        raise InvalidTrackError from error


def read_fix_columns(file: IO[bytes]) -> FixColumns:
    try:
        with ZipFile(file) as archive, archive.open(get_track_entry(archive)) as content:
            return parse_fix_columns(content)
    except (*ARCHIVE_ERRORS, OverflowError, ijson.JSONError) as error:
        raise InvalidTrackError from error


def get_track_entry(archive: ZipFile) -> ZipInfo:
    """`zipfile` stops reading an entry at the size that is checked here."""
    entry = archive.getinfo(ENTRY_NAME)
    if entry.compress_type not in (ZIP_DEFLATED, ZIP_STORED):
        raise InvalidTrackError
    if entry.file_size > MAX_EXPANDED_MB * BYTES_PER_MB:
        message = f"The expanded track exceeds the limit of {MAX_EXPANDED_MB} MB."
        raise FieldError(ErrorCode.PAYLOAD_TOO_LARGE, "file", message, status=413)
    return entry


def parse_fix_columns(content: IO[bytes]) -> FixColumns:
    version = None
    columns: dict[JsonPath, array[int]] = {
        ("fixes", name, None): array("q") for name in FixColumns._fields
    }
    for path, value in stream_json_values(content):
        if path == ("version",):
            version = value
        elif (column := columns.get(path)) is not None:
            if not isinstance(value, int) or len(column) == MAX_FIX_COUNT:
                raise InvalidTrackError
            column.append(value)
    if version != SUPPORTED_VERSION or len(set(map(len, columns.values()))) != 1:
        raise InvalidTrackError
    return FixColumns(*columns.values())


def stream_json_values(content: IO[bytes]) -> Iterator[tuple[JsonPath, object]]:
    """Parsed whole, a track at the size limit would take gigabytes of memory."""
    path: JsonPath = ()
    for event, value in ijson.basic_parse(content, buf_size=BYTES_PER_MB, use_float=True):
        if event in ("start_map", "start_array"):
            if len(path) == MAX_NESTING_DEPTH:
                raise InvalidTrackError
            path = (*path, None)
        elif event in ("end_map", "end_array"):
            path = path[:-1]
        elif event == "map_key":
            path = (*path[:-1], value)
        else:
            yield path, value
