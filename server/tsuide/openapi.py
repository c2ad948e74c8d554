"""Prints the OpenAPI document: `python -m tsuide.openapi`."""

import json
from typing import Any

from pydantic import TypeAdapter

from tsuide.application import create_api
from tsuide.events.schemas import WebSocketProtocol


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket, so its messages are added as plain schemas.
    protocol_schema = TypeAdapter(WebSocketProtocol).json_schema(
        ref_template="#/components/schemas/{model}", mode="serialization"
    )
    schemas = document["components"]["schemas"]
    schemas.update(protocol_schema.pop("$defs"), WebSocketProtocol=protocol_schema)
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
