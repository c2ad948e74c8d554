"""A real uvicorn on loopback, in the test's event loop."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import ClientConnection, connect

from tsuide.application import create_app
from tsuide.events.listener import run_event_listener
from tsuide.events.service import publish_event

RECEIVE_TIMEOUT_SECONDS = 20
SOCKET_BUFFER_BYTES = 4096


class EventClient(ClientConnection):
    async def send_json(self, message):
        await self.send(json.dumps(message))

    async def receive_json(self):
        return json.loads(await asyncio.wait_for(self.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_close_code(self):
        await asyncio.wait_for(self.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.close_code

    async def subscribe_boxes(self, *boxes):
        await self.send_json({"type": "subscribe", "boxes": boxes})
        assert await self.receive_json() == {"type": "subscribed"}


class EventServer:
    def __init__(self, resources, hub, address, exit_stack):
        self.resources = resources
        self.hub = hub
        self.address = address
        self.exit_stack = exit_stack

    async def open_client(self):
        client_socket = socket.socket()
        client_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, SOCKET_BUFFER_BYTES)
        client_socket.setblocking(False)
        await asyncio.get_running_loop().sock_connect(client_socket, self.address)
        client = await connect(
            "ws://127.0.0.1/events",
            sock=client_socket,
            compression=None,
            create_connection=EventClient,
        )
        self.exit_stack.callback(client.transport.abort)
        return client

    async def connect_user(self, user):
        client = await self.open_client()
        await client.send_json({"type": "authenticate", "access_token": user.create_access_token()})
        assert await client.receive_json() == {"type": "refetch"}
        return client

    async def publish_events(self, *events):
        async with self.resources.session_factory.begin() as session:
            for event in events:
                await publish_event(session, event)


@pytest.fixture
async def server(resources):
    app = create_app(resources)
    hub = app.state.event_hub
    # Small socket buffers let a client that stops reading block the server within a test.
    listening_socket = socket.create_server(("127.0.0.1", 0), backlog=2048)
    listening_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SOCKET_BUFFER_BYTES)
    uvicorn_server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    serving = asyncio.create_task(uvicorn_server.serve([listening_socket]))
    async with run_event_listener(resources.settings.database_url, hub), AsyncExitStack() as stack:
        yield EventServer(resources, hub, listening_socket.getsockname(), stack)
    uvicorn_server.should_exit = True
    await serving
