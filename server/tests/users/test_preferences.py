import pytest


@pytest.mark.parametrize("change", [{"locale": "en"}, {"notifications_enabled": False}])
async def test_patch_changes_only_the_given_preference(client, worker, change):
    previous_me = (await client.get("/me", auth=worker)).json()

    await client.patch("/me/preferences", json=change, auth=worker)

    assert (await client.get("/me", auth=worker)).json() == previous_me | change


async def test_unsupported_locale_returns_422(client, worker):
    response = await client.patch("/me/preferences", json={"locale": "fr"}, auth=worker)

    assert response.status_code == 422
