"""Converts an uploaded image to the JPEG files that the server stores."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

from fanlight.errors import InvalidImageError, PhotoTooLargeError
from fanlight.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS
from fanlight.models.photo import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 480}
JPEG_QUALITY = 85

# A decoded image can take 200 MB, so the worker count bounds memory. A separate pool also keeps a
# burst of uploads from delaying password hashing and file reads.
ENCODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-encoder")

EncodedPhoto = dict[PhotoSize, bytes]


async def encode_photo(content: bytes) -> EncodedPhoto:
    """Return an upright JPEG without metadata for each `PhotoSize`."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"file exceeds max_bytes={MAX_PHOTO_BYTES}")
    return await asyncio.get_running_loop().run_in_executor(ENCODER_POOL, encode_sizes, content)


def encode_sizes(content: bytes) -> EncodedPhoto:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(f"file exceeds max_pixels={MAX_PHOTO_PIXELS}") from None
    # Pillow has no common base class for the errors that malformed input causes.
    except Exception as error:
        raise InvalidImageError(f"file is not a valid image in {ACCEPTED_FORMATS}") from error
    return {size: encode_jpeg(image, max_side=MAX_SIDE_PIXELS[size]) for size in PhotoSize}


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGBA image, reduced to the full size."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        image = convert_to_rgba(source)
    max_side = MAX_SIDE_PIXELS[PhotoSize.FULL]
    image.thumbnail((max_side, max_side))
    return ImageOps.exif_transpose(image)


def convert_to_rgba(image: Image.Image) -> Image.Image:
    # `convert` clips 16-bit greyscale values instead of scaling them.
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")


def encode_jpeg(image: Image.Image, *, max_side: int) -> bytes:
    # Only pixels are pasted, so no EXIF, XMP or comment of the upload reaches the output.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    canvas.thumbnail((max_side, max_side))
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
