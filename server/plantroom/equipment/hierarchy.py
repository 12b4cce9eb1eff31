"""Parent links: the equipment that supplies another, and the meter above a sub-meter."""

from collections.abc import Collection, Mapping
from graphlib import CycleError, TopologicalSorter
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from plantroom.filters import match_any

NodeT = TypeVar("NodeT")


async def load_parent_links(
    session: AsyncSession, parent_column: InstrumentedAttribute[UUID | None], ids: Collection[UUID]
) -> dict[UUID, UUID | None]:
    """Return the parent id of each of `ids` and of each of their ancestors."""
    id_column: InstrumentedAttribute[UUID] = parent_column.class_.id
    link = select(id_column, parent_column.label("parent_id"))
    links = link.where(match_any(id_column, ids)).cte(recursive=True)
    links = links.union(link.join(links, id_column == links.c.parent_id))
    return {row.id: row.parent_id for row in await session.execute(select(links))}


async def load_ancestor_path(
    session: AsyncSession, parent_column: InstrumentedAttribute[UUID | None], node_id: UUID
) -> set[UUID]:
    """Return `node_id` and its ancestors. Making it the parent of one of them forms a cycle."""
    links = await load_parent_links(session, parent_column, [node_id])
    return {node_id} | find_ancestors(node_id, links)


def find_ancestors(node: NodeT, parents: Mapping[NodeT, NodeT | None]) -> set[NodeT]:
    """Return the ancestors of `node`. They include `node` itself only if it is on a cycle."""
    ancestors: set[NodeT] = set()
    parent = parents.get(node)
    while parent is not None and parent not in ancestors:
        ancestors.add(parent)
        parent = parents.get(parent)
    return ancestors


def find_cycle(parents: Mapping[NodeT, NodeT | None]) -> set[NodeT]:
    """Return the nodes of one cycle anywhere in `parents`, or an empty set, in linear time."""
    graph = {node: [parent] for node, parent in parents.items() if parent is not None}
    try:
        TopologicalSorter(graph).prepare()
    except CycleError as error:
        return set(error.args[1])
    return set()
