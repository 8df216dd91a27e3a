import pytest
from sqlalchemy import update

from standpoint.comments.models import Comment
from standpoint.core.models import ContentStatus
from standpoint.core.targets import TargetType
from standpoint.notifications.models import NotificationCode as Code
from tests.factories.notifications import notify_user
from tests.factories.rows import insert_row
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user
from tests.factories.works import create_work


@pytest.fixture
async def actor(database):
    return await create_user(database, display_name="Ben")


@pytest.fixture
async def work(database, user):
    return await create_work(database, user, caption="Dawn")


@pytest.fixture
async def comment(database, actor, work):
    return await insert_row(database, Comment(author_id=actor.id, work_id=work.id, body="Lovely"))


async def list_items(client, headers, category="interactions"):
    response = await client.get("/notifications", params={"category": category}, headers=headers)
    return response.json()["items"]


async def count_unread(client, headers):
    counts = (await client.get("/unread-counts", headers=headers)).json()
    return counts["system"] + counts["interactions"]


async def hide_row(database, row):
    async with database.open_session() as session:
        await session.execute(
            update(type(row)).filter_by(id=row.id).values(status=ContentStatus.HIDDEN)
        )


async def test_like_names_its_actor_and_target(client, database, user, actor, work, headers):
    await notify_user(database, user, Code.WORK_LIKED, actor, TargetType.WORK, work)

    [item] = await list_items(client, headers)

    assert (item["kind"], item["actor"]["displayName"]) == ("like", "Ben")
    assert (item["targetId"], item["targetTitle"]) == (str(work.id), "Dawn")
    assert item["thumbnailUrl"].endswith("/thumbnail.webp")


async def test_comment_leads_to_the_content_it_is_on(
    client, database, user, actor, work, comment, headers
):
    await notify_user(database, user, Code.COMMENT_ADDED, actor, TargetType.COMMENT, comment)

    [item] = await list_items(client, headers)

    assert (item["targetType"], item["targetId"]) == ("work", str(work.id))
    assert item["commentExcerpt"] == "Lovely"


async def test_each_spot_edit_is_a_system_notification(client, database, user, actor, headers):
    spot = await create_spot(database, user)
    params = {"changedFields": ["transport"]}
    for _ in range(2):
        await notify_user(database, user, Code.SPOT_EDITED, actor, TargetType.SPOT, spot, params)

    assert [item["params"] for item in await list_items(client, headers, "system")] == [params] * 2
    assert await list_items(client, headers, "interactions") == []


async def test_toggling_a_like_notifies_once(client, sign_in, actor, work, headers):
    actor_headers = await sign_in(actor)
    for method in ["PUT", "DELETE", "PUT"]:
        await client.request(method, f"/likes/work/{work.id}", headers=actor_headers)

    assert len(await list_items(client, headers)) == 1


async def test_own_action_is_not_notified(client, database, user, work, headers):
    await notify_user(database, user, Code.WORK_LIKED, user, TargetType.WORK, work)

    assert await count_unread(client, headers) == 0


@pytest.mark.parametrize(
    ("preference", "expected_stopped_codes"),
    [
        ("notify_likes", {"work_liked", "content_saved"}),
        ("notify_comments", {"comment_added", "comment_replied"}),
        (
            "notify_system",
            {"spot_edited", "revision_reverted", "content_hidden", "content_restored"},
        ),
    ],
)
async def test_preference_stops_exactly_its_codes(
    client, database, sign_in, actor, preference, expected_stopped_codes
):
    user = await create_user(database, **{preference: False})
    headers = await sign_in(user)
    for code in Code:
        await notify_user(database, user, code, actor)

    items = await list_items(client, headers) + await list_items(client, headers, "system")

    assert set(Code) - {item["code"] for item in items} == expected_stopped_codes


async def test_block_hides_earlier_notifications(client, database, user, actor, work, headers):
    await notify_user(database, user, Code.WORK_LIKED, actor, TargetType.WORK, work)
    await create_block(database, user, actor)

    assert await list_items(client, headers) == []
    assert await count_unread(client, headers) == 0


async def test_action_during_a_block_is_never_notified(
    client, database, user, actor, work, headers
):
    await create_block(database, user, actor)
    await notify_user(database, user, Code.WORK_LIKED, actor, TargetType.WORK, work)
    await client.delete(f"/blocks/{actor.id}", headers=headers)

    assert await list_items(client, headers) == []


@pytest.mark.parametrize("hidden_name", ["comment", "work"])
async def test_hidden_content_is_left_out(
    client, database, user, actor, work, comment, headers, hidden_name
):
    await notify_user(database, user, Code.COMMENT_ADDED, actor, TargetType.COMMENT, comment)
    await hide_row(database, {"comment": comment, "work": work}[hidden_name])

    assert await list_items(client, headers) == []
    assert await count_unread(client, headers) == 0


async def test_author_is_told_of_hidden_content_without_the_moderators_name(
    client, database, user, actor, work, headers
):
    await hide_row(database, work)
    await create_block(database, user, actor)
    await notify_user(database, user, Code.CONTENT_HIDDEN, actor, TargetType.WORK, work)

    [item] = await list_items(client, headers, "system")

    assert (item["targetId"], item["actor"]) == (str(work.id), None)


async def test_read_covers_only_what_was_listed(client, database, user, actor, headers):
    await notify_user(database, user, Code.CONTENT_RESTORED)
    await notify_user(database, user, Code.COMMENT_ADDED, actor)
    [listed] = await list_items(client, headers)
    await notify_user(database, user, Code.COMMENT_REPLIED, actor)

    body = {"category": "interactions", "until": listed["createdAt"]}
    await client.post("/notifications/read", json=body, headers=headers)

    assert [item["read"] for item in await list_items(client, headers)] == [False, True]
    assert await count_unread(client, headers) == 2


async def test_other_users_notifications_are_not_listed(client, database, user, actor, headers):
    await notify_user(database, actor, Code.COMMENT_ADDED, user)

    assert await list_items(client, headers) == []
