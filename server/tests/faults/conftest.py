import httpx
import pytest

from dev.application import create_dev_resources
from dev.clock import FakeClock
from tests.conftest import BASE_URL
from tests.faults.route_requests import arrange_request
from tsuide.application import create_app


@pytest.fixture(scope="session")
def app(database_url, tmp_path_factory):
    """Shared, because building the routes takes longer than most of these tests."""
    state_directory = tmp_path_factory.mktemp("state")
    return create_app(create_dev_resources(database_url, BASE_URL, state_directory, FakeClock()))


@pytest.fixture
async def client(app, resources):
    app.state.resources = resources
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL) as client:
        yield client


@pytest.fixture
def send_field(client, factory, operator):
    """Send a valid request for `route` with `value` at a dotted location, such as `body.title`."""

    async def send_request(route, dotted_location, value):
        location = [int(key) if key.isdigit() else key for key in dotted_location.split(".")]
        request = await arrange_request(factory, route, operator)
        return await request.replace_field(location, value).send_to(client)

    return send_request
