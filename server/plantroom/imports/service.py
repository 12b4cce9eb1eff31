import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.errors import NotFoundError
from plantroom.imports.export import render_workbook
from plantroom.imports.parsing import parse_file
from plantroom.imports.planning import plan_import
from plantroom.imports.schemas import ImportResult
from plantroom.imports.snapshot import load_snapshot
from plantroom.imports.writing import write_plan
from plantroom.projects.models import Project


async def import_equipment(
    session: AsyncSession, content: bytes, *, project_id: UUID, actor_id: UUID | None, dry_run: bool
) -> ImportResult:
    file = await asyncio.to_thread(parse_file, content)
    await lock_project(session, project_id)
    snapshot = await load_snapshot(session, project_id)
    plan = await asyncio.to_thread(plan_import, file, snapshot, project_id=project_id)
    if not dry_run:
        await write_plan(session, plan, actor_id=actor_id)
    return ImportResult(
        dry_run=dry_run,
        buildings=plan.buildings.count_records(),
        equipment=plan.equipment.count_records(),
        points=plan.points.count_records(),
        ignored_columns=file.header.unknown_titles,
    )


async def export_equipment(session: AsyncSession, *, project_id: UUID) -> bytes:
    # Rolling back to the savepoint releases the lock, so that rendering delays no edit.
    savepoint = await session.begin_nested()
    await lock_project(session, project_id)
    snapshot = await load_snapshot(session, project_id)
    await savepoint.rollback()
    return await asyncio.to_thread(render_workbook, snapshot)


async def lock_project(session: AsyncSession, project_id: UUID) -> None:
    statement = select(Project.id).where(Project.id == project_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise NotFoundError("Project", project_id)
