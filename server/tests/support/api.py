"""HTTP clients that call the application in this process."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx

from plantroom.auth.models import AuthSession
from plantroom.auth.tokens import encode_token
from plantroom.staff.schemas import StaffCreate
from plantroom.staff.service import create_staff

# Fixture tokens outlast any time that a test travels to.
TOKEN_EXPIRY = datetime(2100, 1, 1, tzinfo=UTC)


def parse_success(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def get_refusal(response):
    return response.status_code, response.json().get("code")


class ApiClient(httpx.AsyncClient):
    """The `*_json` methods assert success and return the body; `get` and `post` do neither."""

    def __init__(self, app, token=None):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="http://plantroom.test",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        self.app = app
        self.token = token

    async def get_json(self, path, **params):
        return parse_success(await self.get(path, params=params or None))

    async def list_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def post_json(self, path, **body):
        return parse_success(await self.post(path, json=body))

    async def patch_json(self, path, **body):
        return parse_success(await self.patch(path, json=body))

    async def put_json(self, path, **body):
        return parse_success(await self.put(path, json=body))


class GatewayClient(ApiClient):
    async def send_readings(self, payload):
        return parse_success(await self.post("/readings", json=payload))

    async def send_value(self, value, *, age_sec=0, code="CH-01", key="temperature"):
        ts = (datetime.now(UTC) - timedelta(seconds=age_sec)).isoformat()
        return await self.send_readings({code: [{"ts": ts, "values": {key: value}}]})


async def create_signed_in_client(app, role, *projects):
    values = StaffCreate(
        email=f"{role}-{uuid4().hex[:8]}@example.com",
        name=role.capitalize(),
        role=role,
        project_ids={project["id"] for project in projects},
    )
    async with app.state.session_factory.begin() as session:
        staff = await create_staff(session, values=values)
        auth_session = AuthSession(user_id=staff.user_id, expires_at=TOKEN_EXPIRY)
        session.add(auth_session)
    client = ApiClient(
        app, encode_token(auth_session.id, TOKEN_EXPIRY, app.state.settings.jwt_secret)
    )
    client.user_id = str(staff.user_id)
    client.email = values.email
    return client
