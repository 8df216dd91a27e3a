import asyncio
from uuid import uuid4

import pytest

from tests.factories.dynamics import create_dynamic
from tests.factories.reactions import get_target
from tests.factories.reports import report_content
from tests.factories.users import create_user


@pytest.fixture
def post_report(client):
    async def post(content, headers, **overrides):
        target = get_target(content)
        body = {"targetType": target.type, "targetId": str(target.id), "reason": "spam"}
        return await client.post("/reports", json=body | overrides, headers=headers)

    return post


async def test_third_reporter_hides_the_content_and_notifies_its_author(
    database, content, headers, post_report, read_status, list_author_notifications
):
    await report_content(database, content)
    await report_content(database, content)
    assert await read_status(content) == "active"

    response = await post_report(content, headers)

    assert response.status_code == 201
    assert await read_status(content) == "hidden"
    assert await list_author_notifications() == ["content_hidden"]


async def test_one_reporter_counts_once(database, headers, post_report, read_status):
    dynamic = await create_dynamic(database)

    responses = [
        await post_report(dynamic, headers, reason=reason) for reason in ["spam", "abuse", "other"]
    ]

    assert len({response.json()["id"] for response in responses}) == 1
    assert await read_status(dynamic) == "active"


async def test_retry_of_the_report_that_hid_the_content_succeeds(database, headers, post_report):
    dynamic = await create_dynamic(database)
    await report_content(database, dynamic)
    await report_content(database, dynamic)
    first_response = await post_report(dynamic, headers)

    assert (await post_report(dynamic, headers)).json() == first_response.json()


@pytest.mark.commits
async def test_concurrent_reporters_hide_the_content_once(
    database, sign_in, content, post_report, read_status, list_author_notifications
):
    headers_by_reporter = [await sign_in(await create_user(database)) for _ in range(3)]

    responses = await asyncio.gather(
        *(post_report(content, headers) for headers in headers_by_reporter)
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert await read_status(content) == "hidden"
    assert await list_author_notifications() == ["content_hidden"]


async def test_author_cannot_report_their_own_content(database, user, headers, post_report):
    response = await post_report(await create_dynamic(database, user), headers)

    assert (response.status_code, response.json()["code"]) == (403, "own_content")


async def test_visitor_cannot_report(database, post_report):
    assert (await post_report(await create_dynamic(database), {})).status_code == 401


async def test_unknown_target_is_not_found(content, headers, post_report):
    assert (await post_report(content, headers, targetId=str(uuid4()))).status_code == 404
