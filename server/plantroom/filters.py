"""Reusable SQL conditions."""

from collections.abc import Collection, Mapping
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    and_,
    any_,
    bindparam,
    literal,
    or_,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute


def match_values(values: Mapping[SQLColumnExpression[Any], object]) -> ColumnElement[bool]:
    """Return the condition that each column equals its value. A value of None matches all."""
    return and_(true(), *(column == value for column, value in values.items() if value is not None))


def match_search(search: str | None, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Return the condition that each word of `search` occurs in one of `columns`, in any case."""
    return and_(
        true(),
        *(
            or_(*(column.icontains(word, autoescape=True) for column in columns))
            for word in (search or "").split()
        ),
    )


def match_any(
    column: InstrumentedAttribute[Any], values: Collection[object]
) -> ColumnElement[bool]:
    """Return `column IN values` with one array parameter. A statement takes at most 32,767."""
    return column == any_(literal(list(values), ARRAY(column.type, dimensions=1)))


def match_any_parameter(column: InstrumentedAttribute[Any], name: str) -> ColumnElement[bool]:
    """Like `match_any`, for a statement that is built once and given the list `name` per call."""
    return column == any_(bindparam(name, type_=ARRAY(column.type, dimensions=1)))
