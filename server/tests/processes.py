"""Helpers for tests that run real server processes on loopback."""

import socket
import subprocess
import time
from contextlib import contextmanager

import httpx

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"no result within {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def is_healthy(base_url):
    try:
        return httpx.get(f"{base_url}/health").is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_server_process(command, base_url, **popen_options):
    with subprocess.Popen(command, **popen_options) as process:
        try:
            wait_until(lambda: is_healthy(base_url))
            yield process
        finally:
            process.terminate()
