"""Prometheus metrics of this process, served on a port of their own and never by the API."""

from collections.abc import Iterator
from contextlib import contextmanager

from prometheus_client import Counter, Gauge, Histogram, start_http_server

from tsuide.settings import Settings

REQUEST_DURATION = Histogram(
    "tsuide_request_duration_seconds",
    "Time until the response starts, by route function and status code.",
    ["route", "status"],
    buckets=(0.005, 0.01, 0.015, 0.03, 0.06, 0.15, 0.3, 0.6, 1.5, 5, 15),
)
JOB_RUNS = Counter("tsuide_job_runs", "Finished job runs, by result.", ["job_name", "result"])
JOB_DURATION = Gauge("tsuide_job_duration_seconds", "Duration of the latest run.", ["job_name"])
QUEUE_AGE = Gauge("tsuide_queue_age_seconds", "Age of the oldest item, 0 if empty.", ["queue"])


@contextmanager
def record_job_run(job_name: str) -> Iterator[None]:
    result = "failure"
    try:
        with JOB_DURATION.labels(job_name).time():
            yield
        result = "success"
    finally:
        JOB_RUNS.labels(job_name, result).inc()


@contextmanager
def serve_metrics(settings: Settings) -> Iterator[None]:
    """Listen only if `metrics_port` is set."""
    if settings.metrics_port is None:
        yield
        return
    server, _ = start_http_server(settings.metrics_port, settings.metrics_host)
    with server:
        try:
            yield
        finally:
            server.shutdown()
