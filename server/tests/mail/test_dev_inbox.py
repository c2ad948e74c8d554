from tests.auth.requests import get_latest_code, sign_up


async def test_inbox_page_shows_the_code(client, resources):
    await sign_up(client)

    page = await client.get("/dev/mail", headers={"Accept": "text/html"})

    assert page.headers["Content-Type"].startswith("text/html")
    assert get_latest_code(resources) in page.text


async def test_inbox_json_filters_by_recipient(client):
    await sign_up(client, "first@example.com")
    await sign_up(client, "second@example.com")

    response = await client.get("/dev/mail", params={"recipient": "first@example.com"})

    assert [mail["recipient"] for mail in response.json()] == ["first@example.com"]
