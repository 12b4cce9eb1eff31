from io import BytesIO
from unittest.mock import patch

import pytest
from pypdf import PdfReader

from plantroom.labels import pdf
from tests.support.api import get_refusal
from tests.support.factories import create_building, create_equipment


def read_lines(message):
    [attachment] = message.iter_attachments()
    [page] = PdfReader(BytesIO(attachment.get_content())).pages
    return page.extract_text().splitlines()


@pytest.fixture
def request_labels(admin, project):
    return lambda **fields: admin.post("/labels/email", json={"projectId": project["id"], **fields})


@pytest.mark.usefixtures("equipment")
async def test_labels_are_mailed_to_the_caller(admin, request_labels, deliver_mail):
    assert (await request_labels()).json() == {"email": admin.email, "labelCount": 1}
    [message] = await deliver_mail()
    assert (message["To"], message["Subject"]) == (admin.email, "QR labels for Riverside")
    assert read_lines(message) == ["CH-01", "Chiller 1", "Tower A · 1F · Chiller room"]


async def test_qr_code_holds_the_link_to_the_equipment(equipment, request_labels):
    with patch.object(pdf, "QrCode", wraps=pdf.QrCode) as qr_code:
        await request_labels()
    assert qr_code.call_args.args == (f"plantroom://equipment/{equipment['id']}",)


async def test_mail_is_in_the_language_of_the_caller(admin, building, request_labels, deliver_mail):
    await admin.patch_json(f"/staff/{admin.user_id}", language="zh")
    await create_equipment(admin, building, code="CH-02", name="冷水机组", floor=-2, room="")
    await request_labels()
    [message] = await deliver_mail()
    assert message["Subject"] == "Riverside的设备二维码标签"
    assert read_lines(message) == ["CH-02", "冷水机组", "Tower A · B2"]


async def test_markup_in_a_name_is_printed_as_text(admin, building, request_labels, deliver_mail):
    await create_equipment(admin, building, name="<b>Fan &amp; <img>")
    await request_labels()
    [message] = await deliver_mail()
    assert read_lines(message)[1] == "<b>Fan &amp; <img>"


@pytest.mark.parametrize("field", ["buildingId", "floor", "equipmentIds"])
async def test_selection_narrows_the_labels(
    admin, project, equipment, request_labels, deliver_mail, field
):
    await create_equipment(admin, await create_building(admin, project, name="Podium"), floor=2)
    selections = {
        "buildingId": equipment["buildingId"],
        "floor": 1,
        "equipmentIds": [equipment["id"]],
    }
    await request_labels(**{field: selections[field]})
    [message] = await deliver_mail()
    assert read_lines(message)[::3] == ["CH-01"]


async def test_equipment_of_another_project_is_not_found(other_project, equipment, request_labels):
    response = await request_labels(projectId=other_project["id"], equipmentIds=[equipment["id"]])
    assert get_refusal(response) == (404, "not_found")


async def test_empty_selection_is_refused(request_labels):
    assert get_refusal(await request_labels()) == (422, "no_equipment")


@pytest.mark.usefixtures("equipment")
async def test_selection_over_the_limit_is_refused(admin, building, request_labels, monkeypatch):
    monkeypatch.setattr("plantroom.labels.service.MAX_LABEL_COUNT", 1)
    await create_equipment(admin, building)
    assert get_refusal(await request_labels()) == (422, "too_many_labels")


@pytest.mark.usefixtures("equipment")
async def test_eleventh_request_is_rate_limited(request_labels):
    assert [(await request_labels()).status_code for _ in range(11)] == [202] * 10 + [429]


@pytest.mark.parametrize(("label_count", "expected_page_count"), [(14, 1), (15, 2)])
def test_a4_page_holds_fourteen_labels(label_count, expected_page_count):
    content = pdf.render_labels([pdf.Label("url", "code", "name", "room")] * label_count, title="")
    boxes = [page.mediabox for page in PdfReader(BytesIO(content)).pages]
    sizes = [(round(box.width), round(box.height)) for box in boxes]
    assert sizes == [(595, 842)] * expected_page_count


@pytest.mark.parametrize("name", ["W" * 120, "冷" * 120, "Pump 水泵 " * 15])
def test_long_name_is_printed_in_full(name):
    content = pdf.render_labels([pdf.Label("url", "code", name, "room")], title="")
    text = PdfReader(BytesIO(content)).pages[0].extract_text()
    assert "".join(text.split()) == f"code{name}room".replace(" ", "")
