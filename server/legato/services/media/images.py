"""Checks an uploaded image and re-encodes it without its metadata."""

import math
from dataclasses import dataclass
from io import BytesIO
from itertools import product
from typing import IO

from PIL import ExifTags, Image, ImageOps

from legato.core.errors import ErrorCode, FieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
# Pillow's WebP decoder holds three full-size copies and cannot decode at a lower resolution.
MAX_WEBP_MEGAPIXELS = 25
# JPEG's own limit. Pillow allocates per row, so a thinner image costs far more than its pixels.
MAX_SOURCE_SIDE_PX = 65_535
IMAGE_SIDE_PX = 2048
THUMBNAIL_SIDE_PX = 480
REDUCED_TILE_SIDE_PX = 256
JPEG_QUALITY = 85
ORIENTATION_TAG = ExifTags.Base.Orientation


@dataclass(frozen=True)
class EncodedImage:
    image: BytesIO
    thumbnail: BytesIO


class TooManyPixelsError(FieldError):
    def __init__(self) -> None:
        message = (
            f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels "
            f"({MAX_WEBP_MEGAPIXELS} for WebP) or {MAX_SOURCE_SIDE_PX} pixels on a side."
        )
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, "file", message, status=413)


def reencode_image(file: IO[bytes]) -> EncodedImage:
    try:
        image = decode_image(file)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        message = "The file is not a complete JPEG, PNG or WebP image."
        raise FieldError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "file", message, status=415) from error
    return EncodedImage(encode_jpeg(image), encode_jpeg(scale_down(image, THUMBNAIL_SIDE_PX)))


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return upright RGB pixels on white, at most `IMAGE_SIDE_PX` on a side."""
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    megapixels = source.width * source.height / 1_000_000
    max_megapixels = MAX_WEBP_MEGAPIXELS if source.format == "WEBP" else MAX_MEGAPIXELS
    if megapixels > max_megapixels or max(source.size) > MAX_SOURCE_SIDE_PX:
        raise TooManyPixelsError
    # Lets the JPEG decoder skip resolution that would be discarded.
    source.draft(None, (IMAGE_SIDE_PX, IMAGE_SIDE_PX))
    image = scale_down(flatten_and_reduce(source), IMAGE_SIDE_PX)
    image.getexif()[ORIENTATION_TAG] = source.getexif().get(ORIENTATION_TAG, 1)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def flatten_and_reduce(source: Image.Image) -> Image.Image:
    """Draw `source` on white, reduced by a whole factor to no less than `IMAGE_SIDE_PX`.

    It is converted tile by tile, because a second full-size copy would take 200 MB. The new image
    carries none of the source's EXIF, XMP or comments.
    """
    factor = max(1, max(source.size) // IMAGE_SIDE_PX)
    width, height = source.size
    image = Image.new("RGB", (math.ceil(width / factor), math.ceil(height / factor)), "white")
    step_px = REDUCED_TILE_SIDE_PX * factor
    for left, top in product(range(0, width, step_px), range(0, height, step_px)):
        box = (left, top, min(left + step_px, width), min(top + step_px, height))
        tile = source.crop(box).convert("RGBA").reduce(factor)
        image.paste(tile, (left // factor, top // factor), mask=tile)
    return image


def scale_down(image: Image.Image, max_side_px: int) -> Image.Image:
    """`Image.thumbnail` would round the short side of a very thin image to zero."""
    scale = min(1, max_side_px / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, reducing_gap=2)


def encode_jpeg(image: Image.Image) -> BytesIO:
    file = BytesIO()
    image.save(file, "JPEG", quality=JPEG_QUALITY)
    return file
