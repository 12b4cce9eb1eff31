import pytest


@pytest.fixture
def get_report(clock, manager, project):
    return lambda month="2026-06": manager.get_json(
        "/reports/monthly", projectId=project["id"], month=month
    )
