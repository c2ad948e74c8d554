import pytest

from tests.auth.requests import create_client
from tests.faults.invariants import list_violated_invariants
from tests.faults.workload import OPERATION_WEIGHTS, Workload

OPERATION_COUNT = 300


@pytest.mark.parametrize("seed", [1, 2])
async def test_random_operations_keep_invariants(resources, seed):
    workload = Workload(resources, [create_client(resources, "127.0.0.1")], seed)
    await workload.create_users(worker_count=3)

    for index in range(OPERATION_COUNT):
        name = await workload.run_random_operation(OPERATION_WEIGHTS)
        assert await list_violated_invariants(resources) == [], f"after {name} at index={index}"

    assert max(workload.status_counts) < 500
    assert set(workload.success_counts) == set(OPERATION_WEIGHTS), "an operation never succeeded"
