"""The fake provider's accounts, transfers and injected faults."""

import json
from collections import defaultdict, deque
from collections.abc import Awaitable, Callable
from datetime import timedelta
from pathlib import Path
from typing import Any, Literal
from uuid import uuid4

from tsuide.clock import Clock

INITIAL_BALANCE_YEN = 5_000_000

CapabilityStatus = Literal["active", "pending", "restricted", "rejected", "unsupported"]
# `refuse` and `rate_limit` answer before the idempotency key is looked at.
# `drop_response` completes the transfer, or replays it, and then breaks the connection.
TransferFault = Literal["refuse", "rate_limit", "drop_response"]
Collection = Literal["accounts", "links", "transfers", "responses", "platform"]
Record = dict[str, Any]


class FakePayoutApi:
    """Every write is appended to `journal_path`, which is replayed after a restart."""

    def __init__(self, journal_path: Path, base_url: str, clock: Clock) -> None:
        self.journal_path = journal_path
        self.base_url = base_url
        self.clock = clock
        self.is_reachable = True
        # Each transfer request consumes one.
        self.transfer_faults: deque[TransferFault] = deque()
        # Awaited with the method and path of each API request, to add latency or to observe.
        self.request_hook: Callable[[str, str], Awaitable[None]] | None = None
        self.records: defaultdict[Collection, dict[str, Record]] = defaultdict(dict)
        self.records["platform"]["balance"] = {"amount": INITIAL_BALANCE_YEN}
        self.replay_journal()

    def replay_journal(self) -> None:
        if self.journal_path.exists():
            for line in self.journal_path.read_text().splitlines():
                collection, key, record = json.loads(line)
                self.records[collection][key] = record

    def save_record(self, collection: Collection, key: str, record: Record) -> None:
        self.records[collection][key] = record
        self.journal_path.parent.mkdir(parents=True, exist_ok=True)
        with self.journal_path.open("a") as journal:
            journal.write(json.dumps([collection, key, record]) + "\n")

    def create_record(self, collection: Collection, id_prefix: str, fields: Record) -> Record:
        record_id = f"{id_prefix}_{uuid4().hex}"
        record = {"id": record_id, **fields}
        self.save_record(collection, record_id, record)
        return record

    def compute_expiry(self, lifetime: timedelta) -> float:
        return (self.clock.get_current_time() + lifetime).timestamp()

    def find_unexpired_record(self, collection: Collection, key: str) -> Record | None:
        record = self.records[collection].get(key)
        now = self.clock.get_current_time().timestamp()
        return record if record and now < record["expires_at"] else None

    def set_account_status(self, account_id: str, status: CapabilityStatus) -> None:
        self.save_record("accounts", account_id, {"id": account_id, "status": status})

    def get_balance_yen(self) -> int:
        return int(self.records["platform"]["balance"]["amount"])

    def set_balance_yen(self, amount_yen: int) -> None:
        self.save_record("platform", "balance", {"amount": amount_yen})

    def list_transfers(self) -> list[Record]:
        return list(self.records["transfers"].values())

    def sum_transferred_yen(self) -> int:
        return sum(transfer["amount"] for transfer in self.list_transfers())
