from fastapi import APIRouter, WebSocket

from tsuide.dependencies import ResourcesDep
from tsuide.events.connection import serve_client

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    await serve_client(websocket, resources, websocket.app.state.event_hub)
