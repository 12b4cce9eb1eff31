import pytest

from tests.imports.spreadsheets import build_csv
from tests.support.api import parse_success


@pytest.fixture
def post_file(admin, project):
    def post_content(content, **params):
        params = {"projectId": project["id"]} | params
        return admin.post("/imports/equipment", params=params, files={"file": content})

    return post_content


@pytest.fixture
def import_rows(post_file):
    async def post_rows(*rows, **params):
        return parse_success(await post_file(build_csv(*rows), **params))

    return post_rows
