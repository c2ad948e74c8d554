"""Two server processes on one temporary cluster, with the fake provider in the test's process."""

import asyncio
import socket
import subprocess
import sys
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import uvicorn

from dev.application import DevResources, create_dev_resources
from dev.clock import FakeClock
from dev.payouts.api import create_fake_payout_app
from tests.conftest import BASE_URL, START_TIME
from tests.faults.cluster import PostgresCluster, run_postgres_cluster
from tests.processes import POLL_INTERVAL_SECONDS, WAIT_TIMEOUT_SECONDS, find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]


class ServerProcess:
    def __init__(self, database_url, provider_url, state_directory):
        port = find_free_port()
        self.address = f"127.0.0.1:{port}"
        self.arguments = [database_url, provider_url, str(port), state_directory]
        self.client = httpx.AsyncClient(
            base_url=f"http://{self.address}", timeout=WAIT_TIMEOUT_SECONDS
        )
        self.process = None

    def spawn_process(self):
        command = [sys.executable, "-m", "tests.faults.server_process", *self.arguments]
        self.process = subprocess.Popen(command, cwd=SERVER_DIRECTORY)

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    async def wait_until_healthy(self):
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                with suppress(httpx.TransportError):
                    if (await self.client.get("/health")).is_success:
                        return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)


@dataclass
class Deployment:
    cluster: PostgresCluster
    resources: DevResources
    servers: list[ServerProcess]


@asynccontextmanager
async def serve_provider(fake_payout_api):
    listener = socket.create_server(("127.0.0.1", 0))
    config = uvicorn.Config(create_fake_payout_app(fake_payout_api), log_config=None)
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listener]))
    try:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    finally:
        server.should_exit = True
        await serving


@asynccontextmanager
async def run_deployment(state_directory):
    async with AsyncExitStack() as stack:
        cluster = stack.enter_context(run_postgres_cluster())
        clock = FakeClock(frozen_at=START_TIME)
        resources = create_dev_resources(cluster.database_url, BASE_URL, state_directory, clock)
        stack.push_async_callback(resources.engine.dispose)
        provider_url = await stack.enter_async_context(serve_provider(resources.fake_payout_api))
        servers = [
            ServerProcess(cluster.database_url, provider_url, state_directory / f"server-{index}")
            for index in range(2)
        ]
        for server in servers:
            server.spawn_process()
            stack.callback(server.kill_process)
            stack.push_async_callback(server.client.aclose)
        for server in servers:
            await server.wait_until_healthy()
        yield Deployment(cluster, resources, servers)
