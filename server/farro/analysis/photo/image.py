"""Validates an uploaded photo and re-encodes it for the vision model."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from farro.analysis.photo.errors import InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 52
MAX_OUTPUT_SIDE_PX = 1024
OUTPUT_JPEG_QUALITY = 85

_TOO_LARGE_MESSAGE = f"The photo has more than {MAX_MEGAPIXELS} megapixels. Choose a smaller one."
_UNREADABLE_MESSAGE = "The photo could not be read. Choose a JPEG, PNG or WebP file."


def prepare_image(upload: bytes) -> bytes:
    """Returns an upright, downscaled JPEG without metadata. This call is CPU-bound."""
    try:
        image = _decode_thumbnail(upload)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(_TOO_LARGE_MESSAGE) from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(_UNREADABLE_MESSAGE) from error
    output = BytesIO()
    image.save(output, "JPEG", quality=OUTPUT_JPEG_QUALITY)
    return output.getvalue()


def _decode_thumbnail(upload: bytes) -> Image.Image:
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read so far.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise InvalidImageError(_TOO_LARGE_MESSAGE)
        image.thumbnail((MAX_OUTPUT_SIDE_PX, MAX_OUTPUT_SIDE_PX), reducing_gap=1)
        pixels = image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    # A new image has none of the upload's metadata, on whose malformed tags exif_transpose raises.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)
