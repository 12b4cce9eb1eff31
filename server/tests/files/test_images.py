from io import BytesIO

import pytest
from PIL import ExifTags, Image

from plantroom.files.processing import MAX_IMAGE_BYTES
from tests.support.api import get_refusal
from tests.support.images import encode_image, post_image, upload_image


async def download_image(client, image, **params):
    return Image.open(BytesIO((await client.get(f"/images/{image['id']}", params=params)).content))


@pytest.fixture
async def rotated_image(technician, project):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    return await upload_image(technician, project, encode_image((800, 400), exif=exif))


async def test_orientation_is_applied(technician, rotated_image):
    assert (await download_image(technician, rotated_image)).size == (400, 800)


async def test_metadata_is_removed(technician, rotated_image):
    assert dict((await download_image(technician, rotated_image)).getexif()) == {}


async def test_thumbnail_is_scaled_down(technician, rotated_image):
    assert (await download_image(technician, rotated_image, size="thumbnail")).size == (200, 400)


async def test_transparent_area_becomes_white(technician, project):
    image = await upload_image(technician, project, encode_image(image_format="PNG", mode="RGBA"))
    assert (await download_image(technician, image)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("content", "expected_refusal"),
    [
        pytest.param(b"<svg/>", (422, "invalid_image"), id="other format"),
        pytest.param(encode_image((800, 800))[:2000], (422, "invalid_image"), id="truncated"),
        pytest.param(bytes(MAX_IMAGE_BYTES + 1), (413, "image_too_large"), id="too many bytes"),
        pytest.param(
            encode_image((8000, 8000), "PNG", "1"), (413, "image_too_large"), id="too many pixels"
        ),
    ],
)
async def test_invalid_upload_is_refused(technician, project, content, expected_refusal):
    assert get_refusal(await post_image(technician, project, content)) == expected_refusal


async def test_replayed_upload_returns_the_first_image(technician, project):
    headers = {"Idempotency-Key": "upload-1"}
    responses = [
        await post_image(technician, project, encode_image(), headers=headers) for _ in range(2)
    ]
    assert responses[0].json()["id"] == responses[1].json()["id"]
