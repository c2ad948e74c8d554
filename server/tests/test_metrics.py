import dataclasses
from datetime import timedelta

import httpx
import pytest
from apscheduler.triggers.interval import IntervalTrigger
from prometheus_client import REGISTRY

from tests.processes import find_free_port
from tsuide.application import create_app, run_background_services
from tsuide.queue_ages import refresh_queue_ages
from tsuide.scheduler import Job, create_scheduler, run_job


def get_metric(name, **labels):
    return REGISTRY.get_sample_value(name, labels) or 0


def enable_metrics(resources):
    settings = resources.settings.model_copy(update={"metrics_port": find_free_port()})
    return dataclasses.replace(resources, settings=settings)


@pytest.mark.parametrize(
    ("path", "route", "status"),
    [("/health", "get_health", "200"), ("/unknown", "unmatched", "404")],
)
async def test_request_is_counted_by_route_name_and_status(client, path, route, status):
    name = "tsuide_request_duration_seconds_count"
    initial_count = get_metric(name, route=route, status=status)

    await client.get(path)

    assert get_metric(name, route=route, status=status) == initial_count + 1


async def test_successful_job_is_counted(resources):
    await run_job(resources, Job("successful_job", IntervalTrigger(), refresh_queue_ages))

    assert get_metric("tsuide_job_runs_total", job_name="successful_job", result="success") == 1


async def test_failed_job_is_counted(resources):
    async def raise_error(_):
        raise ValueError("job failed")

    with pytest.raises(ValueError, match="job failed"):
        await run_job(resources, Job("failing_job", IntervalTrigger(), raise_error))

    assert get_metric("tsuide_job_runs_total", job_name="failing_job", result="failure") == 1


async def test_queue_age_is_that_of_oldest_item(resources, factory, worker, clock):
    await factory.create_report(worker)
    clock.advance_time(timedelta(hours=1))
    await factory.create_report(worker)

    await refresh_queue_ages(resources)

    assert get_metric("tsuide_queue_age_seconds", queue="report_review") == 3600


async def test_empty_queue_has_age_zero(resources):
    await refresh_queue_ages(resources)

    assert REGISTRY.get_sample_value("tsuide_queue_age_seconds", {"queue": "report_review"}) == 0


async def test_queue_ages_are_scheduled_when_metrics_port_is_set(resources):
    scheduler = create_scheduler(enable_metrics(resources), jobs=[])

    assert [job.func for job in scheduler.get_jobs()] == [refresh_queue_ages]


async def test_metrics_port_serves_metrics(resources):
    resources = enable_metrics(resources)

    async with run_background_services(create_app(resources)), httpx.AsyncClient() as client:
        response = await client.get(f"http://127.0.0.1:{resources.settings.metrics_port}/metrics")

    assert "# TYPE tsuide_request_duration_seconds histogram" in response.text


async def test_api_port_does_not_serve_metrics(client):
    response = await client.get("/metrics")

    assert response.status_code == 404
