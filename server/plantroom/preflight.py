"""Checks that a command makes before it starts its work."""

import tempfile
from pathlib import Path

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from plantroom.config import SettingsError
from plantroom.database import run_with_connection

MIGRATION_DIRECTORY = Path(__file__).parent / "migrations"


async def check_database(database_url: str) -> None:
    revision = await run_with_connection(
        database_url,
        lambda connection: MigrationContext.configure(connection).get_current_revision(),
    )
    expected_revision = ScriptDirectory(MIGRATION_DIRECTORY).get_current_head()
    if revision != expected_revision:
        raise SettingsError(
            f"the database is at revision {revision}, expected {expected_revision}; "
            "run `plantroom migrate-database`"
        )


def check_upload_directory(upload_directory: Path) -> None:
    """Create `upload_directory` if it is missing, and check that it takes a new file."""
    try:
        upload_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=upload_directory).close()
    except OSError as error:
        raise SettingsError(f"UPLOAD_DIRECTORY is not writable: {error.strerror}") from None
