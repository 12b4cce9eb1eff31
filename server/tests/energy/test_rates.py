import pytest

from tests.energy.support import send_counter
from tests.support.api import get_refusal

PATH = "/energy/rates"
MAY = ("2026-05-01", "2026-05-31")


@pytest.fixture
async def price_fields(project, gateway, meter):
    """May measures 100 before the 15th, and 50 from then on."""
    await send_counter(gateway, {"2026-05-01": 0, "2026-05-15": 100, "2026-05-15 01:00": 150})
    return {
        "projectId": project["id"],
        "type": "electricity",
        "kind": "price",
        "startsOn": "2026-01-01",
        "value": 1.1,
        "currency": "CNY",
    }


@pytest.mark.parametrize("interval", ["hour", "day", "month", "year"])
async def test_new_price_does_not_change_earlier_costs(manager, get_report, price_fields, interval):
    await manager.post_json(PATH, **price_fields)
    await manager.post_json(PATH, **price_fields | {"startsOn": "2026-05-15", "value": 2})
    cost = (await get_report(*MAY, interval=interval))["cost"]
    assert cost == {"amount": 210, "currency": "CNY", "isPartial": False}


async def test_cost_is_partial_before_the_first_price(manager, get_report, price_fields):
    await manager.post_json(PATH, **price_fields | {"startsOn": "2026-05-15"})
    assert (await get_report(*MAY))["cost"] == {"amount": 55, "currency": "CNY", "isPartial": True}


async def test_emission_factor_needs_no_price(manager, get_report, price_fields):
    await manager.post_json(
        PATH, **price_fields | {"kind": "emission_factor", "value": 0.58, "currency": None}
    )
    report = await get_report(*MAY)
    assert (report["emissions"]["amount"], report["cost"]) == (87, None)


async def test_deleted_rate_is_not_listed(manager, project, price_fields):
    kept_rate = await manager.post_json(PATH, **price_fields)
    deleted_rate = await manager.post_json(PATH, **price_fields | {"startsOn": "2026-02-01"})
    await manager.delete(f"{PATH}/{deleted_rate['id']}")
    assert await manager.list_items(PATH, projectId=project["id"]) == [kept_rate]


@pytest.mark.parametrize(
    ("changes", "expected_refusal"),
    [
        ({}, (409, "duplicate_rate")),
        ({"currency": "EUR"}, (422, "currency_mismatch")),
        ({"currency": None}, (422, "invalid_currency")),
        ({"currency": "yuan"}, (422, "validation_failed")),
        ({"value": -1}, (422, "validation_failed")),
    ],
)
async def test_invalid_rate_is_refused(manager, price_fields, changes, expected_refusal):
    await manager.post_json(PATH, **price_fields)
    assert get_refusal(await manager.post(PATH, json=price_fields | changes)) == expected_refusal
