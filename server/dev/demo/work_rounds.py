"""Seeds the templates, with their submitted, current and overdue rounds."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.panel_drawing import draw_control_panel
from dev.demo.sites import RIVERSIDE, ZONE, Site, derive_id
from dev.demo.staff import TECHNICIAN
from dev.demo.work_catalog import HISTORY_SPAN
from dev.demo.work_templates import REMARK_TEXTS, TEMPLATES, TemplateSpec
from plantroom.config import Settings
from plantroom.files.service import store_image
from plantroom.inspections.models import InspectionRound, InspectionTemplate
from plantroom.inspections.periods import list_periods
from plantroom.inspections.scheduling import build_round, mark_overdue_rounds
from plantroom.inspections.schemas import (
    Answer,
    CheckItem,
    CheckItemType,
    RoundResultInput,
    RoundSubmission,
    StopScan,
)
from plantroom.inspections.submission import build_results, record_submission
from plantroom.local_time import get_day_start, get_local_day

PANEL_IMAGE_ID = derive_id("images", "control-panel")
FLAG_PROBABILITY = 0.012
REMARK_PROBABILITY = 0.08
LATE_PROBABILITY = 0.06
STOP_DURATION = timedelta(minutes=6)


async def seed_rounds(session: AsyncSession, settings: Settings, now: datetime) -> None:
    await store_image(
        session,
        draw_control_panel(),
        image_id=PANEL_IMAGE_ID,
        project_id=RIVERSIDE.id,
        uploaded_by=TECHNICIAN.id,
        upload_directory=settings.upload_directory,
    )
    random = Random(1)
    for spec in TEMPLATES:
        for site in spec.sites:
            template, rounds = build_template_with_rounds(spec, site, now)
            for inspection_round in rounds[: len(rounds) - spec.pending_count]:
                perform_round(inspection_round, spec, random, now)
            session.add_all([template, *rounds])
    await mark_overdue_rounds(session, now)


def build_template_with_rounds(
    spec: TemplateSpec, site: Site, now: datetime
) -> tuple[InspectionTemplate, list[InspectionRound]]:
    today = get_local_day(now, ZONE)
    periods = list_periods(spec.frequency, first_date=today - HISTORY_SPAN, today=today)
    template = InspectionTemplate(
        id=derive_id(site.key, "templates", spec.name),
        project_id=site.id,
        name=spec.name,
        frequency=spec.frequency,
        items=[item.model_dump() for item in spec.items],
        equipment_ids=[derive_id(site.key, code) for code in spec.route_codes],
        assignee_id=spec.performer.id if spec.has_default_assignee else None,
        next_round_date=periods[-1].next_start_date,
    )
    return template, [build_round(template, period) for period in periods]


def perform_round(
    inspection_round: InspectionRound, spec: TemplateSpec, random: Random, now: datetime
) -> None:
    is_late = random.random() < LATE_PROBABILITY
    day = inspection_round.due_date + timedelta(days=1) if is_late else inspection_round.start_date
    submitted_at = min(get_day_start(day, ZONE) + timedelta(hours=random.uniform(8, 11)), now)
    submission = RoundSubmission(
        results=[
            RoundResultInput(
                equipment_id=stop.equipment_id, item_id=item.id, value=choose_answer(item, random)
            )
            for stop in inspection_round.stops
            for item in spec.items
        ],
        scans=[
            StopScan(
                equipment_id=stop.equipment_id, scanned_at=submitted_at - index * STOP_DURATION
            )
            for index, stop in enumerate(reversed(inspection_round.stops), start=1)
        ],
    )
    inspection_round.started_at = max(
        submission.scans[-1].scanned_at, get_day_start(inspection_round.start_date, ZONE)
    )
    results = build_results({item.id: item for item in spec.items}, submission.results)
    record_submission(
        inspection_round,
        submission,
        results,
        actor_id=spec.performer.id,
        zone=ZONE,
        now=submitted_at,
    )


def choose_answer(item: CheckItem, random: Random) -> Answer | None:
    is_faulty = random.random() < FLAG_PROBABILITY
    if item.min is not None and item.max is not None:
        range_fraction = random.uniform(1.05, 1.2) if is_faulty else random.uniform(0.35, 0.65)
        return round(item.min + (item.max - item.min) * range_fraction, 1)
    if item.type is CheckItemType.BOOL:
        return not is_faulty
    if item.type is CheckItemType.PHOTO:
        return str(PANEL_IMAGE_ID)
    return random.choice(REMARK_TEXTS) if random.random() < REMARK_PROBABILITY else None
