"""Many rows as the input of one statement."""

from collections.abc import Collection, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, DateTime, TableValuedAlias, column, func, literal
from sqlalchemy.types import TypeEngine

TIMESTAMP = DateTime(timezone=True)


def unnest_rows(
    rows: Collection[Sequence[object]], **column_types: TypeEngine[Any]
) -> TableValuedAlias:
    """Return `rows` as a table. It takes one array parameter per column, whatever the row count."""
    arrays = [
        literal([row[index] for row in rows], ARRAY(column_type, dimensions=1))
        for index, column_type in enumerate(column_types.values())
    ]
    columns = [column(name, column_type) for name, column_type in column_types.items()]
    return func.unnest(*arrays).table_valued(*columns).render_derived()


def encode_number_array(numbers: Sequence[float]) -> str:
    """Return an array literal. Given a list, asyncpg makes a Python call for every element."""
    return "{" + to_json(numbers).decode()[1:-1] + "}"
