"""Validates an upload and encodes it again as JPEG. This blocks; call it in a worker thread."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from plantroom.errors import InvalidInputError, PayloadTooLargeError
from plantroom.files.schemas import ImageSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
# Largest first: each size is made from the one before it.
MAX_EDGE_PIXELS = {ImageSize.FULL: 4096, ImageSize.THUMBNAIL: 400}
JPEG_QUALITY = 88

# `decode_image` applies MAX_PIXEL_COUNT, which is lower than the limit at which Pillow warns.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    contents: dict[ImageSize, bytes]


def process_image(content: bytes) -> ProcessedImage:
    """Return `content` upright, without metadata, and in each `ImageSize`."""
    image = decode_image(content)
    contents, dimensions = {}, {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        # A new image has no metadata, and gives transparent areas a white background.
        canvas = Image.new("RGB", image.size, "white")
        canvas.paste(image, mask=image)
        buffer = BytesIO()
        canvas.save(buffer, "JPEG", quality=JPEG_QUALITY)
        contents[size], dimensions[size] = buffer.getvalue(), canvas.size
    return ProcessedImage(*dimensions[ImageSize.FULL], contents)


def decode_image(content: bytes) -> Image.Image:
    if len(content) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(
            "image_too_large", f"file has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}"
        )
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PayloadTooLargeError(
                "image_too_large",
                f"file has {image.width}x{image.height} pixels; the limit is {MAX_PIXEL_COUNT}",
            )
        return ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError):  # What Pillow raises for corrupt data.
        raise InvalidInputError(
            "invalid_image", "file is not a complete JPEG, PNG or WebP image", field="file"
        ) from None
