import asyncio
import json

import pytest
from prometheus_client.parser import text_string_to_metric_families

from dev.processes import find_free_port, stop_process
from tests.faults.deployment import kill_workers, wait_until


async def test_metrics_sum_all_workers_and_outlive_them(deployment, admin):
    deployment.environment["METRICS_PORT"] = metrics_port = str(find_free_port())
    server = await deployment.start_server(worker_count=2)
    client = await deployment.open_client(server.url, admin)
    await asyncio.gather(*(client.get("/alarms/unknown") for _ in range(20)))
    await wait_until(lambda: deployment.read_logs().count("/alarms/unknown") == 20)
    kill_workers(server)

    response = await client.get(f"http://127.0.0.1:{metrics_port}/metrics")
    values = [
        sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.labels == {"method": "GET", "route": "/alarms/{id}", "status": "404"}
    ]
    assert values == [20]


@pytest.mark.usefixtures("point")
async def test_logs_are_json_with_request_ids_and_no_secrets(deployment, admin, gateway):
    server = await deployment.start_server()
    client = await deployment.open_client(server.url, admin)
    gateway_client = await deployment.open_client(server.url, gateway)
    responses = [
        await client.post("/auth/login", json={"email": admin.email, "password": "password-1"}),
        await client.get("/alarms?token=query-secret"),
        await gateway_client.post("/readings", json={"CH-01": [{"temperature": 20}]}),
    ]
    await stop_process(server.process)

    logs = deployment.read_logs()
    records = [json.loads(line) for line in logs.splitlines()]
    statuses = {record["request_id"]: record["status"] for record in records if "path" in record}
    secrets = [admin.token, gateway.token, "password-1", "query-secret"]
    assert [statuses[response.headers["X-Request-ID"]] for response in responses] == [401, 200, 200]
    assert [secret for secret in secrets if secret in logs] == []
