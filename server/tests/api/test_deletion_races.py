"""Requests that overlap the deletion of what they use end in a refusal, never in a 500."""

import asyncio

import pytest

from tests.factories.owned_content import create_owned_content
from tests.factories.users import create_user

pytestmark = pytest.mark.commits


def list_dependent_requests(ids):
    spot, work = f"/spots/{ids['spot_id']}", f"/works/{ids['work_id']}"
    collection = f"/collections/{ids['collection_id']}"
    spot_target = {"targetType": "spot", "targetId": ids["spot_id"]}
    work_target = {"targetType": "work", "targetId": ids["work_id"]}
    return [
        ("PATCH", spot, {"baseRevision": 0, "name": "Renamed"}),
        ("PATCH", work, {"caption": "Dawn"}),
        ("POST", "/works", {"spotId": ids["spot_id"], "mediaIds": [ids["media_id"]]}),
        (
            "POST",
            "/collections",
            {"title": "Piers", "itemKind": "spot", "itemIds": [ids["spot_id"]]},
        ),
        ("PUT", f"{collection}/items/{ids['spot_id']}", None),
        ("POST", "/comments", spot_target | {"body": "Yes.", "parentId": ids["comment_id"]}),
        ("POST", "/comments", work_target | {"body": "Lovely."}),
        ("POST", "/reports", work_target | {"reason": "spam"}),
        ("PUT", f"/likes/work/{ids['work_id']}", None),
        ("PUT", f"/saves/spot/{ids['spot_id']}", None),
        ("PUT", f"/saves/collection/{ids['collection_id']}", None),
        ("POST", f"/threads/{ids['thread_id']}/messages", {"text": "Hello"}),
        *(("GET", path, None) for path in (spot, work, collection, "/spots", "/works")),
    ]


@pytest.mark.parametrize("deleted_kind", ["spot", "work", "collection", "comment"])
async def test_no_request_fails_during_a_deletion(
    client, database, sign_in, user, headers, deleted_kind
):
    ids = await create_owned_content(database, user)
    other_headers = await sign_in(await create_user(database))
    deleted_id = ids[f"{deleted_kind}_id"]
    deletion = ("DELETE", f"/{deleted_kind}s/{deleted_id}", None)
    requests = [(deletion, headers)] + [
        (request, request_headers)
        for request in list_dependent_requests(ids)
        for request_headers in (headers, other_headers)
    ]

    responses = await asyncio.gather(
        *(
            client.request(method, path, json=body, headers=request_headers)
            for (method, path, body), request_headers in requests
        )
    )

    assert [response.request for response in responses if response.status_code == 500] == []
