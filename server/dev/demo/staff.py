"""Seeds the staff. The people with a login are those of the repository's `dev/accounts.json`."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.language import DEMO_LANGUAGE, choose_text
from dev.demo.sites import BAY, JINJIANG, RIVERSIDE, SITES, Site, derive_id
from plantroom.auth.models import User
from plantroom.auth.passwords import hash_password
from plantroom.clock import get_current_time
from plantroom.staff.models import Role, Staff, StaffProject

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


@dataclass(frozen=True)
class StaffSpec:
    key: str
    name: str
    role: Role
    sites: tuple[Site, ...]

    @property
    def id(self) -> UUID:
        return derive_id("staff", self.key)


ADMIN = StaffSpec("admin", choose_text("Group admin", "集团管理员"), Role.ADMIN, ())
MANAGER = StaffSpec(
    "manager", choose_text("Site manager", "项目经理"), Role.MANAGER, (RIVERSIDE, BAY, JINJIANG)
)
TECHNICIAN = StaffSpec(
    "technician", choose_text("HVAC technician", "暖通技工"), Role.TECHNICIAN, (RIVERSIDE,)
)
ELECTRICIAN = StaffSpec(
    "electrician", choose_text("Electrician", "电工"), Role.TECHNICIAN, (RIVERSIDE, BAY)
)
PLUMBER = StaffSpec("plumber", choose_text("Plumber", "水暖工"), Role.TECHNICIAN, SITES)
STAFF = (ADMIN, MANAGER, TECHNICIAN, ELECTRICIAN, PLUMBER)
ACCOUNTS = {account["role"]: account for account in json.loads(ACCOUNTS_PATH.read_bytes())}


async def seed_staff(session: AsyncSession) -> None:
    for spec in STAFF:
        account = ACCOUNTS.get(spec.key)
        user = User(
            id=spec.id,
            email=account["email"] if account else f"{spec.key}@example.com",
            password_hash=await hash_password(account["password"]) if account else None,
            language=DEMO_LANGUAGE,
            last_signed_in_at=get_current_time(),
        )
        memberships = [StaffProject(project_id=site.id) for site in spec.sites]
        session.add(Staff(user=user, name=spec.name, role=spec.role, memberships=memberships))
