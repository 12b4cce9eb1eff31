"""Image files, at `UPLOAD_DIRECTORY/{project id}/{image id}.{size}.jpg`."""

import asyncio
import os
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from plantroom.files.models import Image
from plantroom.files.schemas import ImageSize


def get_project_directory(upload_directory: Path, project_id: UUID) -> Path:
    return upload_directory / str(project_id)


def get_image_path(upload_directory: Path, image: Image, size: ImageSize) -> Path:
    return get_project_directory(upload_directory, image.project_id) / f"{image.id}.{size}.jpg"


async def write_file(path: Path, content: bytes) -> None:
    """Write `content` through to the disk, so that it outlives a crash after the commit."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
