import pytest

from tests.imports.spreadsheets import build_csv
from tests.support.commands import run_command


@pytest.fixture
def run_import(settings, tmp_path):
    def run_with_file(content, *options):
        path = tmp_path / "equipment.csv"
        path.write_bytes(content)
        environment = {"DATABASE_URL": settings.database_url}
        return run_command("import-equipment", path, *options, environment=environment)

    return run_with_file


async def test_command_imports_into_the_named_project(admin, project, run_import):
    result = await run_import(build_csv({}), "--project", project["name"])
    assert "Equipment: 1 created, 0 updated, 0 unchanged" in result.stdout.splitlines()
    assert [item["projectId"] for item in await admin.list_items("/equipment")] == [project["id"]]


async def test_command_reports_row_column_and_cause(project, run_import):
    content = build_csv({"point_key": "t", "warn_high": 35, "alarm_high": 30})
    result = await run_import(content, "--project", project["id"], "--dry-run")
    assert result.error_message.splitlines() == [
        "error: Nothing was imported.",
        "row 2, column alarm_high: warn_high 35.0 must not exceed alarm_high 30.0",
    ]
