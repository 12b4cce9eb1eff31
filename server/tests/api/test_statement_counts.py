"""No read makes a query per row. A new list route needs rows in `GrowingProject`."""

from typing import NamedTuple
from urllib.parse import parse_qsl

from tests.api.growing_project import GrowingProject
from tests.api.openapi import OPERATIONS, list_response_fields
from tests.api.requests import build_request, encode_request
from tests.support.api import parse_success
from tests.support.factories import create_project

LARGE_SIZE = 5
MIN_ROW_GROWTH_FACTOR = 3


class Read(NamedTuple):
    route: str
    # The field of the response that holds the rows.
    rows_field: str
    query: str = ""


READS = [
    *(Read(route, "items") for route in OPERATIONS if "nextCursor" in list_response_fields(route)),
    Read("GET /alarms", "groups"),
    Read("GET /rounds", "items", "state=submitted&includeResults=true"),
    Read("GET /energy/today", "projects"),
    Read("GET /energy/ranking", "projects"),
    Read("GET /projects/{id}/dashboard", "buildings"),
    Read("GET /points/{id}/trend", "buckets", "range=24h"),
    Read("GET /points/{id}/trend", "buckets", "range=1y"),
    Read("GET /energy", "meters", "from=2025-07-01&to=2026-06-30&interval=month"),
    Read("GET /energy", "meters", "from=2025-07-01&to=2026-06-30&interval=day"),
    Read("GET /reports/monthly", "technicians"),
]


async def count_rows(project, read):
    ids = project.ids
    if read.route == "GET /points/{id}/early-warnings":
        ids = ids | {"point": ids["history_point"]}
    request = build_request(read.route, ids)
    request["query"] |= parse_qsl(read.query)
    response = await project.admin.request(**encode_request(read.route, request))
    return len(parse_success(response)[read.rows_field])


async def test_statement_count_does_not_depend_on_the_row_count(admin, run_job, statements):
    project = GrowingProject(admin, await create_project(admin))

    async def measure_reads(size):
        while project.size < size:
            await project.add_records()
        await run_job("refresh_meters")
        await run_job("roll_up_readings")
        row_counts, statement_counts = {}, {}
        for read in READS:
            statements.clear()
            row_counts[read] = await count_rows(project, read)
            statement_counts[read] = len(statements)
        return row_counts, statement_counts

    small_row_counts, small_statement_counts = await measure_reads(1)
    large_row_counts, large_statement_counts = await measure_reads(LARGE_SIZE)
    for read in READS:
        assert large_row_counts[read] >= MIN_ROW_GROWTH_FACTOR * small_row_counts[read] > 0, read
        assert large_statement_counts[read] == small_statement_counts[read] > 0, read
