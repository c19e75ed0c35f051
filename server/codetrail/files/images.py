"""Re-encodes an uploaded image as an upright JPEG without metadata, and makes its thumbnail."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from PIL import ExifTags, Image, ImageCms, ImageOps

from codetrail.core.errors import InvalidInputError, PayloadTooLargeError

MAX_PHOTO_MEGABYTES = 20
MAX_MEGAPIXELS = 50
# The app converts every other format to JPEG.
ACCEPTED_FORMATS = ["JPEG", "PNG"]
# Each scan of a progressive JPEG is a pass over all pixels. Encoders write about 10.
MAX_SCAN_COUNT = 500
SCAN_MARKER = b"\xff\xda"

PHOTO_EDGE_LENGTH = 2048
PHOTO_QUALITY = 85
MAX_THUMBNAIL_SIZE = 44_000
# Pairs of the longer edge's length and the quality. The first whose result is small enough is used.
THUMBNAIL_SETTINGS = [(900, 80), (800, 70), (720, 60), (640, 55), (560, 50), (480, 45), (320, 40)]

# A 50-megapixel image takes hundreds of megabytes, so a process decodes one image at a time.
_decoder_lock = Lock()
# MAX_MEGAPIXELS replaces Pillow's higher limit, which only warns at first.
Image.MAX_IMAGE_PIXELS = None


class TooManyPixelsError(PayloadTooLargeError):
    message = f"This photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."


class UnreadableImageError(InvalidInputError):
    message = "We can’t read this photo. Choose a JPEG or PNG picture that isn’t damaged."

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
    # Pillow raises SyntaxError for a malformed PNG chunk or EXIF header.
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadableImageError from error
    return EncodedPhoto(
        content=_encode_jpeg(image, quality=PHOTO_QUALITY),
        thumbnail_content=_encode_thumbnail(image),
        width=image.width,
        height=image.height,
    )


def _check_decoding_cost(source: Image.Image, content: bytes) -> None:
    if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
        raise TooManyPixelsError
    if source.info.get("progressive") and content.count(SCAN_MARKER) > MAX_SCAN_COUNT:
        raise UnreadableImageError


def _decode_pixels(source: Image.Image) -> Image.Image:
    """Return a new, upright sRGB image, which has none of the metadata of `source`."""
    max_size = (PHOTO_EDGE_LENGTH, PHOTO_EDGE_LENGTH)
    # A JPEG is then decoded at a reduced scale.
    source.draft(None, max_size)
    resized = source.convert("RGBA" if source.has_transparency_data else "RGB")
    resized.thumbnail(max_size, Image.Resampling.LANCZOS)

    image = Image.new("RGB", resized.size, "white")
    image.paste(resized, mask=resized if resized.mode == "RGBA" else None)
    if color_profile := source.info.get("icc_profile"):
        _convert_to_srgb(image, color_profile)
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
    return ImageOps.exif_transpose(image)


def _convert_to_srgb(image: Image.Image, color_profile: bytes) -> None:
    # A grayscale, CMYK or malformed profile does not apply to the RGB pixels.
    with suppress(ImageCms.PyCMSError):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, BytesIO(color_profile), srgb_profile, inPlace=True)


def _encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    for edge_length, quality in THUMBNAIL_SETTINGS:
        thumbnail.thumbnail((edge_length, edge_length), Image.Resampling.LANCZOS)
        content = _encode_jpeg(thumbnail, quality=quality)
        if len(content) <= MAX_THUMBNAIL_SIZE:
            break
    return content


def _encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
