import pytest
from hypothesis import given, strategies
from PIL import ExifTags, Image

from tests.support.api_client import generate_id, get_error
from tests.support.photos import build_image, build_png, encode_image

MEGABYTE = 1024 * 1024
ROTATE_CLOCKWISE = 6


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 22.0, 53.0)}
    return exif


@pytest.mark.parametrize(
    ("dimensions", "size", "expected"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((1000, 2000), "full", (800, 1600)),
        ((1600, 900), "full", (1600, 900)),
        ((20_000, 1), "full", (1600, 1)),
        ((1600, 1200), "thumbnail", (480, 360)),
        ((40, 30), "thumbnail", (40, 30)),
    ],
)
async def test_image_is_reduced_and_never_enlarged(gallery, dimensions, size, expected):
    photo = await gallery.add_photo(build_image(dimensions))

    assert (await gallery.download_image(photo, size)).size == expected


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_image_is_stored_as_an_upright_jpeg(gallery, image_format):
    source = Image.new("RGB", (64, 32), "white")
    source.paste("black", (0, 0, 32, 32))
    photo = await gallery.add_photo(encode_image(source, image_format, exif=build_exif()))

    image = await gallery.download_image(photo)

    assert (image.format, image.size) == ("JPEG", (32, 64))
    assert image.getpixel((16, 8)) == (0, 0, 0)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_metadata_is_removed(gallery, size):
    content = build_image(exif=build_exif(), comment="Key under the mat", xmp=b"<gps>51.38</gps>")
    photo = await gallery.add_photo(content)

    image = await gallery.download_image(photo, size)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_png("RGBA", (0, 0, 0, 0)), (255, 255, 255), id="transparent"),
        pytest.param(build_png("I;16", 32768), (128, 128, 128), id="16-bit"),
        pytest.param(build_png("P", (64, 64, 64)), (64, 64, 64), id="palette"),
        pytest.param(encode_image(Image.new("CMYK", (8, 8), (0, 0, 0, 255))), (0, 0, 0), id="cmyk"),
    ],
)
async def test_color_mode_is_converted_to_rgb(gallery, content, expected):
    photo = await gallery.add_photo(content)

    assert (await gallery.download_image(photo)).getpixel((4, 4)) == expected


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="pdf"),
        pytest.param(b"<svg/>", id="svg"),
        pytest.param(build_image(image_format="TIFF"), id="tiff"),
        pytest.param(build_image((400, 300))[:1000], id="truncated"),
    ],
)
async def test_invalid_image_is_rejected(gallery, content):
    assert get_error(await gallery.post_photo(content)) == (422, "invalid_image")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(15 * MEGABYTE, 200), (15 * MEGABYTE + 1, 413), (16 * MEGABYTE, 413)],
)
async def test_file_is_limited_to_15_megabytes(gallery, byte_count, expected_status):
    response = await gallery.post_photo(build_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("height", "expected_status"), [(5_000, 200), (5_001, 413), (20_000, 413)])
async def test_image_is_limited_to_50_megapixels(gallery, height, expected_status):
    response = await gallery.post_photo(build_png("1", 0, size=(10_000, height)))

    assert response.status_code == expected_status


@strategies.composite
def generate_corrupt_image(draw):
    image_format = draw(strategies.sampled_from(["JPEG", "PNG", "WEBP"]))
    content = build_image(image_format=image_format, exif=build_exif())
    start = draw(strategies.integers(0, len(content)))
    replacement = draw(strategies.binary(max_size=8))
    end = draw(strategies.sampled_from([start, start + len(replacement), len(content)]))
    return content[:start] + replacement + content[end:]


# Every example reuses one `photo_id`, so the shared gallery never reaches the photo limit.
FUZZ_PHOTO_ID = generate_id()


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@given(content=generate_corrupt_image() | strategies.binary())
async def test_no_file_causes_a_server_error(gallery, content):
    response = await gallery.post_photo(content, photo_id=FUZZ_PHOTO_ID)

    assert response.status_code in {200, 413, 422}


@given(
    name=strategies.sampled_from(["photo_id", "device_id", "position", "file"]),
    value=strategies.text() | strategies.integers(),
)
async def test_no_form_field_causes_a_server_error(gallery, name, value):
    response = await gallery.post_photo(**{"photo_id": FUZZ_PHOTO_ID, name: value})

    assert response.status_code in {200, 422}


@given(part=strategies.binary())
async def test_no_multipart_body_causes_a_server_error(gallery, part):
    response = await gallery.client.post(
        f"/properties/{gallery.property_id}/photos",
        content=b"--x\r\nContent-Disposition: form-data; name=" + part + b"\r\n\r\n1\r\n--x--",
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert response.status_code in {400, 422}
