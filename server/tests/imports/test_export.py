from io import BytesIO

import pytest
from openpyxl import load_workbook

from plantroom.imports.columns import Column
from tests.support.api import parse_success
from tests.support.factories import create_equipment, create_point


async def export_project(admin, project):
    return (await admin.get("/exports/equipment", params={"projectId": project["id"]})).content


def read_sheet(content):
    return load_workbook(BytesIO(content)).active


@pytest.fixture
async def exported_file(admin, project, building, equipment):
    meter_fields = {"kind": "meter", "energyType": "water", "unit": "m³"}
    main_meter = await create_point(admin, equipment, key="a/b", multiplier=0.001, **meter_fields)
    pump = await create_equipment(
        admin,
        building,
        code="００１",
        name="泵\x01\n（东）",
        floor=-2,
        room="007",
        upstreamEquipmentId=equipment["id"],
        offlineTimeoutSec=900,
        planX=0.5,
        planY=0.5,
    )
    await create_point(admin, pump, key="1e3", parentPointId=main_meter["id"], **meter_fields)
    await create_point(admin, pump, name="#N/A", alarmLow=0, warnHigh=0.1 + 0.2, alarmHigh=1e18)
    await create_equipment(admin, building, name="=1+1", floor=0, room="", isMonitored=False)
    return await export_project(admin, project)


async def test_export_imports_back_unchanged(exported_file, post_file):
    result = parse_success(await post_file(exported_file))
    assert result["equipment"] == result["points"] == {"created": 0, "updated": 0, "unchanged": 3}


async def test_export_copies_a_project(admin, other_project, exported_file, post_file):
    await post_file(exported_file, projectId=other_project["id"])
    copy = await export_project(admin, other_project)
    assert set(read_sheet(copy).values) == set(read_sheet(exported_file).values)


@pytest.mark.usefixtures("point")
async def test_export_of_an_empty_project_is_the_template(admin, other_project):
    assert list(read_sheet(await export_project(admin, other_project)).values) == [tuple(Column)]


@pytest.mark.parametrize("name", ["=SUM(A1:A9)", "+1", "@A1", "#REF!"])
async def test_text_is_never_a_formula(admin, project, building, name):
    await create_equipment(admin, building, name=name)
    cell = read_sheet(await export_project(admin, project))["C2"]
    assert (cell.value, cell.data_type, cell.number_format) == (name, "s", "@")
