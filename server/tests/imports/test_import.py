import asyncio
from uuid import uuid4

import pytest

from tests.imports.spreadsheets import build_csv
from tests.support.api import get_refusal
from tests.support.factories import create_equipment
from tests.support.sockets import connect_socket

TEMPERATURE = {"point_key": "temperature"}
MAIN_METER = {"point_key": "main", "energy_type": "electricity"}
SUB_METER = {"point_key": "sub", "energy_type": "electricity", "parent_meter": "CH-01/main"}


def list_row_errors(response):
    assert get_refusal(response) == (422, "invalid_rows")
    return [(item["row"], item["column"], item["code"]) for item in response.json()["rowErrors"]]


async def test_result_counts_the_records_of_the_file(import_rows):
    result = await import_rows(TEMPERATURE, MAIN_METER, {"equipment_code": "FE-01", "vendor": "X"})
    assert result == {
        "dryRun": False,
        "buildings": {"created": 1, "updated": 0, "unchanged": 0},
        "equipment": {"created": 2, "updated": 0, "unchanged": 0},
        "points": {"created": 2, "updated": 0, "unchanged": 0},
        "ignoredColumns": ["vendor"],
    }


async def test_dry_run_gives_the_counts_of_the_import(import_rows):
    dry_run_result = await import_rows(TEMPERATURE, dryRun=True)
    assert dry_run_result == await import_rows(TEMPERATURE) | {"dryRun": True}


async def test_dry_run_saves_nothing(admin, import_rows):
    await import_rows(TEMPERATURE, dryRun=True)
    assert await admin.list_items("/buildings") == []


async def test_one_invalid_row_saves_nothing(admin, post_file):
    response = await post_file(build_csv({}, {"equipment_code": "CH-02", "floor": 201}))
    assert list_row_errors(response) == [(3, "floor", "less_than_equal")]
    assert await admin.list_items("/buildings") == []


async def test_imported_point_raises_alarms(admin, gateway, import_rows):
    await import_rows(TEMPERATURE | {"alarm_high": 30, "delay_sec": 0})
    await gateway.send_value(32)
    assert [alarm["limit"] for alarm in await admin.list_items("/alarms")] == [30]


async def test_only_monitored_equipment_starts_offline(admin, import_rows):
    await import_rows({}, {"equipment_code": "FE-01", "monitored": "no"})
    statuses = {item["code"]: item["status"] for item in await admin.list_items("/equipment")}
    assert statuses == {"CH-01": "offline", "FE-01": "normal"}


async def test_building_is_matched_in_any_case_and_spacing(admin, building, import_rows):
    await import_rows({"building": "TOWERa"})
    assert [item["buildingId"] for item in await admin.list_items("/equipment")] == [building["id"]]


async def test_stored_building_grows_to_include_the_floor(admin, building, import_rows):
    await import_rows({"floor": "B2"})
    expected_building = building | {"basementFloorCount": 2, "version": 2}
    assert await admin.list_items("/buildings") == [expected_building]


async def test_missing_building_is_created_with_the_floors_of_its_equipment(admin, import_rows):
    await import_rows({"floor": "4F"}, {"equipment_code": "CH-02", "floor": "B1"})
    [building] = await admin.list_items("/buildings")
    assert (building["floors"], building["basementFloorCount"]) == (4, 1)


async def test_new_buildings_keep_the_order_of_the_file(admin, import_rows):
    names = ["West", "East", "South", "North"]
    await import_rows(*({"building": name, "equipment_code": name} for name in names))
    assert [building["name"] for building in await admin.list_items("/buildings")] == names


async def test_code_of_another_project_is_not_updated(admin, other_project, equipment, import_rows):
    await import_rows({"equipment_name": "Another"}, projectId=other_project["id"])
    assert await admin.get_json(f"/equipment/{equipment['id']}") == equipment


async def test_code_of_deleted_equipment_creates_new_equipment(admin, equipment, import_rows):
    await admin.delete(f"/equipment/{equipment['id']}")
    assert (await import_rows({}))["equipment"]["created"] == 1


async def test_concurrent_imports_create_each_record_once(import_rows):
    results = await asyncio.gather(import_rows(TEMPERATURE), import_rows(TEMPERATURE))
    assert sorted(result["points"]["created"] for result in results) == [0, 1]


async def test_absent_columns_keep_stored_values_and_versions(admin, point, import_rows):
    await import_rows(TEMPERATURE)
    assert await admin.list_items("/points") == [point]


@pytest.mark.usefixtures("point")
async def test_empty_cells_restore_defaults(admin, import_rows):
    await import_rows(TEMPERATURE | {"room": "", "alarm_high": "", "delay_sec": ""})
    [point] = await admin.list_items("/points")
    assert (point["equipment"]["room"], point["alarmHigh"], point["delaySec"]) == ("", None, 60)


async def test_equipment_column_may_be_filled_in_one_of_its_rows(admin, import_rows):
    await import_rows(TEMPERATURE | {"room": "007"}, MAIN_METER | {"equipment_name": ""})
    [equipment] = await admin.list_items("/equipment")
    assert (equipment["name"], equipment["room"]) == ("Chiller 1", "007")


async def test_edit_made_before_an_import_is_stale(admin, point, import_rows):
    await import_rows(TEMPERATURE | {"alarm_high": 35})
    response = await admin.patch(f"/points/{point['id']}", json={"version": point["version"]})
    assert get_refusal(response) == (409, "stale_version")


async def test_renaming_a_point_records_no_threshold_change(admin, point, import_rows):
    await import_rows(TEMPERATURE | {"point_name": "Supply"})
    assert await admin.list_items(f"/points/{point['id']}/threshold-changes") == []


async def test_threshold_change_is_recorded(admin, point, import_rows):
    await import_rows(TEMPERATURE | {"alarm_high": 35})
    [change] = await admin.list_items(f"/points/{point['id']}/threshold-changes")
    assert change["actor"]["userId"] == admin.user_id
    assert (change["oldThresholds"]["alarmHigh"], change["newThresholds"]["alarmHigh"]) == (30, 35)


async def test_raised_limit_ends_the_breach(admin, alarm, import_rows):
    await import_rows(TEMPERATURE | {"alarm_high": 35})
    assert (await admin.get_json(f"/equipment/{alarm['equipmentId']}"))["status"] == "normal"


@pytest.mark.usefixtures("point")
async def test_added_point_is_known_to_the_next_reading(gateway, import_rows):
    await gateway.send_value(1)
    await import_rows({"point_key": "pressure"})
    assert (await gateway.send_value(1, key="pressure"))["acceptedCount"] == 1


async def test_unmonitored_equipment_is_no_longer_offline(admin, equipment, import_rows):
    await import_rows({"monitored": "no"})
    assert (await admin.get_json(f"/equipment/{equipment['id']}"))["status"] == "normal"


@pytest.mark.parametrize(("row", "expected_x"), [({"room": "East"}, 0.5), ({"floor": 2}, None)])
async def test_position_is_kept_only_on_its_floor(admin, equipment, import_rows, row, expected_x):
    await admin.patch_json(f"/equipment/{equipment['id']}", planX=0.5, planY=0.5)
    await import_rows(row)
    assert (await admin.get_json(f"/equipment/{equipment['id']}"))["planX"] == expected_x


async def test_links_may_refer_to_later_rows(admin, import_rows):
    links = {"upstream_equipment_code": "TR/1", "parent_meter": "TR/1/main"}
    await import_rows(SUB_METER | links, MAIN_METER | {"equipment_code": "TR/1"})
    sub_meter, main_meter = await admin.list_items("/points")
    chiller = await admin.get_json(f"/equipment/{sub_meter['equipmentId']}")
    assert sub_meter["parentPointId"] == main_meter["id"]
    assert chiller["upstreamEquipmentId"] == main_meter["equipmentId"]


@pytest.mark.usefixtures("point")
@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        ({"building": "B" * 121}, "building", "string_too_long"),
        ({"equipment_code": "ch-01"}, "equipment_code", "case_conflict"),
        ({"point_key": "Temperature"}, "point_key", "case_conflict"),
        ({"upstream_equipment_code": "TR-9"}, "upstream_equipment_code", "unknown_reference"),
        ({"upstream_equipment_code": "CH-01"}, "upstream_equipment_code", "supply_cycle"),
        (TEMPERATURE | {"warn_high": 35}, "alarm_high", "inverted_band"),
        (TEMPERATURE | {"alarm_high": "1e999"}, "alarm_high", "finite_number"),
        (TEMPERATURE | {"delay_sec": 1.5}, "delay_sec", "int_from_float"),
        (TEMPERATURE | {"kind": "binary"}, "kind", "kind_changed"),
        ({"point_key": "main", "kind": "meter"}, "energy_type", "invalid_energy_type"),
        (SUB_METER, "parent_meter", "unknown_reference"),
        (SUB_METER | {"parent_meter": "CH-01/sub"}, "parent_meter", "meter_cycle"),
        (SUB_METER | {"parent_meter": "CH-01/temperature"}, "parent_meter", "invalid_parent_meter"),
    ],
)
async def test_row_that_breaks_a_rule_is_refused(post_file, row, expected_column, expected_code):
    assert list_row_errors(await post_file(build_csv(row))) == [(2, expected_column, expected_code)]


async def test_new_code_in_two_cases_is_refused(post_file):
    response = await post_file(build_csv({}, {"equipment_code": "ch-01"}))
    assert list_row_errors(response) == [(3, "equipment_code", "case_conflict")]


@pytest.mark.usefixtures("equipment")
async def test_stored_codes_may_differ_only_in_case(admin, building, import_rows):
    await create_equipment(admin, building, code="ch-01")
    assert (await import_rows({}, {"equipment_code": "ch-01"}))["equipment"]["unchanged"] == 2


async def test_cycle_through_stored_equipment_is_refused(import_rows, post_file):
    await import_rows({}, {"equipment_code": "AHU-01", "upstream_equipment_code": "CH-01"})
    response = await post_file(build_csv({"upstream_equipment_code": "AHU-01"}))
    assert list_row_errors(response) == [(2, "upstream_equipment_code", "supply_cycle")]


async def test_energy_type_must_match_stored_sub_meters(import_rows, post_file):
    await import_rows(MAIN_METER, SUB_METER)
    response = await post_file(build_csv(MAIN_METER | {"energy_type": "gas"}))
    assert list_row_errors(response) == [(2, "energy_type", "sub_meter_type_mismatch")]


async def test_unknown_project_is_not_found(post_file):
    assert get_refusal(await post_file(build_csv({}), projectId=str(uuid4()))) == (404, "not_found")


async def test_import_reaches_the_staff_of_the_project(technician, project, import_rows):
    async with connect_socket(technician) as socket:
        await import_rows({})
        assert await socket.receive_event("setup:update") == {"projectId": project["id"]}
