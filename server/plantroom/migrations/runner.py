"""Runs Alembic against a database URL."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from plantroom.database import run_with_connection


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "plantroom:migrations")
    return config


async def upgrade_database(database_url: str) -> None:
    await run_with_connection(
        database_url, lambda connection: command.upgrade(build_alembic_config(connection), "head")
    )
