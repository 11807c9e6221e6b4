"""Inputs at and past the API's limits, for the tests and the benchmarks."""

import json
import sys
from collections.abc import Callable
from io import BytesIO
from typing import Any, NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image

from legato.core.http import BYTES_PER_MB
from tests.support.payloads import build_drive_body, build_image_file, build_zip_file

MEMORY_CAP_MB = 512
CAPPED_PYTHON = ["sh", "-c", f'ulimit -d {MEMORY_CAP_MB * 1024} && exec "$@"', "sh", sys.executable]


class RefusedFile(NamedTuple):
    kind: str
    build_content: Callable[[], bytes]
    expected_status: int
    expected_limit: str


def encode_drive(**fields: Any) -> bytes:
    return json.dumps(build_drive_body(**fields), separators=(",", ":")).encode()


def build_expanding_track(expanded_mb: int) -> bytes:
    """A track of one-digit values, which holds the most values per expanded byte."""
    file = BytesIO()
    archive = ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1)
    with archive, archive.open("track.json", "w") as entry:
        entry.write(b'{"version":1,"fixes":{"lat":[0],"lon":[0],"t":[')
        for _ in range(expanded_mb):
            entry.write(b"1," * (BYTES_PER_MB // 2))
        entry.write(b"1]}}")
    return file.getvalue()


def build_archive_of_many_entries() -> bytes:
    """Repeat the directory record of a one-entry archive up to the size limit."""
    archive = build_zip_file("", "a")
    start, end = archive.index(b"PK\x01\x02"), archive.index(b"PK\x05\x06")
    directory = archive[start:end] * (24 * BYTES_PER_MB // (end - start))
    end_record = bytearray(archive[end:])
    end_record[12:16] = len(directory).to_bytes(4, "little")
    return archive[:start] + directory + end_record


def build_webp(size: tuple[int, int]) -> bytes:
    file = BytesIO()
    Image.new("RGBA", size, "orange").save(file, "WEBP", method=0)
    return file.getvalue()


def build_png(mode: str, size: tuple[int, int]) -> bytes:
    file = BytesIO()
    Image.new(mode, size).save(file, "PNG")
    return file.getvalue()


def build_oversized_drive() -> bytes:
    return encode_drive(polyline=["?" * 4 * BYTES_PER_MB])


# Within the size limit, and invalid.
COSTLY_JSON_BODIES: dict[str, Callable[[], bytes]] = {
    "deep nesting": lambda: b"[" * 4_000_000,
    "long number": lambda: b"9" * 4_000_000,
    "many invalid objects": lambda: encode_drive(moments=[{}] * 1_300_000),
    "many invalid items": lambda: encode_drive(polyline=[0] * 2_000_000),
}
REFUSED_FILES = {
    "25 MB": RefusedFile("track", lambda: bytes(25 * BYTES_PER_MB + 1), 413, "25 MB"),
    "30 MB": RefusedFile("track", lambda: bytes(30 * BYTES_PER_MB), 413, "25 MB"),
    "expands to 200 MB": RefusedFile("track", lambda: build_expanding_track(200), 413, "200 MB"),
    "many entries": RefusedFile("track", build_archive_of_many_entries, 415, "track.json"),
    "15 MB": RefusedFile("image", lambda: bytes(15 * BYTES_PER_MB + 1), 413, "15 MB"),
    "50 megapixels": RefusedFile(
        "image", lambda: build_png("1", (10_000, 5001)), 413, "50 megapixels"
    ),
    "196 megapixels": RefusedFile(
        "image", lambda: build_png("1", (14_000, 14_000)), 413, "50 megapixels"
    ),
    "25 megapixels of WebP": RefusedFile(
        "image", lambda: build_webp((5000, 5001)), 413, "25 for WebP"
    ),
    "thin": RefusedFile("image", lambda: build_png("1", (1, 70_000)), 413, "65535 pixels"),
    "GIF": RefusedFile(
        "image", lambda: build_image_file(image_format="GIF"), 415, "JPEG, PNG or WebP"
    ),
}
