"""Gives each module its own database. The shared fixtures, such as `admin`, then use that one."""

import pytest

from dev.databases import create_temporary_database
from dev.processes import build_environment, find_free_port
from plantroom.app import create_app
from plantroom.config import Settings
from plantroom.database import open_database
from tests.faults.deployment import Deployment


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    async with (
        create_temporary_database() as database_url,
        open_database(database_url) as session_factory,
    ):
        environment = build_environment(
            database_url=database_url,
            upload_directory=directory / "uploads",
            smtp_port=find_free_port(),
        )
        settings = Settings(**{name.lower(): value for name, value in environment.items()})
        app = create_app(settings, jobs=[])
        app.state.session_factory = session_factory
        yield Deployment(app, environment, directory)


@pytest.fixture
def app(deployment):
    """The database is not emptied while jobs run, so a test reads only its own project."""
    return deployment.app
