"""Keyset pagination: a cursor holds the sort values of the last row of its page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import BigInteger, ColumnElement, Select, SQLColumnExpression, and_, or_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from plantroom.errors import InvalidInputError
from plantroom.schemas import STORABLE_TEXT_PATTERN, Schema

BOUNDED_TYPES: dict[type, object] = {
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: Annotated[str, Field(pattern=STORABLE_TEXT_PATTERN)],
    # Converting a time of the first or last year to UTC can overflow.
    datetime: Annotated[
        AwareDatetime, Field(ge=datetime(2, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC))
    ],
}

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(Schema):
    """The query parameters of every list. A list with filters extends it."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=1000)


class ProjectPageQuery(PageQuery):
    project_id: UUID | None = None


@dataclass(frozen=True)
class SortKey:
    """A non-null sort expression. The last key of an order must be unique."""

    column: SQLColumnExpression[Any]
    is_descending: bool = False


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    """A page of model instances. `Page[...].model_validate` converts it to a response."""

    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[tuple[ItemT]],
    *,
    order: Sequence[SortKey],
    page: PageQuery,
) -> RowPage[ItemT]:
    if page.cursor:
        statement = statement.where(
            build_cursor_condition(order, decode_cursor(page.cursor, order))
        )
    statement = (
        statement.add_columns(*(key.column.label(None) for key in order))
        .order_by(*(key.column.desc() if key.is_descending else key.column.asc() for key in order))
        .limit(page.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    next_cursor = encode_cursor(rows[page.limit - 1][1:]) if len(rows) > page.limit else None
    return RowPage([row[0] for row in rows[: page.limit]], next_cursor)


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, order: Sequence[SortKey]) -> list[object]:
    try:
        values = TypeAdapter(list[object]).validate_json(base64.urlsafe_b64decode(cursor))
        return [
            TypeAdapter(get_value_type(key)).validate_python(value)
            for key, value in zip(order, values, strict=True)
        ]
    except ValueError:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
        ) from None


def get_value_type(key: SortKey) -> object:
    """Return the type of the values that PostgreSQL can compare with the column of `key`."""
    column_type: TypeEngine[Any] = key.column.label(None).type
    if isinstance(column_type, BigInteger):
        return Annotated[int, Field(ge=-(2**63), lt=2**63)]
    return BOUNDED_TYPES.get(column_type.python_type, column_type.python_type)


def build_cursor_condition(
    order: Sequence[SortKey], values: Sequence[object]
) -> ColumnElement[bool]:
    """Return the condition of the rows that sort after `values`."""
    key, value = order[0], values[0]
    is_after = key.column < value if key.is_descending else key.column > value
    if len(order) == 1:
        return is_after
    return or_(is_after, and_(key.column == value, build_cursor_condition(order[1:], values[1:])))
