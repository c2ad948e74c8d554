import pytest

from tests.assignments.support import build_report_body, fetch_report_review, get_error, post_report
from tests.factories import PASSWORD


@pytest.fixture
def submit_note(client, factory, worker, assignment):
    """Return a function that submits a report with a defect note on step 2."""

    async def submit_note(defect_note):
        body = await build_report_body(factory, worker)
        body["checklist"][1]["defect_note"] = defect_note
        return await post_report(client, worker, assignment.id, body)

    return submit_note


async def list_queue_ids(client, operator, **params):
    response = await client.get("/operator/reports", params=params, auth=operator)
    return [item["id"] for item in response.json()["items"]]


async def test_reviewer_sees_note_on_its_step(client, operator, submit_note):
    report_id = (await submit_note(" Bulb is out ")).json()["id"]

    checklist = (await fetch_report_review(client, operator, report_id))["report"]["checklist"]

    assert [item.get("defect_note") for item in checklist] == [None, "Bulb is out", None]


async def test_filter_lists_only_reports_with_note(client, factory, operator, worker, submit_note):
    await factory.create_report(worker)
    report_id = (await submit_note("Bulb is out")).json()["id"]

    assert await list_queue_ids(client, operator, has_defects=True) == [report_id]


@pytest.mark.parametrize("defect_note", [None, "", " \u3000"])
async def test_blank_note_counts_as_none(client, operator, submit_note, defect_note):
    report_id = (await submit_note(defect_note)).json()["id"]

    assert await list_queue_ids(client, operator, has_defects=False) == [report_id]


@pytest.mark.parametrize(
    ("length", "expected_result"), [(500, (200, None)), (501, (422, "validation_failed"))]
)
async def test_note_length_limit(submit_note, length, expected_result):
    assert get_error(await submit_note("あ" * length)) == expected_result


async def test_account_deletion_erases_note(client, operator, worker, submit_note):
    report_id = (await submit_note("Bulb is out")).json()["id"]
    await client.post(
        f"/operator/reports/{report_id}/reject", json={"reason": "Blurred"}, auth=operator
    )

    await client.request("DELETE", "/me", json={"password": PASSWORD}, auth=worker)

    checklist = (await fetch_report_review(client, operator, report_id))["report"]["checklist"]
    assert checklist[1] == {"step": 2, "done": True}
