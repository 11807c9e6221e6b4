from io import BytesIO
from typing import Any

import pytest
from flask.testing import FlaskClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.support.accounts import create_account
from tests.support.client import read_error, read_json
from tests.support.factories import post_media, upload_image
from tests.support.payloads import build_image_file, build_track_file, build_zip_file
from tests.support.rows import list_media_files

UNSUPPORTED = (415, "unsupported_media_type")
VALID_FILES = [
    *(("image", build_image_file(image_format=name)) for name in ("JPEG", "PNG", "WEBP")),
    ("track", build_track_file()),
]


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    file = BytesIO()
    image.save(file, image_format, **options)
    return file.getvalue()


def upload_and_download(content: bytes, url_field: str = "url") -> Image.Image:
    account = create_account()
    media = read_json(post_media(account, "image", content), 201)
    return Image.open(BytesIO(account.client.get(media[url_field]).data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_is_reencoded_as_jpeg(image_format: str) -> None:
    assert upload_and_download(build_image_file(image_format=image_format)).format == "JPEG"


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("P", "PNG"), ("LA", "PNG"), ("1", "PNG"), ("I;16", "PNG"), ("CMYK", "JPEG"), ("L", "JPEG")],
)
def test_large_image_of_any_colour_mode_is_accepted(mode: str, image_format: str) -> None:
    content = encode_image(Image.new(mode, (9000, 90)), image_format)

    assert upload_and_download(content).mode == "RGB"


def test_very_thin_image_keeps_one_row_of_pixels() -> None:
    assert upload_and_download(build_image_file((9000, 1)), "thumbnailUrl").size == (480, 1)


def test_multi_picture_jpeg_is_accepted() -> None:
    frame = Image.new("RGB", (8, 8))
    content = encode_image(frame, "MPO", save_all=True, append_images=[frame])

    assert upload_and_download(content).format == "JPEG"


def test_transparency_becomes_white() -> None:
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert upload_and_download(content).getpixel((0, 0)) == (255, 255, 255)


def test_orientation_is_applied() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)

    assert upload_and_download(content).size == (20, 40)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_metadata_is_removed(url_field: str) -> None:
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    content = encode_image(Image.new("RGB", (8, 8)), "JPEG", exif=exif, comment="Home", xmp=b"<x/>")

    image = upload_and_download(content, url_field)

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp"})


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("url", (2048, 1024)), ("thumbnailUrl", (480, 240))]
)
def test_large_image_is_scaled_down(url_field: str, expected_size: tuple[int, int]) -> None:
    assert upload_and_download(build_image_file((3000, 1500)), url_field).size == expected_size


def test_image_is_served_without_a_token_and_cached_privately(client: FlaskClient) -> None:
    response = client.get(upload_image(create_account()))

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("image", b"text", id="text as image"),
        pytest.param("image", build_image_file(image_format="GIF"), id="GIF"),
        pytest.param("image", build_image_file((800, 600))[:-2000], id="truncated JPEG"),
        pytest.param("track", b"text", id="text as track"),
        pytest.param("track", build_zip_file("{}", "other.json"), id="archive without a track"),
    ],
)
def test_unsupported_file_is_refused_and_not_stored(kind: str, content: bytes) -> None:
    assert read_error(post_media(create_account(), kind, content)) == UNSUPPORTED
    assert list_media_files() == []


@settings(max_examples=60, suppress_health_check=list(HealthCheck))
@given(st.sampled_from(VALID_FILES), st.integers(0, 10_000), st.integers(0, 255))
def test_damaged_file_never_causes_a_server_error(
    valid_file: tuple[str, bytes], offset: int, value: int
) -> None:
    kind, content = valid_file[0], bytearray(valid_file[1])
    content[offset % len(content)] = value

    assert post_media(create_account(), kind, bytes(content)).status_code in (201, 413, 415)


def test_upload_without_a_file_is_refused() -> None:
    response = create_account().client.post("/v1/media", data={"kind": "image", "file": "text"})

    assert read_json(response, 422)["fields"].keys() == {"file"}


def test_image_whose_file_is_gone_is_not_found(client: FlaskClient) -> None:
    url = upload_image(create_account())
    for path in list_media_files():
        path.unlink()

    assert read_error(client.get(url)) == (404, "not_found")
