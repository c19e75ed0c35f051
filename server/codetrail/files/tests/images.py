from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(*, size=(40, 30), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "navy"), image_format, **options)
