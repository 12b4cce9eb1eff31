import asyncio
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.config import DatabaseSettings, load_settings
from plantroom.database import open_database
from plantroom.errors import InvalidInputError, NotFoundError
from plantroom.imports import service
from plantroom.imports.parsing import MAX_FILE_BYTES
from plantroom.imports.schemas import ImportResult
from plantroom.preflight import check_database
from plantroom.projects.models import Project

commands = typer.Typer()


@commands.command()
def import_equipment(
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="CSV or XLSX; - is standard input.")],
    project: Annotated[str, typer.Option(help="The name or id of the project.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Validate and count only.")] = False,
) -> None:
    """Create and update buildings, equipment and points from a spreadsheet, all or nothing."""
    database_url = load_settings(DatabaseSettings).database_url
    content = file.read(MAX_FILE_BYTES + 1)
    print_result(asyncio.run(run_import(database_url, content, project=project, dry_run=dry_run)))


async def run_import(
    database_url: str, content: bytes, *, project: str, dry_run: bool
) -> ImportResult:
    await check_database(database_url)
    async with open_database(database_url) as session_factory, session_factory.begin() as session:
        project_id = await find_project_id(session, project)
        return await service.import_equipment(
            session, content, project_id=project_id, actor_id=None, dry_run=dry_run
        )


async def find_project_id(session: AsyncSession, name_or_id: str) -> UUID:
    is_match = (Project.name == name_or_id) | (cast(Project.id, Text) == name_or_id.lower())
    project_ids = (await session.scalars(select(Project.id).where(is_match))).all()
    if not project_ids:
        raise NotFoundError("Project", repr(name_or_id))
    if len(project_ids) > 1:
        raise InvalidInputError(
            "ambiguous_project",
            f"Several projects are named {name_or_id!r}; pass one of their ids: "
            + ", ".join(map(str, project_ids)),
        )
    return project_ids[0]


def print_result(result: ImportResult) -> None:
    counts_by_label = {
        "Buildings": result.buildings,
        "Equipment": result.equipment,
        "Points": result.points,
    }
    for label, counts in counts_by_label.items():
        typer.echo(
            f"{label}: {counts.created} created, {counts.updated} updated, "
            f"{counts.unchanged} unchanged"
        )
    if result.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(result.ignored_columns)}", err=True)
    if result.dry_run:
        typer.echo("Dry run: nothing was saved.")
