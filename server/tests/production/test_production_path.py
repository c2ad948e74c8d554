import os
import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest

from dev.seed.logins import TEST_CREDENTIALS
from tests.factories import PASSWORD, create_jpeg
from tests.processes import wait_until

pytestmark = pytest.mark.xdist_group("production")


class ApiUser:
    def __init__(self, client, path, email):
        self.client = client
        self.email = email
        tokens = client.post(path, json={"email": email, "password": PASSWORD}).json()
        self.headers = {"Authorization": f"Bearer {tokens['access_token']}"}

    def call_api(self, method, path, **body):
        response = self.client.request(method, path, headers=self.headers, json=body or None)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def upload_photo(self, purpose):
        content = create_jpeg()
        target = self.call_api(
            "POST", "/uploads", purpose=purpose, content_type="image/jpeg", size_bytes=len(content)
        )
        httpx.put(target["url"], headers=target["headers"], content=content).raise_for_status()
        return target["path"]


@pytest.fixture
def staff(production_client):
    return ApiUser(production_client, "/auth/login", "staff@example.com")


@pytest.fixture
def new_worker(production_client):
    return ApiUser(production_client, "/auth/signup", f"{uuid4().hex}@example.com")


def verify_identity(worker, staff):
    worker.call_api(
        "PUT",
        "/me/profile",
        full_name="山田 花子",
        kana_name="ヤマダ ハナコ",
        birth_date="1990-04-01",
        phone="09012345678",
    )
    front_path = worker.upload_photo("identity_document")
    document = worker.call_api(
        "POST", "/me/identity-documents", doc_type="passport", front_path=front_path
    )
    staff.call_api("POST", f"/operator/identity-documents/{document['id']}/approve")


def publish_task(staff):
    now = datetime.now(UTC)
    task = staff.call_api(
        "POST",
        "/operator/tasks",
        title="Check bulbs",
        category="light_check",
        address="東京都千代田区丸の内1-9-1",
        lat=35.68,
        lng=139.76,
        est_minutes=15,
        reward_yen=500,
        min_photos=1,
        manual_steps=[
            {"order": 1, "text": "Check", "image_path": staff.upload_photo("manual_image")}
        ],
        available_from=now.isoformat(),
        available_until=(now + timedelta(days=1)).isoformat(),
    )
    staff.call_api("POST", f"/operator/tasks/{task['id']}/publish")


def report_nearest_task(worker):
    [task] = worker.call_api("GET", "/tasks?bbox=139.7,35.6,139.8,35.7")
    assignment = worker.call_api("POST", f"/tasks/{task['id']}/apply")
    worker.call_api("POST", f"/assignments/{assignment['id']}/start", lat=35.68, lng=139.76)
    return worker.call_api(
        "POST",
        f"/assignments/{assignment['id']}/report",
        id=str(uuid4()),
        checklist=[{"step": 1, "done": True}],
        photo_paths=[worker.upload_photo("report_photo")],
        client_submitted_at=datetime.now(UTC).isoformat(),
    )


def register_bank_account(worker):
    link = worker.call_api("POST", "/payout-account/onboarding-link")
    httpx.post(link["url"], data={"status": "active"})
    worker.call_api("POST", "/payout-account/refresh")


def test_whole_job_ends_in_a_payout(staff, new_worker):
    publish_task(staff)
    verify_identity(new_worker, staff)
    report = report_nearest_task(new_worker)
    staff.call_api("POST", f"/operator/reports/{report['id']}/approve")
    register_bank_account(new_worker)

    staff.call_api("POST", "/operator/payout-batches")

    assert wait_until(lambda: new_worker.call_api("GET", "/earnings/summary")["paid_yen"]) == 500


def test_sign_up_mails_a_confirmation_code(new_worker):
    search_url = f"{os.environ['TEST_MAILPIT_URL']}/api/v1/search"
    query = {"query": f"to:{new_worker.email}"}

    [message] = wait_until(lambda: httpx.get(search_url, params=query).json()["messages"])

    assert re.search(r"\d{6}", message["Snippet"])


def test_place_search_uses_the_loaded_gazetteer(new_worker):
    places = new_worker.call_api("GET", "/places/search?q=渋谷駅")

    assert "渋谷" in places[0]["name"]


@pytest.mark.parametrize("path", ["/dev/test-credentials", "/dev/mail", "/dev/clock/advance"])
def test_dev_route_does_not_exist(production_client, path):
    assert production_client.get(path).status_code == 404


@pytest.mark.parametrize("credential", TEST_CREDENTIALS, ids=lambda credential: credential.email)
def test_seeded_login_is_refused(production_client, credential):
    response = production_client.post("/auth/login", json=credential.model_dump(exclude={"role"}))

    assert response.status_code == 401
