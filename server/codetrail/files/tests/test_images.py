import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from hypothesis import given, strategies
from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from codetrail.core.errors import ApiError, PayloadTooLargeError
from codetrail.files.images import UnreadableImageError, reencode_photo
from codetrail.files.tests.images import build_image, encode_image

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    return exif


def declare_png_size(width, height):
    """Return a small PNG whose header has another size, so that decoding it would fail."""
    content = build_image(image_format="PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + content[33:]


def declare_jpeg_size(width, height, **options):
    content = build_image(size=(40, 30), **options)
    return content.replace(struct.pack(">HH", 30, 40), struct.pack(">HH", height, width), 1)


def split_first_scan(content):
    """Make the first scan of a baseline JPEG declare one of its three bands."""
    index = content.index(b"\xff\xda")
    return content[:index] + b"\xff\xda\x00\x08\x01\x01\x00\x00\x3f\x00" + content[index + 14 :]


def reencode_and_open(content):
    return Image.open(BytesIO(reencode_photo(content).content))


@pytest.mark.parametrize("field_name", ["content", "thumbnail_content"])
def test_metadata_is_removed(field_name):
    content = build_image(exif=build_exif(), comment="private", xmp=b"private")

    result = Image.open(BytesIO(getattr(reencode_photo(content), field_name)))

    assert [marker for marker, _ in result.applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_rotated_photo_is_upright(image_format):
    image = Image.new("L", (40, 20), "white")
    image.paste("black", (0, 0, 20, 20))

    result = reencode_and_open(encode_image(image, image_format, exif=build_exif(orientation=6)))

    assert (result.size, result.convert("1").getpixel((10, 5))) == ((20, 40), 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((5000, 500), (2048, 205)), ((1, 9000), (1, 2048)), ((40, 30), (40, 30))],
)
def test_longer_edge_has_at_most_2048_pixels(size, expected_size, image_format):
    photo = reencode_photo(build_image(size=size, image_format=image_format))

    assert (photo.width, photo.height) == expected_size


def test_thumbnail_of_noise_has_at_most_44_kb():
    noise = Image.frombytes("RGB", (900, 900), Random(1).randbytes(900 * 900 * 3))

    assert len(reencode_photo(encode_image(noise)).thumbnail_content) <= 44_000


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("P", (128, 128, 128), "PNG", (128, 128, 128)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("CMYK", (0, 0, 0, 127), "JPEG", (128, 128, 128)),
    ],
)
def test_other_color_mode_becomes_rgb(mode, color, image_format, expected_color):
    content = encode_image(Image.new(mode, (8, 8), color), image_format)

    assert reencode_and_open(content).getpixel((0, 0)) == expected_color


def test_color_profile_is_applied_before_its_removal():
    swapped_profile = (
        SRGB_PROFILE.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=swapped_profile)

    assert reencode_and_open(content).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=2)


@pytest.mark.parametrize(
    ("content", "limit"),
    [
        (declare_jpeg_size(10_000, 5001), 50),
        (declare_jpeg_size(2500, 2001, progressive=True), 5),
        (split_first_scan(declare_jpeg_size(2500, 2001)), 5),
        (declare_png_size(2500, 2001), 5),
        (declare_png_size(30_000, 30_000), 5),
    ],
    ids=["baseline", "progressive", "one scan per band", "PNG", "PNG over Pillow's limit"],
)
def test_too_many_pixels_are_refused_before_decoding(content, limit):
    with pytest.raises(PayloadTooLargeError) as error:
        reencode_photo(content)

    assert error.value.message == f"This photo is too large. The limit is {limit} megapixels."


def test_jpeg_over_5_megapixels_is_decoded_at_half_its_size():
    photo = reencode_photo(build_image(size=(3000, 2000)))

    assert (photo.width, photo.height) == (1500, 1000)


def test_png_with_over_1_mb_of_text_is_refused():
    texts = PngImagePlugin.PngInfo()
    texts.add_text("first", "a" * 600_000, zip=True)
    texts.add_text("second", "a" * 600_000, zip=True)

    with pytest.raises(UnreadableImageError):
        reencode_photo(build_image(image_format="PNG", pnginfo=texts))


def test_edge_over_30_000_pixels_is_refused_before_decoding():
    with pytest.raises(PayloadTooLargeError):
        reencode_photo(declare_png_size(1, 30_001))


def test_jpeg_with_over_50_scans_is_refused():
    content = build_image(progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]

    with pytest.raises(UnreadableImageError):
        reencode_photo(content[:-2] + last_scan * 50 + content[-2:])


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", build_image(image_format="TIFF"), build_image(size=(400, 300))[:-500]],
    ids=["text", "other format", "truncated"],
)
def test_unreadable_content_is_refused(content):
    with pytest.raises(UnreadableImageError):
        reencode_photo(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.filterwarnings("ignore::UserWarning")
@given(changes=strategies.dictionaries(strategies.integers(0, 400), strategies.integers(0, 255)))
def test_corrupt_image_gives_a_jpeg_or_a_client_error(image_format, changes):
    content = bytearray(
        build_image(image_format=image_format, exif=build_exif(6), icc_profile=SRGB_PROFILE)
    )
    for index, value in changes.items():
        content[index] = value

    try:
        outcome = reencode_and_open(bytes(content)).format
    except ApiError as error:
        outcome = error.status_code

    assert outcome in {"JPEG", 413, 422}
