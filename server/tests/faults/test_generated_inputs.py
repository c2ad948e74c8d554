import pytest

from tests.faults.openapi_inputs import get_request_schema, list_mutations
from tests.faults.route_requests import arrange_request, list_routes_with_input

MALFORMED_BODIES = {
    "truncated": b'{"title": ',
    "not_utf8": b'{"title": "\xff"}',
    "utf16": '{"title": "a"}'.encode("utf-16"),
    "deeply_nested": b"[" * 100_000,
    "huge_integer": b'{"reward_yen": ' + b"9" * 100_000 + b"}",
}


@pytest.mark.parametrize("route", list_routes_with_input())
async def test_unusual_value_in_any_field_never_returns_500(client, factory, operator, route):
    request = await arrange_request(factory, route, operator)
    response = await request.send_to(client)
    assert "validation_failed" not in response.text, "a field needs an entry in CONSTANT_EXAMPLES"

    for location, value in list_mutations(get_request_schema(route)):
        # A write that passed validation may have changed the rows or spent a rate limit.
        if not route.startswith("GET") and response.status_code not in (404, 422):
            request = await arrange_request(factory, route, operator)
        try:
            response = await request.replace_field(location, value).send_to(client)
        except Exception as error:
            error.add_note(f"location={location}, value={value!a:.80}")
            raise
        assert response.status_code < 500, f"location={location}, value={value!a:.80}"


@pytest.mark.parametrize("name", MALFORMED_BODIES)
async def test_malformed_body_is_refused(client, factory, operator, name):
    request = await arrange_request(factory, "POST /operator/tasks", operator)

    response = await request.send_to(client, content=MALFORMED_BODIES[name])

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize("token", [b"", b"a.b.c", b"\xff\xfe", b"e30.e30."])
async def test_malformed_token_returns_401(client, token):
    response = await client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401
