from io import BytesIO

from PIL import Image

from tests.support.api import parse_success


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


async def post_image(client, project, content, **options):
    files = {"file": ("photo.jpg", content)}
    return await client.post("/images", params={"projectId": project["id"]}, files=files, **options)


async def upload_image(client, project, content=None):
    return parse_success(await post_image(client, project, content or encode_image()))
