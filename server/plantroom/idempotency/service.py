"""A key and its response are committed in the transaction of the write that they protect."""

import hashlib
import json
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.errors import InvalidInputError
from plantroom.idempotency.models import IdempotencyRecord
from plantroom.media_types import FORM_MEDIA_TYPES, get_media_type

MAX_KEY_LENGTH = 200
RETENTION = timedelta(days=90)
# Response fields that a replay returns as null, because they must not be stored.
SECRET_FIELDS = frozenset({"apiKey"})


class ReplayedRequestError(Exception):
    """Ends a request that was already handled, with its first response."""

    def __init__(self, record: IdempotencyRecord) -> None:
        self.response = Response(
            record.response_body, record.status_code, media_type="application/json"
        )


async def claim_key(session: AsyncSession, request: Request, *, user_id: UUID) -> None:
    """Claim the Idempotency-Key of a write, or raise `ReplayedRequestError` if it is taken.

    A concurrent request with the same key waits on the insert until this transaction ends.
    """
    key = request.headers.get("Idempotency-Key")
    if not key or request.method == "GET":
        return
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidInputError(
            "invalid_idempotency_key", f"Idempotency-Key exceeds {MAX_KEY_LENGTH} characters"
        )

    request_digest = await compute_request_digest(request)
    new_record = await session.scalar(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, request_digest=request_digest)
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if new_record:
        session.info[IdempotencyRecord] = new_record
        return

    record = await session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_digest != request_digest:
        raise InvalidInputError(
            "idempotency_key_reused", f"Idempotency-Key {key!r} was used for a different request"
        )
    raise ReplayedRequestError(record)


async def compute_request_digest(request: Request) -> bytes:
    digest = hashlib.sha256(f"{request.method} {request.url.path}?{request.url.query}\n".encode())
    if get_media_type(request.headers) in FORM_MEDIA_TYPES:
        # Parsing a form consumes the body, and a multipart boundary changes between retries.
        for name, part in (await request.form()).multi_items():
            digest.update(ascii(name).encode())
            if isinstance(part, str):
                digest.update(ascii(part).encode())
            else:
                digest.update(await part.read())
                await part.seek(0)
    else:
        digest.update(await request.body())
    return digest.digest()


def store_response(session: AsyncSession, response: Response) -> None:
    """Attach `response` to the key that `claim_key` claimed in `session`, if there is one."""
    record: IdempotencyRecord | None = session.info.get(IdempotencyRecord)
    if record:
        record.status_code = response.status_code
        record.response_body = redact_secrets(bytes(response.body))


def redact_secrets(body: bytes) -> bytes:
    content = json.loads(body) if body else None
    if isinstance(content, dict) and (secret_fields := SECRET_FIELDS & content.keys()):
        return json.dumps(content | dict.fromkeys(secret_fields)).encode()
    return body


async def delete_expired_keys(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < now - RETENTION)
    )
