"""Calls every write route signed out, and as a user who does not own the resource."""

import json
from string import Template

import pytest
from sqlalchemy import select

from standpoint.app import create_api
from standpoint.metadata import metadata
from standpoint.users.models import UserRole
from tests.factories.owned_content import create_owned_content
from tests.factories.users import create_user

EMAIL = {"email": "visitor@example.com"}
NEW_EMAIL = {"newEmail": "new@example.com"}
CODE = "123456"
SPOT = {"name": "Pier", "type": "urban", "lat": 51.5, "lng": -0.1, "countryCode": "GB"}
WORK_TARGET = {"targetType": "work", "targetId": "$work_id"}

# A row is (operation, JSON body, expected status). `$name` is the id of the owner's resource.
# Called signed out. The codes and the password are wrong, and no translator is configured.
PUBLIC_ROUTES = [
    ("POST /auth/code", EMAIL, 204),
    ("POST /auth/verify", EMAIL | {"code": CODE}, 422),
    ("POST /auth/password", EMAIL | {"password": "wrong password"}, 422),
    ("POST /spots/{spot_id}/translate", {"lang": "en"}, 200),
]
# Called by another user, who acts on their own account or adds to public content.
ANY_USER_ROUTES = [
    ("POST /auth/signout", None, 204),
    ("PATCH /me", {"displayName": "Ben"}, 200),
    ("DELETE /me", {"code": CODE}, 422),
    ("POST /me/deletion/code", None, 204),
    ("POST /me/email/code", NEW_EMAIL, 204),
    ("PUT /me/email", NEW_EMAIL | {"currentEmailCode": CODE, "newEmailCode": CODE}, 422),
    ("POST /me/password/code", None, 204),
    ("PUT /me/password", {"password": "a new password", "code": CODE}, 422),
    ("PUT /blocks/{user_id}", None, 204),
    ("DELETE /blocks/{user_id}", None, 204),
    ("POST /media", None, 422),
    ("POST /spots", SPOT, 201),
    ("PATCH /spots/{spot_id}", {"baseRevision": 0, "tips": "Go early."}, 200),
    ("POST /collections", {"title": "Piers", "itemKind": "spot"}, 201),
    ("POST /comments", WORK_TARGET | {"body": "Lovely light."}, 201),
    ("PUT /likes/{target_type}/{target_id}", None, 200),
    ("DELETE /likes/{target_type}/{target_id}", None, 200),
    ("PUT /saves/{target_type}/{target_id}", None, 200),
    ("DELETE /saves/{target_type}/{target_id}", None, 200),
    ("POST /reports", WORK_TARGET | {"reason": "spam"}, 201),
    ("POST /threads", {"userId": "$user_id"}, 200),
    ("POST /notifications/read", {"category": "system", "until": "2030-01-01T00:00:00Z"}, 204),
]
# Called by another user, who is refused.
OWNER_ROUTES = [
    ("PATCH /me", {"avatarMediaId": "$media_id"}, 422),
    ("POST /spots", SPOT | {"id": "$spot_id"}, 409),
    ("DELETE /spots/{spot_id}", None, 403),
    ("POST /works", {"mediaIds": ["$media_id"]}, 422),
    ("PATCH /works/{work_id}", {"caption": "Dawn"}, 403),
    ("DELETE /works/{work_id}", None, 403),
    ("PATCH /collections/{collection_id}", {"title": "Piers"}, 403),
    ("DELETE /collections/{collection_id}", None, 403),
    ("PUT /collections/{collection_id}/items/{item_id}", None, 403),
    ("DELETE /collections/{collection_id}/items/{item_id}", None, 403),
    ("POST /dynamics", {"category": "news", "body": "Open.", "mediaIds": ["$media_id"]}, 422),
    ("DELETE /dynamics/{dynamic_id}", None, 403),
    ("DELETE /comments/{comment_id}", None, 403),
    ("POST /threads/{thread_id}/messages", {"text": "Hello"}, 404),
    ("POST /threads/{thread_id}/read", {"sequence": 1}, 404),
]
MODERATOR_ROUTES = [
    ("POST /spots/{spot_id}/revisions/{number}/revert", None, 403),
    ("POST /moderation/reports/{target_type}/{target_id}/hide", None, 403),
    ("POST /moderation/reports/{target_type}/{target_id}/dismiss", None, 403),
]
PRIVATE_ROUTES = ANY_USER_ROUTES + OWNER_ROUTES + MODERATOR_ROUTES


def parametrize_routes(routes):
    names = ("operation", "body", "expected_status")
    return pytest.mark.parametrize(names, routes, ids=[operation for operation, *_ in routes])


def parametrize_requests(routes):
    cases = [pytest.param(operation, body, id=operation) for operation, body, _ in routes]
    return pytest.mark.parametrize(("operation", "body"), cases)


async def read_all_rows(database):
    async with database.open_session() as session:
        return {
            name: sorted(map(repr, await session.execute(select(table))))
            for name, table in metadata.tables.items()
        }


@pytest.fixture
async def send_request(client, database, user, headers):
    """Return a function that calls an operation on the resources of `user`."""
    ids = await create_owned_content(database, user)
    edit = {"baseRevision": 0, "notes": "The first revision."}
    await client.patch(f"/spots/{ids['spot_id']}", json=edit, headers=headers)
    aliases = {"target_type": "work", "target_id": ids["work_id"], "item_id": ids["spot_id"]}

    async def send(operation, body, request_headers=None):
        method, path = operation.format(**ids, **aliases, number=1).split()
        body = json.loads(Template(json.dumps(body)).substitute(ids))
        return await client.request(method, path, json=body, headers=request_headers)

    return send


@pytest.fixture
async def other_headers(database, sign_in):
    return await sign_in(await create_user(database))


def test_every_write_route_is_listed():
    write_operations = {
        f"{method.upper()} {path}"
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
        if method != "get"
    }

    assert write_operations == {operation for operation, *_ in PUBLIC_ROUTES + PRIVATE_ROUTES}


@parametrize_routes(PUBLIC_ROUTES)
async def test_public_route_needs_no_token(send_request, operation, body, expected_status):
    response = await send_request(operation, body)

    assert response.status_code == expected_status


async def test_every_private_route_refuses_a_visitor(database, send_request):
    rows_before = await read_all_rows(database)

    statuses = [
        (operation, (await send_request(operation, body)).status_code)
        for operation, body, _ in PRIVATE_ROUTES
    ]

    assert statuses == [(operation, 401) for operation, *_ in PRIVATE_ROUTES]
    assert await read_all_rows(database) == rows_before


@parametrize_routes(ANY_USER_ROUTES)
async def test_another_user_does_not_act_on_the_owner_account(
    client, headers, send_request, other_headers, operation, body, expected_status
):
    account_before = (await client.get("/me", headers=headers)).json()

    response = await send_request(operation, body, other_headers)

    assert response.status_code == expected_status
    assert (await client.get("/me", headers=headers)).json() == account_before


@parametrize_routes(OWNER_ROUTES + MODERATOR_ROUTES)
async def test_another_user_is_refused_and_changes_nothing(
    database, send_request, other_headers, operation, body, expected_status
):
    rows_before = await read_all_rows(database)

    response = await send_request(operation, body, other_headers)

    assert response.status_code == expected_status
    assert await read_all_rows(database) == rows_before


@parametrize_requests(OWNER_ROUTES)
async def test_the_same_request_succeeds_for_the_owner(send_request, headers, operation, body):
    response = await send_request(operation, body, headers)

    assert response.is_success, response.text


@parametrize_requests(MODERATOR_ROUTES)
async def test_the_same_request_succeeds_for_a_moderator(
    database, sign_in, send_request, operation, body
):
    moderator_headers = await sign_in(await create_user(database, role=UserRole.MODERATOR))

    response = await send_request(operation, body, moderator_headers)

    assert response.is_success, response.text
