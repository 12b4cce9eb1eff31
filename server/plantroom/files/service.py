import asyncio
from collections.abc import Collection
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.errors import ConflictError, InvalidInputError, flush_unique
from plantroom.files.models import Image
from plantroom.files.processing import process_image
from plantroom.files.storage import get_image_path, write_file
from plantroom.filters import match_any


async def store_image(
    session: AsyncSession,
    content: bytes,
    *,
    image_id: UUID | None = None,
    project_id: UUID,
    uploaded_by: UUID,
    upload_directory: Path,
) -> Image:
    processed_image = await asyncio.to_thread(process_image, content)
    image = Image(
        id=image_id,
        project_id=project_id,
        uploaded_by=uploaded_by,
        width=processed_image.width,
        height=processed_image.height,
    )
    session.add(image)
    # The row comes first, so that a repeated id cannot overwrite the files of a stored image.
    error = ConflictError("duplicate_id", f"Image {image_id} already exists", field="id")
    await flush_unique(session, index_name="pk_images", error=error)
    for size, size_content in processed_image.contents.items():
        await write_file(get_image_path(upload_directory, image, size), size_content)
    return image


async def validate_image_ids(
    session: AsyncSession, image_ids: Collection[UUID], *, project_id: UUID, field: str
) -> None:
    """Check that each of `image_ids`, from the request field `field`, is in `project_id`."""
    stored_ids = await session.scalars(
        select(Image.id).where(match_any(Image.id, image_ids), Image.project_id == project_id)
    )
    if missing_ids := set(image_ids) - set(stored_ids):
        raise InvalidInputError(
            "unknown_image", f"Image {min(missing_ids)} is not in project {project_id}", field=field
        )
