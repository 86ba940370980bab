from io import BytesIO

import pytest
from PIL import ExifTags, Image

from farro.analysis.photo.errors import InvalidImageError
from farro.analysis.photo.image import prepare_image
from tests.analysis.photo.support import encode_image


def open_prepared_image(upload):
    return Image.open(BytesIO(prepare_image(upload)))


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGB")],
)
def test_accepted_image_becomes_a_downscaled_rgb_jpeg(image_format, mode):
    image = open_prepared_image(encode_image(image_format, (2400, 1800), mode))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (1024, 768))


def test_small_image_is_not_enlarged():
    assert open_prepared_image(encode_image(size=(64, 48))).size == (64, 48)


def test_exif_rotation_is_applied():
    upload = encode_image(size=(2400, 1800), exif=create_exif())

    assert open_prepared_image(upload).size == (768, 1024)


def test_metadata_is_removed():
    upload = encode_image(exif=create_exif(), comment=b"private", xmp=b"private")

    assert upload.count(b"private") == 4
    assert b"private" not in prepare_image(upload)


def test_transparent_pixels_become_white():
    assert open_prepared_image(encode_image("PNG", mode="RGBA")).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "upload",
    [b"", b"<svg/>", encode_image("GIF"), encode_image(size=(800, 600))[:1000]],
    ids=["empty", "text", "gif", "truncated"],
)
def test_unreadable_upload_is_refused(upload):
    with pytest.raises(InvalidImageError, match="JPEG, PNG or WebP"):
        prepare_image(upload)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_px", [7300, 14_000])
def test_image_with_too_many_pixels_is_refused(side_px):
    with pytest.raises(InvalidImageError, match="52 megapixels"):
        prepare_image(encode_image("PNG", (side_px, side_px), "1"))


def test_rotation_is_applied_when_another_exif_tag_is_malformed():
    ascii_artist_tag, float_artist_tag = b"\x01\x3b\x00\x02", b"\x01\x3b\x00\x0b"
    upload = encode_image(size=(64, 48), exif=create_exif())
    malformed_upload = upload.replace(ascii_artist_tag, float_artist_tag)

    assert malformed_upload != upload
    assert open_prepared_image(malformed_upload).size == (48, 64)
