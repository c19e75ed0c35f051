"""Re-encodes an uploaded image as an upright JPEG without metadata, and makes its thumbnail."""

from contextlib import suppress
from dataclasses import dataclass
from fractions import Fraction
from io import BytesIO
from math import ceil
from threading import Lock

from django.utils.translation import gettext_lazy as _
from PIL import ExifTags, Image, ImageCms, ImageOps

from codetrail.core.errors import ApiError, InvalidInputError, PayloadTooLargeError

MAX_PHOTO_MEGABYTES = 20
MAX_MEGAPIXELS = 50
# Each row and each strip has a cost of its own, which the pixel count does not bound.
MAX_SOURCE_EDGE_LENGTH = 30_000
# The app converts every other format to JPEG.
ACCEPTED_FORMATS = ["JPEG", "PNG"]
# Each scan of a progressive JPEG is a pass over all pixels. Encoders write about 10.
MAX_SCAN_COUNT = 50
SCAN_MARKER = b"\xff\xda"

STRIP_HEIGHT = 16
PHOTO_EDGE_LENGTH = 2048
PHOTO_QUALITY = 85
MAX_THUMBNAIL_SIZE = 44_000
# Pairs of the longer edge's length and the quality. The first whose result is small enough is used.
THUMBNAIL_SETTINGS = [(900, 80), (800, 70), (720, 60), (600, 55), (480, 50), (400, 45), (320, 40)]

# A 50-megapixel image takes 200 MB, so a process decodes one image at a time.
_decoder_lock = Lock()
# MAX_MEGAPIXELS replaces Pillow's higher limit, which only warns at first.
Image.MAX_IMAGE_PIXELS = None


class UnreadableImageError(InvalidInputError):
    message = _("We can’t read this photo. Choose a JPEG or PNG picture that isn’t damaged.")

    def __init__(self) -> None:
        super().__init__(fields={"file": self.message})


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def reencode_photo(content: bytes) -> EncodedPhoto:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            _check_decoding_cost(source, content)
            with _decoder_lock:
                image = _decode_pixels(source)
                # Leaving the outer block does not free the pixels.
                source.close()
    except ApiError:
        raise
    # For malformed data, Pillow also raises types such as SyntaxError and IndexError.
    except Exception as error:
        raise UnreadableImageError from error
    return EncodedPhoto(
        content=_encode_jpeg(image, quality=PHOTO_QUALITY),
        thumbnail_content=_encode_thumbnail(image),
        width=image.width,
        height=image.height,
    )


def _check_decoding_cost(source: Image.Image, content: bytes) -> None:
    if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
        raise PayloadTooLargeError(
            _("This photo is too large. The limit is %(limit)s megapixels.")
            % {"limit": MAX_MEGAPIXELS}
        )
    if max(source.size) > MAX_SOURCE_EDGE_LENGTH:
        raise PayloadTooLargeError(
            _("This photo is too long. The limit is %(limit)s pixels a side.")
            % {"limit": f"{MAX_SOURCE_EDGE_LENGTH:,}"}
        )
    if source.info.get("progressive") and content.count(SCAN_MARKER) > MAX_SCAN_COUNT:
        raise UnreadableImageError


def _decode_pixels(source: Image.Image) -> Image.Image:
    """Return a new, upright sRGB image, which has none of the metadata of `source`."""
    # A JPEG is then decoded at a half, a quarter or an eighth of its size, if that is large enough.
    source.draft(None, _calculate_size(source, PHOTO_EDGE_LENGTH))
    image = _reduce_to_rgb(source, factor=max(max(source.size) // PHOTO_EDGE_LENGTH, 1))
    image = image.resize(_calculate_size(image, PHOTO_EDGE_LENGTH), Image.Resampling.LANCZOS)
    if color_profile := source.info.get("icc_profile"):
        _convert_to_srgb(image, color_profile)
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
    return ImageOps.exif_transpose(image)


def _calculate_size(image: Image.Image, max_edge_length: int) -> tuple[int, int]:
    """Round up, because `Image.thumbnail` can round a narrow image's width to 0."""
    scale = min(Fraction(max_edge_length, max(image.size)), Fraction(1))
    return ceil(image.width * scale), ceil(image.height * scale)


def _reduce_to_rgb(source: Image.Image, *, factor: int) -> Image.Image:
    """Divide the size by `factor`, on a white background. Strips avoid full copies of `source`."""
    image = Image.new("RGB", (ceil(source.width / factor), ceil(source.height / factor)), "white")
    for top in range(0, image.height, STRIP_HEIGHT):
        source_bottom = min((top + STRIP_HEIGHT) * factor, source.height)
        strip = source.crop((0, top * factor, source.width, source_bottom))
        strip = _convert_to_rgba(strip).reduce(factor)
        image.paste(strip, (0, top), mask=strip)
    return image


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    # `convert` would clip 16-bit gray values to white.
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")


def _convert_to_srgb(image: Image.Image, color_profile: bytes) -> None:
    # A grayscale, CMYK or malformed profile does not apply to the RGB pixels.
    with suppress(ImageCms.PyCMSError):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, BytesIO(color_profile), srgb_profile, inPlace=True)


def _encode_thumbnail(image: Image.Image) -> bytes:
    for edge_length, quality in THUMBNAIL_SETTINGS:
        image = image.resize(_calculate_size(image, edge_length), Image.Resampling.LANCZOS)
        content = _encode_jpeg(image, quality=quality)
        if len(content) <= MAX_THUMBNAIL_SIZE:
            break
    return content


def _encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
