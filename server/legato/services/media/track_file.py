"""Reads the track file: a ZIP archive whose `track.json` holds delta-coded integer columns."""

import zlib
from typing import IO, Annotated, Literal
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from pydantic import BaseModel, Field, ValidationError

from legato.core.errors import ErrorCode, FieldError
from legato.core.http import BYTES_PER_MB

ENTRY_NAME = "track.json"
MAX_EXPANDED_MB = 200
# What `zipfile` raises on damaged, encrypted or exotic archives.
ARCHIVE_ERRORS = (BadZipFile, EOFError, KeyError, OSError, RuntimeError, ValueError, zlib.error)

Column = Annotated[list[Annotated[int, Field(ge=-(2**53), le=2**53)]], Field(fail_fast=True)]


class FixColumns(BaseModel):
    """Each value is the difference from the one before: milliseconds and microdegrees."""

    t: Column
    lat: Column
    lon: Column


class TrackFile(BaseModel):
    version: Literal[1]
    fixes: FixColumns


class InvalidTrackError(FieldError):
    def __init__(self) -> None:
        message = f"The file is not a ZIP archive with a valid {ENTRY_NAME}."
        super().__init__(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "file", message, status=415)


def check_track_archive(file: IO[bytes]) -> None:
    """Check the archive's directory without expanding anything."""
    try:
        with ZipFile(file) as archive:
            get_track_entry(archive)
    except ARCHIVE_ERRORS as error:
        raise InvalidTrackError from error


def read_fix_columns(file: IO[bytes]) -> FixColumns:
    try:
        with ZipFile(file) as archive:
            entry = get_track_entry(archive)
            # An explicit size bounds the expansion of an entry that understates its own.
            with archive.open(entry) as content:
                fixes = TrackFile.model_validate_json(content.read(entry.file_size)).fixes
    except (*ARCHIVE_ERRORS, ValidationError) as error:
        raise InvalidTrackError from error
    if not len(fixes.t) == len(fixes.lat) == len(fixes.lon):
        raise InvalidTrackError
    return fixes


def get_track_entry(archive: ZipFile) -> ZipInfo:
    entry = archive.getinfo(ENTRY_NAME)
    if entry.compress_type not in (ZIP_DEFLATED, ZIP_STORED):
        raise InvalidTrackError
    if entry.file_size > MAX_EXPANDED_MB * BYTES_PER_MB:
        message = f"The expanded track exceeds the limit of {MAX_EXPANDED_MB} MB."
        raise FieldError(ErrorCode.PAYLOAD_TOO_LARGE, "file", message, status=413)
    return entry
