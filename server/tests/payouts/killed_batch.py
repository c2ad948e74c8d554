"""A process that runs a batch and kills itself when the provider confirms the first transfer."""

import asyncio
import os
import signal
import sys
from datetime import datetime
from pathlib import Path

from dev.application import create_dev_resources
from dev.clock import FakeClock
from tsuide.payouts.batches import run_payout_batch


def run_until_first_transfer(database_url, state_directory, now):
    clock = FakeClock(frozen_at=datetime.fromisoformat(now))
    resources = create_dev_resources(
        database_url, "http://testserver", Path(state_directory), clock
    )
    create_transfer = resources.payout_provider.create_transfer

    async def create_transfer_and_kill_process(*arguments):
        await create_transfer(*arguments)
        os.kill(os.getpid(), signal.SIGKILL)

    resources.payout_provider.create_transfer = create_transfer_and_kill_process
    asyncio.run(run_payout_batch(resources))


if __name__ == "__main__":
    run_until_first_transfer(*sys.argv[1:])
