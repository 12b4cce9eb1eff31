from typing import Annotated
from uuid import UUID

from fastapi import Query, UploadFile
from fastapi.responses import FileResponse

from plantroom.auth.dependencies import AnyStaff
from plantroom.auth.scope import get_scoped
from plantroom.files import service
from plantroom.files.models import Image
from plantroom.files.schemas import ImageRead, ImageSize
from plantroom.files.storage import get_image_path
from plantroom.projects.models import Project
from plantroom.routing import AppSettings, PathId, QueryProjectId, RequestSession, create_router

# An image never changes. `Vary` keeps a shared device's HTTP cache from serving it to another user.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}

router = create_router("files")


@router.post("/images", status_code=201)
async def upload_image(
    file: UploadFile,
    project_id: QueryProjectId,
    principal: AnyStaff,
    session: RequestSession,
    settings: AppSettings,
    image_id: Annotated[UUID | None, Query(alias="id")] = None,
) -> ImageRead:
    """Store an image. A client that chooses `id` can refer to the image before it is uploaded."""
    await get_scoped(session, principal, Project, project_id)
    image = await service.store_image(
        session,
        await file.read(),
        image_id=image_id,
        project_id=project_id,
        uploaded_by=principal.user_id,
        upload_directory=settings.upload_directory,
    )
    return ImageRead.model_validate(image)


@router.get("/images/{id}", response_class=FileResponse)
async def download_image(
    image_id: PathId,
    principal: AnyStaff,
    session: RequestSession,
    settings: AppSettings,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    image = await get_scoped(session, principal, Image, image_id)
    path = get_image_path(settings.upload_directory, image, size)
    return FileResponse(path, media_type="image/jpeg", headers=CACHE_HEADERS)
