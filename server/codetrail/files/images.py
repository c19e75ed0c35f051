"""Re-encodes an uploaded image as an upright JPEG without metadata, and makes its thumbnail."""

from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from fractions import Fraction
from io import BytesIO
from math import ceil
from threading import Lock

from django.utils.translation import gettext_lazy as _
from PIL import ExifTags, Image, ImageCms, ImageOps, PngImagePlugin

from codetrail.core.errors import ApiError, InvalidInputError, PayloadTooLargeError

MAX_PHOTO_MEGABYTES = 20
# A decoded pixel takes 4 bytes. The app's uploads have at most 4.2 megapixels.
MAX_DECODED_MEGAPIXELS = 5
# A JPEG with one scan is decoded at a fraction of its size, so it can be larger.
MAX_SINGLE_SCAN_MEGAPIXELS = 50
JPEG_SIZE_DIVISORS = (1, 2, 4)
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

# A process holds the pixels of one image at a time.
_image_lock = Lock()
# The limits above replace Pillow's higher one, which only warns at first.
Image.MAX_IMAGE_PIXELS = None
# By default, the compressed text of a small PNG can take 64 MB.
PngImagePlugin.MAX_TEXT_MEMORY = PngImagePlugin.MAX_TEXT_CHUNK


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
    with _convert_pillow_errors():
        source = _open_image(content)
    with _image_lock:
        with _convert_pillow_errors():
            image = _decode_pixels(source)
        return EncodedPhoto(
            content=_encode_jpeg(image, quality=PHOTO_QUALITY),
            thumbnail_content=_encode_thumbnail(image),
            width=image.width,
            height=image.height,
        )


@contextmanager
def _convert_pillow_errors() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # For malformed data, Pillow also raises types such as SyntaxError and IndexError.
    except Exception as error:
        raise UnreadableImageError from error


def _open_image(content: bytes) -> Image.Image:
    """Read only the header of `content`, and refuse an image that is too costly to decode."""
    stream = BytesIO(content)
    source = Image.open(stream, formats=ACCEPTED_FORMATS)
    is_single_scan = _is_single_scan_jpeg(source, header=content[: stream.tell()])
    max_megapixels = MAX_SINGLE_SCAN_MEGAPIXELS if is_single_scan else MAX_DECODED_MEGAPIXELS
    if _count_megapixels(source) > max_megapixels:
        raise PayloadTooLargeError(
            _("This photo is too large. The limit is %(limit)s megapixels.")
            % {"limit": max_megapixels}
        )
    if max(source.size) > MAX_SOURCE_EDGE_LENGTH:
        raise PayloadTooLargeError(
            _("This photo is too long. The limit is %(limit)s pixels a side.")
            % {"limit": f"{MAX_SOURCE_EDGE_LENGTH:,}"}
        )
    if source.info.get("progressive") and content.count(SCAN_MARKER) > MAX_SCAN_COUNT:
        raise UnreadableImageError
    return source


def _is_single_scan_jpeg(source: Image.Image, *, header: bytes) -> bool:
    """For a JPEG with several scans, the decoder buffers the image at its full size."""
    if source.format == "PNG" or source.info.get("progressive"):
        return False
    # `header` ends with that of the first scan: marker, length, then the number of its bands.
    scan_band_count = header[header.rindex(SCAN_MARKER) + 4]
    return scan_band_count == len(source.getbands())


def _count_megapixels(image: Image.Image) -> float:
    return image.width * image.height / 1_000_000


def _decode_pixels(source: Image.Image) -> Image.Image:
    """Close `source`, and return a new, upright sRGB image that has none of its metadata."""
    with closing(source):
        _set_decoded_size(source)
        image = _convert_to_rgb(source)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    image = _shrink_image(image, PHOTO_EDGE_LENGTH)
    if color_profile := source.info.get("icc_profile"):
        _convert_to_srgb(image, color_profile)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _set_decoded_size(source: Image.Image) -> None:
    for divisor in JPEG_SIZE_DIVISORS:
        if _count_megapixels(source) / divisor**2 <= MAX_DECODED_MEGAPIXELS:
            source.draft(None, (source.width // divisor, source.height // divisor))
            return


def _shrink_image(image: Image.Image, max_edge_length: int) -> Image.Image:
    """Round up, because `Image.thumbnail` can round a narrow image's width to 0."""
    scale = Fraction(max_edge_length, max(image.size))
    if scale >= 1:
        return image
    size = (ceil(image.width * scale), ceil(image.height * scale))
    return image.resize(size, Image.Resampling.LANCZOS)


def _convert_to_rgb(source: Image.Image) -> Image.Image:
    """Draw `source` on a white background. Strips avoid a full copy in RGBA."""
    image = Image.new("RGB", source.size, "white")
    for top in range(0, source.height, STRIP_HEIGHT):
        strip = _convert_to_rgba(source.crop((0, top, source.width, top + STRIP_HEIGHT)))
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
        image = _shrink_image(image, edge_length)
        content = _encode_jpeg(image, quality=quality)
        if len(content) <= MAX_THUMBNAIL_SIZE:
            break
    return content


def _encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
