"""One server process with a frozen clock: `server_process DATABASE_URL PROVIDER_URL PORT DIR`."""

import dataclasses
import sys
from pathlib import Path

import uvicorn

from dev.application import create_dev_app, create_dev_resources
from dev.clock import FakeClock
from dev.payouts.api import FAKE_API_KEY
from tests.conftest import BASE_URL, START_TIME
from tsuide.logs import configure_application_logs, configure_library_logs
from tsuide.payouts.stripe import StripePayoutProvider
from tsuide.settings import PayoutSettings


def serve_api(database_url, provider_url, port, state_directory):
    configure_application_logs()
    configure_library_logs()
    clock = FakeClock(frozen_at=START_TIME)
    resources = create_dev_resources(database_url, BASE_URL, Path(state_directory), clock)
    # The provider outlives this process, so it is reached over a socket.
    provider_settings = PayoutSettings(
        payout_provider_url=provider_url,
        payout_provider_key=FAKE_API_KEY,
        payout_retry_delay_seconds=0,
    )
    resources = dataclasses.replace(
        resources, payout_provider=StripePayoutProvider(provider_settings)
    )
    # Closing an idle connection would race with the client's next request on it.
    uvicorn.run(create_dev_app(resources), port=int(port), log_config=None, timeout_keep_alive=600)


if __name__ == "__main__":
    serve_api(*sys.argv[1:])
