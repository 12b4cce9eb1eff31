from io import BytesIO

import pytest
from openpyxl import load_workbook

from plantroom.equipment.models import EnergyType, SystemType
from plantroom.language import Language
from plantroom.reports.messages import TEXTS
from tests.energy.support import create_meter, send_counter


def read_sheet(message):
    [attachment] = message.iter_attachments()
    return load_workbook(BytesIO(attachment.get_content())).active


def find_row(message, label):
    [row] = [row for row in read_sheet(message).values if row[0] == label]
    return [value for value in row[1:] if value is not None]


@pytest.fixture
def request_mail(clock, manager, project):
    return lambda month="2026-06": manager.post(
        "/reports/monthly/email", json={"projectId": project["id"], "month": month}
    )


@pytest.mark.usefixtures("alarm")
async def test_report_is_mailed_to_the_caller(request_mail, manager, deliver_mail):
    assert (await request_mail()).json() == {"email": manager.email}
    [message] = await deliver_mail()
    assert message["To"] == manager.email
    assert message["Subject"] == "Monthly report for Riverside, June 2026"
    assert find_row(message, "All systems") == [1, 1, "—", "—"]


@pytest.mark.parametrize(
    ("first_day", "expected_row"),
    [("2026-04-01", [75.5, 100, -0.245]), ("2026-04-02", [75.5, "—", "—"])],
)
async def test_energy_is_compared_only_with_a_fully_metered_month(
    request_mail, admin, equipment, gateway, deliver_mail, first_day, expected_row
):
    await create_meter(admin, equipment)
    await send_counter(gateway, {first_day: 1000, "2026-04-03": 1100, "2026-05-03": 1175.5})
    await request_mail("2026-05")
    [message] = await deliver_mail()
    assert find_row(message, "Electricity (kWh)") == expected_row


@pytest.mark.parametrize(("month", "is_unfinished"), [("2026-06", True), ("2026-05", False)])
async def test_unfinished_month_says_so(request_mail, deliver_mail, month, is_unfinished):
    await request_mail(month)
    [message] = await deliver_mail()
    assert ("not over yet" in read_sheet(message)["A2"].value) == is_unfinished


@pytest.mark.usefixtures("alarm")
async def test_mail_is_in_the_language_of_the_caller(request_mail, admin, manager, deliver_mail):
    await admin.patch_json(f"/staff/{manager.user_id}", language="zh")
    await request_mail()
    [message] = await deliver_mail()
    assert message["Subject"] == "Riverside月度报告（2026年6月）"
    assert find_row(message, "暖通空调") == [1, 1, 0, 0]


@pytest.mark.usefixtures("alarm")
@pytest.mark.parametrize(
    ("name", "expected_text"),
    [("=1+1", "=1+1"), ("@SUM(A1)", "@SUM(A1)"), ("#REF!", "#REF!"), ("A\x07B\uffffC", "A B C")],
)
async def test_name_stays_text(request_mail, admin, equipment, deliver_mail, name, expected_text):
    await admin.patch_json(f"/equipment/{equipment['id']}", name=name)
    await request_mail()
    [message] = await deliver_mail()
    [cell] = [row[0] for row in read_sheet(message).rows if row[1].value == "CH-01"]
    assert (cell.value, cell.data_type, cell.number_format) == (expected_text, "s", "@")


async def test_eleventh_request_is_rate_limited(request_mail):
    assert [(await request_mail()).status_code for _ in range(11)] == [202] * 10 + [429]


@pytest.mark.parametrize("language", Language)
def test_every_system_and_energy_type_has_a_name(language):
    texts = TEXTS[language]
    assert (set(texts.systems), set(texts.energy_types)) == (set(SystemType), set(EnergyType))
