"""Random HTTP operations. They target recent rows in any state, so many are refused."""

import random
from collections import Counter
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import exists, select

from dev.payouts.provider import enable_payout_account
from tests.factories import PASSWORD, Factory
from tests.tasks.operator_requests import build_task_body
from tsuide.assignments.models import Assignment, CompletionReport
from tsuide.tasks.models import Task
from tsuide.users.models import User

# A small set of targets makes operations collide.
TARGET_COUNT = 3
OPERATION_WEIGHTS = {
    "publish_task": 10,
    "edit_task": 3,
    "withdraw_task": 2,
    "apply_for_task": 22,
    "start_assignment": 5,
    "cancel_assignment": 4,
    "submit_report": 20,
    "approve_report": 5,
    "reject_report": 4,
    "request_correction": 7,
    "run_expiry_job": 4,
    "run_payouts": 3,
    "delete_account": 2,
    "advance_clock": 4,
}


class UnacknowledgedError(Exception):
    """The operation had no target, or its response had an error status."""


class Workload:
    def __init__(self, resources, clients, seed):
        self.resources = resources
        self.factory = Factory(resources)
        self.clients = clients
        self.random = random.Random(seed)
        self.operator = None
        self.workers = []
        self.task_ids = []
        self.assignments = []
        self.report_ids = []
        self.success_counts = Counter()
        self.status_counts = Counter()
        # For each acknowledged write, the conditions that its row satisfies from then on.
        self.acknowledged_writes = []

    async def create_users(self, worker_count):
        self.operator = await self.factory.create_operator()
        for _ in range(worker_count):
            await self.add_worker()

    async def add_worker(self):
        worker = await self.factory.create_verified_worker()
        await enable_payout_account(self.resources, self.resources.fake_payout_api, worker.id)
        self.workers.append(worker)

    async def run_random_operation(self, weights):
        [name] = self.random.choices(list(weights), list(weights.values()))
        try:
            await getattr(self, name)()
        except UnacknowledgedError:
            return name
        self.success_counts[name] += 1
        return name

    async def list_lost_writes(self):
        async with self.resources.session_factory() as session:
            return [
                [str(condition) for condition in conditions]
                for conditions in self.acknowledged_writes
                if not await session.scalar(select(exists().where(*conditions)))
            ]

    def record_write(self, model, row_id, *conditions):
        self.acknowledged_writes.append([model.id == row_id, *conditions])

    def choose_target(self, targets):
        if not targets:
            raise UnacknowledgedError
        return self.random.choice(targets[-TARGET_COUNT:])

    def choose_client_time(self):
        """Return the time of an action that may have waited in the offline queue."""
        return (self.factory.now - timedelta(hours=self.random.choice([0, 0, 20]))).isoformat()

    async def send_request(self, method, url, caller, body=None):
        client = self.random.choice(self.clients)
        response = await client.request(method, url, json=body, auth=caller)
        self.status_counts[response.status_code] += 1
        if not response.is_success:
            raise UnacknowledgedError
        return response.json() if response.content else None

    async def publish_task(self):
        duration = timedelta(days=self.random.choice([1, 30]))
        body = build_task_body(
            min_photos=0,
            reward_yen=self.random.randint(1, 2000),
            available_from=self.factory.now.isoformat(),
            available_until=(self.factory.now + duration).isoformat(),
        )
        task_id = (await self.send_request("POST", "/operator/tasks", self.operator, body))["id"]
        await self.send_request("POST", f"/operator/tasks/{task_id}/publish", self.operator)
        self.task_ids.append(task_id)
        self.record_write(Task, task_id, Task.status != "draft")

    async def edit_task(self):
        url = f"/operator/tasks/{self.choose_target(self.task_ids)}"
        task = await self.send_request("GET", url, self.operator)
        changes = self.random.choice([{"reward_yen": task["reward_yen"] + 1}, {"title": "Edited"}])
        body = {"version": task["version"], **changes}
        task = await self.send_request("PATCH", url, self.operator, body)
        self.record_write(Task, task["id"], Task.version >= task["version"])

    async def withdraw_task(self):
        task_id = self.choose_target(self.task_ids)
        await self.send_request("POST", f"/operator/tasks/{task_id}/withdraw", self.operator)
        self.record_write(Task, task_id, Task.withdrawn_at.is_not(None))

    async def apply_for_task(self):
        worker = self.random.choice(self.workers)
        url = f"/tasks/{self.choose_target(self.task_ids)}/apply"
        assignment_id = (await self.send_request("POST", url, worker))["id"]
        if (worker, assignment_id) not in self.assignments:
            self.assignments.append((worker, assignment_id))
        self.record_write(Assignment, assignment_id)

    async def send_assignment_action(self, action, body):
        worker, assignment_id = self.choose_target(self.assignments)
        url = f"/assignments/{assignment_id}/{action}"
        return (await self.send_request("POST", url, worker, body))["id"]

    async def start_assignment(self):
        assignment_id = await self.send_assignment_action("start", {})
        self.record_write(Assignment, assignment_id, Assignment.started_at.is_not(None))

    async def cancel_assignment(self):
        body = {"client_cancelled_at": self.choose_client_time()}
        assignment_id = await self.send_assignment_action("cancel", body)
        self.record_write(Assignment, assignment_id, Assignment.status == "cancelled")

    async def submit_report(self):
        body = {
            "id": str(uuid4()),
            "checklist": [{"step": 1, "done": True}],
            "photo_paths": [],
            "client_submitted_at": self.choose_client_time(),
        }
        report_id = await self.send_assignment_action("report", body)
        self.report_ids.append(report_id)
        self.record_write(CompletionReport, report_id)

    async def send_decision(self, action, body=None):
        url = f"/operator/reports/{self.choose_target(self.report_ids)}/{action}"
        return (await self.send_request("POST", url, self.operator, body))["id"]

    async def approve_report(self):
        report_id = await self.send_decision("approve")
        self.record_write(CompletionReport, report_id, CompletionReport.status == "approved")

    async def reject_report(self):
        report_id = await self.send_decision("reject", {"reason": "Wrong building"})
        self.record_write(CompletionReport, report_id, CompletionReport.status == "rejected")

    async def request_correction(self):
        report_id = await self.send_decision("request-correction", {"reason": "Dark", "steps": [1]})
        is_requested = CompletionReport.correction_requested_at.is_not(None)
        self.record_write(CompletionReport, report_id, is_requested)

    async def run_expiry_job(self):
        await self.send_request("POST", "/dev/jobs/expire_overdue_assignments/run", None)

    async def run_payouts(self):
        if fault := self.random.choice([None, "refuse", "rate_limit", "drop_response"]):
            # A single fault is within the client's retries, so each transfer has a known result.
            self.resources.fake_payout_api.transfer_faults.clear()
            self.resources.fake_payout_api.transfer_faults.append(fault)
        await self.send_request("POST", "/operator/payout-batches", self.operator)

    async def delete_account(self):
        worker = self.random.choice(self.workers)
        await self.send_request("DELETE", "/me", worker, {"password": PASSWORD})
        self.record_write(User, worker.id, User.deleted_at.is_not(None))
        self.workers.remove(worker)
        await self.add_worker()

    async def advance_clock(self):
        """The durations cross the deadline, its grace period, and the lapse of a correction."""
        self.resources.clock.advance_time(timedelta(hours=self.random.choice([1, 13, 25, 97])))
