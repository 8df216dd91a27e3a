from standpoint.core.models import ContentStatus
from tests.factories.comments import create_comment
from tests.factories.updates import update_row
from tests.factories.users import create_block, create_user


def list_ids(*pages):
    return [item["id"] for page in pages for item in page["items"]]


async def test_comments_page_newest_first(database, user, spot, get_comments):
    comments = [await create_comment(database, spot, user) for _ in range(21)]

    first_page = await get_comments()
    second_page = await get_comments(cursor=first_page["nextCursor"])

    assert list_ids(first_page, second_page) == [str(c.id) for c in reversed(comments)]


async def test_replies_page_oldest_first(client, database, user, spot):
    parent = await create_comment(database, spot)
    replies = [await create_comment(database, spot, user, parent) for _ in range(21)]
    url = f"/comments/{parent.id}/replies"

    first_page = (await client.get(url)).json()
    second_page = (await client.get(url, params={"cursor": first_page["nextCursor"]})).json()

    assert list_ids(first_page, second_page) == [str(reply.id) for reply in replies]


async def test_reply_is_counted_under_its_parent(database, spot, get_comments):
    parent = await create_comment(database, spot)
    await create_comment(database, spot, parent=parent)

    page = await get_comments()

    assert [(item["id"], item["replyCount"]) for item in page["items"]] == [(str(parent.id), 1)]
    assert page["commentCount"] == 2


async def test_blocked_users_comments_and_replies_are_omitted(
    database, user, headers, spot, get_comments
):
    blocked_user = await create_user(database)
    parent = await create_comment(database, spot)
    await create_comment(database, spot, blocked_user)
    await create_comment(database, spot, blocked_user, parent)
    await create_block(database, user, blocked_user)

    page = await get_comments(headers)

    assert [(item["id"], item["replyCount"]) for item in page["items"]] == [(str(parent.id), 0)]


async def test_only_the_author_sees_a_hidden_comment(database, user, headers, spot, get_comments):
    await create_comment(database, spot, user, status=ContentStatus.HIDDEN)

    assert (await get_comments())["items"] == []
    assert [item["status"] for item in (await get_comments(headers))["items"]] == ["hidden"]


async def test_hidden_target_has_no_comments_or_replies(client, database, spot, get_comments):
    comment = await create_comment(database, spot)

    await update_row(database, spot, status=ContentStatus.HIDDEN)

    assert (await get_comments())["code"] == "not_found"
    assert (await client.get(f"/comments/{comment.id}/replies")).status_code == 404
