from datetime import timedelta
from uuid import UUID

import pytest

from tsuide.tasks.models import TaskStatus

ORIGIN = {"lat": 35.68, "lng": 139.76}
METERS_PER_DEGREE = 111_195


@pytest.fixture
def create_task(factory, operator):
    async def create_task(north_meters=100, **overrides):
        lat = ORIGIN["lat"] + north_meters / METERS_PER_DEGREE
        defaults = {"operator_id": operator.id, "lat": lat, "est_minutes": 5}
        return await factory.create_task(**defaults | overrides)

    return create_task


@pytest.fixture
def plan_route(client, worker):
    async def plan_route(auth=worker, **overrides):
        body = ORIGIN | {"budget_minutes": 60} | overrides
        response = await client.post("/route-plans", json=body, auth=auth)
        assert response.status_code == 200, response.text
        return response.json()

    return plan_route


def list_task_ids(plan):
    return [UUID(stop["task"]["id"]) for stop in plan["stops"]]


async def test_plan_totals_work_and_walking(plan_route, create_task):
    await create_task(200, est_minutes=10, reward_yen=400)
    await create_task(500, est_minutes=15, reward_yen=700)

    plan = await plan_route()

    assert [stop["walk_minutes"] for stop in plan.pop("stops")] == [4, 5]
    assert plan == {
        "max_stop_count": 3,
        "return_walk_minutes": 8,
        "walk_meters": 1300,
        "walk_minutes": 17,
        "work_minutes": 25,
        "total_minutes": 42,
        "total_reward_yen": 1100,
    }


async def test_plan_starts_with_the_nearer_end_of_the_route(plan_route, create_task):
    far_task, near_task = await create_task(400), await create_task(100)

    assert list_task_ids(await plan_route()) == [near_task.id, far_task.id]


async def test_plan_orders_identical_tasks_by_id(plan_route, create_task):
    tasks = [await create_task() for _ in range(5)]

    assert list_task_ids(await plan_route()) == sorted(task.id for task in tasks)[:3]


@pytest.mark.parametrize(("held_count", "expected_count"), [(0, 3), (1, 2), (2, 1), (3, 0)])
async def test_plan_has_fewer_stops_when_worker_holds_tasks(
    plan_route, create_task, factory, worker, held_count, expected_count
):
    for _ in range(4):
        await create_task()
    for _ in range(held_count):
        await factory.create_assignment(worker)

    plan = await plan_route()

    assert (len(plan["stops"]), plan["max_stop_count"]) == (expected_count, expected_count)


async def test_plan_is_empty_when_no_task_fits(plan_route, create_task):
    await create_task(500, est_minutes=20)

    plan = await plan_route(budget_minutes=30)

    assert (plan["stops"], plan["total_minutes"], plan["max_stop_count"]) == ([], 0, 3)


@pytest.mark.parametrize("offset", [{"north_meters": 2730}, {"north_meters": 0, "lng": 139.7902}])
async def test_plan_reaches_the_farthest_task_that_fits(plan_route, create_task, offset):
    task = await create_task(est_minutes=1, **offset)

    assert list_task_ids(await plan_route(budget_minutes=90)) == [task.id]


@pytest.mark.parametrize(("nearer_count", "is_included"), [(39, True), (40, False)])
async def test_plan_considers_the_nearest_40_tasks(
    plan_route, create_task, nearer_count, is_included
):
    for index in range(nearer_count):
        await create_task(index)
    best_task = await create_task(100, reward_yen=5000)

    assert (best_task.id in list_task_ids(await plan_route())) is is_included


@pytest.mark.parametrize("status", sorted(set(TaskStatus) - {TaskStatus.OPEN}))
async def test_plan_omits_task_that_is_not_open(plan_route, create_task, status):
    await create_task(status=status)

    assert list_task_ids(await plan_route()) == []


async def test_plan_omits_task_before_its_availability_window(plan_route, create_task, factory):
    await create_task(available_from=factory.now + timedelta(hours=1))

    assert list_task_ids(await plan_route()) == []


async def test_plan_omits_excluded_task(plan_route, create_task):
    excluded_task, other_task = await create_task(), await create_task()

    plan = await plan_route(excluded_task_ids=[str(excluded_task.id)])

    assert list_task_ids(plan) == [other_task.id]


async def test_plan_is_available_before_identity_approval(plan_route, create_task, factory):
    task = await create_task()

    assert list_task_ids(await plan_route(auth=await factory.create_worker())) == [task.id]


@pytest.mark.parametrize("origin", [{"lat": 85, "lng": 180}, {"lat": 5e-324, "lng": 5e-324}])
async def test_plan_accepts_extreme_origin(plan_route, create_task, origin):
    await create_task()

    assert list_task_ids(await plan_route(**origin)) == []


@pytest.mark.parametrize("invalid_field", [{"budget_minutes": 31}, {"lat": 86}, {"lng": 181}])
async def test_plan_returns_422_naming_the_invalid_field(client, worker, invalid_field):
    body = ORIGIN | {"budget_minutes": 30} | invalid_field

    response = await client.post("/route-plans", json=body, auth=worker)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["field_errors"]] == list(invalid_field)
