"""Removes the image files of deleted projects."""

import asyncio
import shutil
from datetime import datetime
from pathlib import Path

import aiofiles.os
import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.files.models import PendingFileRemoval
from plantroom.files.storage import get_project_directory

logger = structlog.get_logger()


async def remove_deleted_project_files(
    session: AsyncSession, _now: datetime, *, upload_directory: Path
) -> None:
    """A directory that cannot be removed keeps its row, so that the next run tries it again."""
    for removal in await session.scalars(select(PendingFileRemoval)):
        directory = get_project_directory(upload_directory, removal.project_id)
        try:
            if await aiofiles.os.path.exists(directory):
                await asyncio.to_thread(shutil.rmtree, directory)
        except OSError:
            logger.exception("file_removal_failed", directory=str(directory))
        else:
            await session.delete(removal)
