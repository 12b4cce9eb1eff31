import pytest

from tests.support.images import upload_image
from tests.support.work_factories import create_work_order


@pytest.fixture
async def work_order(manager, technician, equipment):
    """An order that `manager` has assigned to `technician`."""
    return await create_work_order(manager, equipment, assigneeId=technician.user_id)


@pytest.fixture
async def image_id(technician, project):
    return (await upload_image(technician, project))["id"]
