"""The script that Alembic runs for each of its commands."""

import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, func, select

import plantroom
from plantroom.config import DatabaseSettings, load_settings
from plantroom.database import Base, run_with_connection
from plantroom.telemetry.partitions import PARTITION_PREFIX


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the partitions of `readings`, which the server creates at run time."""
    return not (object_type == "table" and name and name.startswith(PARTITION_PREFIX))


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_managed_name)
    # Several machines may migrate at once during a rollout.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
    context.run_migrations()


# Importing a model registers it with `Base.metadata`.
for models_path in sorted(Path(plantroom.__file__).parent.glob("*/models.py")):
    import_module(f"plantroom.{models_path.parent.name}.models")

if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(run_with_connection(load_settings(DatabaseSettings).database_url, run_migrations))
