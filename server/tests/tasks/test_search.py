import random
from datetime import timedelta

import pytest

from tsuide.geo import compute_distance_meters
from tsuide.tasks.models import TaskStatus

BBOX = "139.7,35.6,139.8,35.7"
SEARCH_PATHS = ["/tasks", "/tasks/clusters"]


@pytest.fixture
def search_tasks(client, worker):
    async def search_tasks(path="/tasks", **params):
        response = await client.get(path, params={"bbox": BBOX} | params, auth=worker)
        assert response.status_code == 200, response.text
        return response.json()

    return search_tasks


@pytest.fixture
async def scattered_tasks(factory, operator):
    generator = random.Random(1)
    return [
        await factory.create_task(
            operator_id=operator.id,
            lat=generator.uniform(35.59, 35.71),
            lng=generator.uniform(139.69, 139.81),
            est_minutes=generator.randint(5, 40),
            reward_yen=generator.randint(200, 1500),
        )
        for _ in range(400)
    ]


def is_inside_bbox(task):
    return 139.7 <= task.lng <= 139.8 and 35.6 <= task.lat <= 35.7


async def test_search_returns_summary_fields(search_tasks, factory):
    task = await factory.create_task(access_notes="1234")

    assert await search_tasks() == [
        {
            "id": str(task.id),
            "title": "Check bulbs",
            "category": "light_check",
            "address": task.address,
            "lat": 35.68,
            "lng": 139.76,
            "est_minutes": 15,
            "reward_yen": 500,
        }
    ]


@pytest.mark.parametrize(("max_minutes", "min_reward"), [(480, 0), (15, 800)])
async def test_search_equals_brute_force(search_tasks, scattered_tasks, max_minutes, min_reward):
    matches = [
        task
        for task in scattered_tasks
        if is_inside_bbox(task)
        and task.est_minutes <= max_minutes
        and task.reward_yen >= min_reward
    ]
    matches.sort(key=lambda task: compute_distance_meters(35.65, 139.75, task.lat, task.lng))

    results = await search_tasks(maxMinutes=max_minutes, minReward=min_reward)

    assert {result["id"] for result in results} == {str(task.id) for task in matches[:200]}


async def test_search_orders_by_ground_distance_from_center(search_tasks, factory):
    # In Tokyo, 0.011 degrees of longitude are shorter than 0.01 degrees of latitude.
    await factory.create_task(title="north", lat=35.66, lng=139.75)
    await factory.create_task(title="east", lat=35.65, lng=139.761)

    assert [result["title"] for result in await search_tasks()] == ["east", "north"]


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({"maxMinutes": 15}, 1),
        ({"maxMinutes": 14}, 0),
        ({"minReward": 500}, 1),
        ({"minReward": 501}, 0),
    ],
)
async def test_filters_are_inclusive(search_tasks, factory, path, filters, expected_count):
    await factory.create_task(est_minutes=15, reward_yen=500)

    assert len(await search_tasks(path, **filters)) == expected_count


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_search_omits_tasks_that_are_not_open(search_tasks, factory, path):
    for status in set(TaskStatus) - {TaskStatus.OPEN}:
        await factory.create_task(status=status)

    assert await search_tasks(path) == []


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_search_omits_tasks_outside_availability_window(search_tasks, factory, path):
    await factory.create_task(available_from=factory.now + timedelta(seconds=1))
    await factory.create_task(available_until=factory.now - timedelta(seconds=1))

    assert await search_tasks(path) == []


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize(
    "bbox",
    ["139.8,35.7,139.7,35.6", "NaN,35,140,36", "139,35,140", "139,35,inf,36", "139,35,140,90", ""],
)
async def test_invalid_bbox_returns_422(client, worker, path, bbox):
    response = await client.get(path, params={"bbox": bbox}, auth=worker)

    assert (response.status_code, response.json()["field_errors"][0]["field"]) == (422, "bbox")


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize("bbox", ["-180,-85,180,85", "5e-324,5e-324,1e-15,1e-15"])
async def test_extreme_bbox_is_accepted(client, worker, factory, path, bbox):
    await factory.create_task()

    response = await client.get(path, params={"bbox": bbox}, auth=worker)

    assert response.status_code == 200


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_empty_filter_parameters_are_ignored(search_tasks, factory, path):
    await factory.create_task()

    assert len(await search_tasks(path, maxMinutes="", minReward="")) == 1


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_search_requires_authentication(client, path):
    response = await client.get(path, params={"bbox": BBOX})

    assert response.status_code == 401


async def test_cluster_counts_sum_to_all_tasks_in_bbox(search_tasks, scattered_tasks):
    clusters = await search_tasks("/tasks/clusters")

    assert sum(cluster["count"] for cluster in clusters) == sum(
        map(is_inside_bbox, scattered_tasks)
    )


async def test_cluster_has_mean_position(search_tasks, factory):
    await factory.create_task(lat=35.25, lng=139.25)
    await factory.create_task(lat=35.75, lng=139.75)

    assert await search_tasks("/tasks/clusters", bbox="122,24,146,46") == [
        {"count": 2, "lat": 35.5, "lng": 139.5}
    ]
