"""Prometheus metrics. They have a port of their own, which opens only if METRICS_PORT is set."""

import os
import tempfile
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from prometheus_client import REGISTRY, CollectorRegistry, Counter, Histogram, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector

from plantroom.config import ServiceSettings, SettingsError

HTTP_REQUESTS = Counter(
    "plantroom_http_requests", "HTTP requests handled.", ["method", "route", "status"]
)
HTTP_REQUEST_DURATION = Histogram(
    "plantroom_http_request_duration_seconds", "Duration of HTTP requests.", ["method", "route"]
)
JOB_DURATION = Histogram(
    "plantroom_job_duration_seconds", "Duration of the batches of scheduled jobs.", ["job_name"]
)
JOB_FAILURES = Counter("plantroom_job_failures", "Failed runs of scheduled jobs.", ["job_name"])
MAIL_DELIVERIES = Counter("plantroom_mail_deliveries", "Attempts to send a mail.", ["outcome"])
MQTT_MESSAGES = Counter("plantroom_mqtt_messages", "MQTT messages handled.", ["outcome"])

# The library does not annotate this constructor.
add_worker_collector: Callable[[CollectorRegistry, str], object] = MultiProcessCollector


@contextmanager
def open_registry(worker_count: int) -> Iterator[CollectorRegistry]:
    if worker_count == 1:
        yield REGISTRY
        return
    with tempfile.TemporaryDirectory(prefix="plantroom-metrics-") as directory:
        # Workers inherit the variable, and write their values to files that this process sums.
        # The files of a dead worker stay, so that no counter falls.
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        registry = CollectorRegistry()
        add_worker_collector(registry, directory)
        yield registry


@contextmanager
def serve_metrics(settings: ServiceSettings, *, worker_count: int = 1) -> Iterator[None]:
    """Serve the metrics of this process, or of the `worker_count` processes that it starts."""
    if settings.metrics_port is None:
        yield
        return
    with open_registry(worker_count) as registry:
        try:
            server, _ = start_http_server(settings.metrics_port, settings.metrics_host, registry)
        except OSError as error:
            raise SettingsError(
                f"cannot listen on METRICS_HOST and METRICS_PORT: {error.strerror}"
            ) from None
        try:
            yield
        finally:
            server.shutdown()
            server.server_close()
