"""Many rows as the input of one statement."""

from collections.abc import Collection, Sequence
from typing import Any

import numpy as np
from numpy.typing import NDArray
from pydantic_core import to_json
from sqlalchemy import ARRAY, DateTime, TableValuedAlias, column, func, literal
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from plantroom.database import open_driver_connection

TIMESTAMP = DateTime(timezone=True)
COPY_HEADER = b"PGCOPY\n\xff\r\n\0" + bytes(8)
COPY_TRAILER = b"\xff\xff"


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


def encode_copy_data(*columns: NDArray[np.int64 | np.float64]) -> bytes:
    """Return `columns` in the binary format of COPY, which is big-endian."""
    row_count = len(columns[0])
    # A row is its field count, followed by the length and the value of each field.
    fields: list[NDArray[Any]] = [np.full(row_count, len(columns), dtype=">i2")]
    for values in columns:
        fields.append(np.full(row_count, values.itemsize, dtype=">i4"))
        fields.append(values.astype(values.dtype.newbyteorder(">")))
    return COPY_HEADER + np.rec.fromarrays(fields).tobytes() + COPY_TRAILER


async def copy_binary_rows(
    session: AsyncSession, table_name: str, **columns: NDArray[np.int64 | np.float64]
) -> None:
    # asyncpg would take a `bytes` source for a path.
    source = memoryview(encode_copy_data(*columns.values()))
    async with open_driver_connection(session) as connection:
        await connection.copy_to_table(
            table_name, columns=list(columns), source=source, format="binary"
        )
