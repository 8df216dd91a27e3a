import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from standpoint.core.models import ContentStatus
from standpoint.dynamics.models import Dynamic, DynamicCategory
from standpoint.notifications.models import Notification
from standpoint.users.models import User
from tests.factories.collections import create_collection
from tests.factories.comments import create_comment
from tests.factories.rows import insert_row
from tests.factories.spots import create_spot
from tests.factories.updates import update_row
from tests.factories.works import create_work


async def create_question(database, author):
    dynamic = Dynamic(author_id=author.id, category=DynamicCategory.QA, body="Open in winter?")
    return await insert_row(database, dynamic)


FACTORIES = {
    "spot": create_spot,
    "work": create_work,
    "collection": create_collection,
    "dynamic": create_question,
}


async def list_notifications(database):
    async with database.open_session() as session:
        return sorted(await session.execute(select(Notification.code, Notification.user_id)))


@pytest.mark.parametrize("target_type", FACTORIES)
async def test_comment_is_listed_and_counted(
    database, user, post_comment, get_comments, target_type
):
    content = await FACTORIES[target_type](database, user)
    target = {"targetType": target_type, "targetId": str(content.id)}

    response = await post_comment(**target)

    expected_page = {"items": [response.json()], "nextCursor": None, "commentCount": 1}
    assert await get_comments(**target) == expected_page


async def test_body_is_trimmed_and_otherwise_unchanged(post_comment):
    response = await post_comment(body="  朝がおすすめ 📷\n<b>100%</b> ")

    assert response.json()["body"] == "朝がおすすめ 📷\n<b>100%</b>"


@pytest.mark.parametrize("body", ["", " \n ", "x" * 1001, "a\x00b"])
async def test_invalid_body_is_refused(post_comment, body):
    response = await post_comment(body=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_repeated_request_creates_one_comment(post_comment, get_comments):
    comment_id = str(uuid4())

    responses = [await post_comment(id=comment_id) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert (await get_comments())["commentCount"] == 1


async def test_visitor_cannot_comment(client, spot):
    body = {"targetType": "spot", "targetId": str(spot.id), "body": "Hello"}

    assert (await client.post("/comments", json=body)).status_code == 401


async def test_hidden_target_is_not_found(database, spot, post_comment):
    await update_row(database, spot, status=ContentStatus.HIDDEN)

    assert (await post_comment()).status_code == 404


async def test_reply_to_a_reply_joins_the_same_parent(database, spot, post_comment):
    parent = await create_comment(database, spot)
    reply = await create_comment(database, spot, parent=parent)

    response = await post_comment(parentId=str(reply.id))

    assert response.json()["parentId"] == str(parent.id)


async def test_parent_on_another_target_is_refused(database, post_comment):
    parent = await create_comment(database, await create_spot(database))

    response = await post_comment(parentId=str(parent.id))

    assert (response.status_code, response.json()["code"]) == (422, "unknown_comment")


async def test_reply_under_a_hidden_parent_is_refused(database, spot, post_comment):
    parent = await create_comment(database, spot, status=ContentStatus.HIDDEN)
    reply = await create_comment(database, spot, parent=parent)

    assert (await post_comment(parentId=str(reply.id))).status_code == 422


async def test_reply_notifies_the_commenter_and_the_contents_author(database, spot, post_comment):
    parent = await create_comment(database, spot)

    await post_comment(parentId=str(parent.id))

    assert await list_notifications(database) == [
        ("comment_added", spot.author_id),
        ("comment_replied", parent.author_id),
    ]


async def test_reply_to_the_contents_author_notifies_once(database, spot, post_comment):
    parent = await create_comment(database, spot, User(id=spot.author_id))

    await post_comment(parentId=str(parent.id))

    assert await list_notifications(database) == [("comment_replied", spot.author_id)]


@pytest.mark.commits
async def test_concurrent_creates_and_deletes_keep_the_count(
    client, database, user, headers, spot, post_comment, get_comments
):
    comments = [await create_comment(database, spot, user) for _ in range(5)]

    await asyncio.gather(
        *(post_comment() for _ in range(10)),
        *(client.delete(f"/comments/{comment.id}", headers=headers) for comment in comments),
    )

    page = await get_comments()
    assert (page["commentCount"], len(page["items"])) == (10, 10)
