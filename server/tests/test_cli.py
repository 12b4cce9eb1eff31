import pytest

from dev.processes import build_environment, find_free_port, start_module
from plantroom.config import Settings, SettingsError, load_settings
from plantroom.database import connect_database
from plantroom.database_errors import DatabaseConnectError
from tests.support.commands import run_command


@pytest.fixture
def environment(settings, tmp_path):
    """Valid settings, although nothing listens at SMTP_URL and MQTT_URL."""
    port = find_free_port()
    return build_environment(
        database_url=settings.database_url, upload_directory=tmp_path, smtp_port=port
    ) | {"MQTT_URL": f"mqtt://user:password@127.0.0.1:{port}"}


async def read_error_line(command, environment):
    result = await run_command(*command.split(), environment=environment)
    [line] = result.error_message.splitlines()
    return line


@pytest.mark.parametrize(
    ("command", "name"),
    [
        ("migrate-database", "DATABASE_URL"),
        ("run-server", "JWT_SECRET"),
        ("run-mqtt-bridge", "MQTT_URL"),
    ],
)
async def test_missing_setting_is_named_in_one_line(environment, command, name):
    environment[name] = ""
    assert await read_error_line(command, environment) == f"error: {name} is not set"


@pytest.mark.parametrize(
    "command",
    [
        "migrate-database",
        "run-server",
        "run-mqtt-bridge",
        "create-admin --email a@example.com --name A",
    ],
)
async def test_unreachable_database_is_reported_in_one_line(environment, tmp_path, command):
    environment["DATABASE_URL"] = f"postgresql:///plantroom?host={tmp_path}"
    line = await read_error_line(command, environment)
    assert line.startswith("error: cannot connect to DATABASE_URL")


async def test_unreachable_broker_is_reported_in_one_line(environment, tmp_path):
    # In a process of its own, because the bridge installs signal handlers.
    log_path = tmp_path / "stderr.log"
    with log_path.open("wb") as log_file:
        arguments = ("plantroom", "run-mqtt-bridge")
        async with start_module(*arguments, environment=environment, log_file=log_file) as process:
            assert await process.wait() == 1
    [line] = log_path.read_text().splitlines()
    assert line.startswith("error: cannot connect to MQTT_URL")


async def test_unwritable_upload_directory_is_reported_in_one_line(environment, tmp_path):
    (tmp_path / "file").touch()
    environment["UPLOAD_DIRECTORY"] = str(tmp_path / "file/uploads")
    line = await read_error_line("run-server", environment)
    assert line == "error: UPLOAD_DIRECTORY is not writable: Not a directory"


def test_short_jwt_secret_is_refused_with_the_minimum(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "x" * 31)
    with pytest.raises(
        SettingsError, match=r"JWT_SECRET is invalid \(it must have at least 32 char"
    ):
        load_settings(Settings)


async def test_malformed_database_url_is_not_quoted():
    with pytest.raises(DatabaseConnectError, match="DATABASE_URL is malformed") as raised:
        await connect_database("postgresql://user:secret/word@127.0.0.1/plantroom")
    assert "secret" not in str(raised.value)


async def test_created_admin_can_sign_in(settings, anonymous):
    await run_command(
        *("create-admin", "--email", "first@example.com", "--name", "Admin", "--password-stdin"),
        environment={"DATABASE_URL": settings.database_url},
        stdin="first password\n",
    )
    body = await anonymous.post_json(
        "/auth/login", email="first@example.com", password="first password"
    )
    assert body["accessToken"]
