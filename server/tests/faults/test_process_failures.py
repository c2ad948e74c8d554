"""The tests share one deployment, in which a process is killed and PostgreSQL crashes under load.

The faults follow counts of acknowledged writes, not times, so a slow machine only takes longer.
"""

import asyncio
import json
from contextlib import suppress
from datetime import timedelta

import httpx
import pytest
from websockets.asyncio.client import connect

from tests.factories import Factory
from tests.faults.deployment import run_deployment
from tests.faults.invariants import list_violated_invariants
from tests.faults.workload import OPERATION_WEIGHTS, Workload
from tests.processes import POLL_INTERVAL_SECONDS, WAIT_TIMEOUT_SECONDS, wait_until
from tsuide.assignments.models import Assignment, AssignmentStatus
from tsuide.payouts.models import PayoutBatch
from tsuide.tasks.models import TaskStatus

pytestmark = pytest.mark.xdist_group("process_failures")

CONCURRENT_CLIENT_COUNT = 8
WRITES_BETWEEN_FAULTS = 40
# Each process has a clock of its own, and replacing a deleted worker needs the database.
LOAD_WEIGHTS = OPERATION_WEIGHTS | {"advance_clock": 0, "delete_account": 0}


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    async with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def factory(deployment):
    return Factory(deployment.resources)


async def generate_load(workload, stop_event):
    while not stop_event.is_set():
        # The killed process refuses connections, which acknowledges nothing.
        with suppress(httpx.TransportError):
            await workload.run_random_operation(LOAD_WEIGHTS)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_more_writes(workload):
    """Each write has a timeout of its own, so that only a standstill fails."""
    writes = workload.acknowledged_writes
    for count in range(len(writes), len(writes) + WRITES_BETWEEN_FAULTS):
        await asyncio.to_thread(wait_until, lambda count=count: len(writes) > count)


async def run_job(server, name):
    (await server.client.post(f"/dev/jobs/{name}/run")).raise_for_status()


async def finish_payouts(deployment, factory):
    """Resume an interrupted batch, then settle any transfer whose result a fault has hidden."""
    deployment.resources.fake_payout_api.transfer_faults.clear()
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        for job_name in ("recover_payout_batch", "run_payout_batch"):
            await run_job(deployment.servers[0], job_name)
            # A job returns at once while another run holds the lock.
            while await factory.list_rows(PayoutBatch, PayoutBatch.finished_at.is_(None)):
                await run_job(deployment.servers[0], "recover_payout_batch")


@pytest.fixture(scope="module")
async def workload(deployment, factory):
    """The workload after the faults, with both processes running again."""
    killed_server = deployment.servers[1]
    clients = [server.client for server in deployment.servers]
    workload = Workload(deployment.resources, clients, seed=1)
    await workload.create_users(worker_count=6)
    stop_event = asyncio.Event()

    async with asyncio.TaskGroup() as tasks:
        for _ in range(CONCURRENT_CLIENT_COUNT):
            tasks.create_task(generate_load(workload, stop_event))
        await wait_for_more_writes(workload)
        killed_server.kill_process()
        killed_server.spawn_process()
        await wait_for_more_writes(workload)
        await asyncio.to_thread(deployment.cluster.stop_server, "immediate")
        await asyncio.to_thread(wait_until, lambda: workload.status_counts[503])
        await asyncio.to_thread(deployment.cluster.start_server)
        await wait_for_more_writes(workload)
        stop_event.set()

    await killed_server.wait_until_healthy()
    await finish_payouts(deployment, factory)
    return workload


async def test_invariants_hold_after_faults(deployment, workload):
    assert await list_violated_invariants(deployment.resources) == []


async def test_no_acknowledged_write_is_lost(workload):
    assert await workload.list_lost_writes() == []


def test_only_server_error_is_503(workload):
    assert {status for status in workload.status_counts if status >= 500} == {503}


def test_no_transaction_deadlocks(deployment, workload):
    assert "deadlock detected" not in deployment.cluster.read_log()


async def test_payout_job_runs_in_one_process_at_a_time(deployment, factory, workload, monkeypatch):
    await factory.create_earning(workload.workers[0])
    first_server, second_server = deployment.servers
    transfer_started, transfer_allowed = asyncio.Event(), asyncio.Event()
    transfer_count = 0

    async def block_transfers(method, path):
        nonlocal transfer_count
        if (method, path) == ("POST", "/v1/transfers"):
            transfer_count += 1
            transfer_started.set()
            await transfer_allowed.wait()

    monkeypatch.setattr(deployment.resources.fake_payout_api, "request_hook", block_transfers)
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        first_run = asyncio.create_task(run_job(first_server, "run_payout_batch"))
        await transfer_started.wait()

        await run_job(second_server, "run_payout_batch")
        await run_job(second_server, "recover_payout_batch")

        transfer_allowed.set()
        await first_run
    assert transfer_count == 1


async def test_expiry_job_runs_after_faults(deployment, factory, workload):
    worker = await factory.create_verified_worker()
    deadline_at = factory.now - timedelta(seconds=1)
    assignment = await factory.create_assignment(worker, deadline_at=deadline_at)

    await asyncio.gather(
        *(run_job(server, "expire_overdue_assignments") for server in deployment.servers)
    )

    assert (await factory.get_row(Assignment, assignment.id)).status == AssignmentStatus.EXPIRED


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
async def test_first_requests_after_database_restart_succeed(deployment, factory, shutdown_mode):
    worker = await factory.create_verified_worker()
    client = deployment.servers[0].client

    async def get_status_codes():
        responses = await asyncio.gather(*(client.get("/me", auth=worker) for _ in range(5)))
        return {response.status_code for response in responses}

    # Leaves idle connections in the pool.
    await get_status_codes()

    await asyncio.to_thread(deployment.cluster.restart_server, shutdown_mode)

    assert await get_status_codes() == {200}


async def receive_message_of_type(websocket, expected_type):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while (message := json.loads(await websocket.recv()))["type"] != expected_type:
            pass
    return message


async def test_open_websocket_resumes_after_database_restart(deployment, factory):
    listening_server, publishing_server = deployment.servers
    operator = await factory.create_operator()
    task = await factory.create_task(status=TaskStatus.DRAFT)
    async with connect(f"ws://{listening_server.address}/events") as websocket:
        access_token = operator.create_access_token()
        await websocket.send(json.dumps({"type": "authenticate", "access_token": access_token}))
        await receive_message_of_type(websocket, "refetch")

        await asyncio.to_thread(deployment.cluster.restart_server, "immediate")
        await receive_message_of_type(websocket, "refetch")
        await publishing_server.client.post(f"/operator/tasks/{task.id}/publish", auth=operator)

        event = await receive_message_of_type(websocket, "task_changed")
    assert event["task_id"] == str(task.id)
