"""Checks an uploaded image and re-encodes it without its metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from legato.core.errors import ErrorCode, FieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
IMAGE_SIDE_PX = 2048
THUMBNAIL_SIDE_PX = 480
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedImage:
    image: BytesIO
    thumbnail: BytesIO


class TooManyPixelsError(FieldError):
    def __init__(self) -> None:
        message = f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels."
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, "file", message, status=413)


def reencode_image(file: IO[bytes]) -> EncodedImage:
    try:
        image = decode_image(file)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "The file is not a complete JPEG, PNG or WebP image."
        raise FieldError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "file", message, status=415) from error
    return EncodedImage(encode_jpeg(image), encode_jpeg(scale_down(image, THUMBNAIL_SIDE_PX)))


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return upright RGB pixels on white, at most `IMAGE_SIDE_PX` on a side."""
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
        raise TooManyPixelsError
    # Lets the JPEG decoder skip resolution that would be discarded.
    source.draft(None, (IMAGE_SIDE_PX, IMAGE_SIDE_PX))
    ImageOps.exif_transpose(source, in_place=True)
    pixels = source if source.mode in ("RGB", "RGBA") else source.convert("RGBA")
    upright = scale_down(pixels, IMAGE_SIDE_PX).convert("RGBA")
    # A new image carries none of the source's EXIF, XMP or comments.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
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
