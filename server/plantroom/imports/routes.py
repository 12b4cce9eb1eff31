from typing import Annotated

from fastapi import Query, Response, UploadFile

from plantroom.auth.dependencies import Admin
from plantroom.auth.scope import get_scoped
from plantroom.imports import service
from plantroom.imports.schemas import ImportErrorResponse, ImportResult
from plantroom.projects.models import Project
from plantroom.routing import QueryProjectId, RequestSession, create_router
from plantroom.xlsx import XLSX_MEDIA_TYPE

router = create_router("imports")


@router.post(
    "/imports/equipment",
    responses={422: {"model": ImportErrorResponse, "description": "Nothing was imported."}},
)
async def import_equipment(
    file: UploadFile,
    project_id: QueryProjectId,
    principal: Admin,
    session: RequestSession,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """Create and update buildings, equipment and points from a CSV or XLSX file, all or nothing."""
    await get_scoped(session, principal, Project, project_id)
    return await service.import_equipment(
        session,
        await file.read(),
        project_id=project_id,
        actor_id=principal.user_id,
        dry_run=dry_run,
    )


@router.get(
    "/exports/equipment",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
)
async def export_equipment(
    project_id: QueryProjectId, principal: Admin, session: RequestSession
) -> Response:
    """Return a project's equipment and points in the columns of the import."""
    await get_scoped(session, principal, Project, project_id)
    content = await service.export_equipment(session, project_id=project_id)
    headers = {"Content-Disposition": 'attachment; filename="equipment.xlsx"'}
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=headers)
