from plantroom.auth.dependencies import Admin
from plantroom.labels import service
from plantroom.labels.schemas import LabelMailRead, LabelSelection
from plantroom.routing import RequestSession, create_router

router = create_router("labels")


@router.post("/labels/email", status_code=202)
async def email_labels(
    body: LabelSelection, principal: Admin, session: RequestSession
) -> LabelMailRead:
    """Mail the caller an A4 PDF of QR labels, each encoding `plantroom://equipment/{id}`.

    Refusals are `no_equipment`, `too_many_labels` (over 400) and `rate_limited`.
    """
    return await service.email_labels(session, principal, selection=body)
