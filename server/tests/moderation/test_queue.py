import pytest
from sqlalchemy import delete

from standpoint.core.pagination import PAGE_SIZE
from standpoint.moderation.models import ReportReason
from standpoint.users.models import User
from tests.factories.comments import create_comment
from tests.factories.dynamics import create_dynamic
from tests.factories.reactions import get_target
from tests.factories.reports import report_content, report_until_hidden
from tests.factories.spots import create_spot
from tests.factories.users import create_block
from tests.factories.works import create_work


@pytest.fixture
def read_queue(client, moderator_headers):
    async def read(**params):
        response = await client.get("/moderation/reports", params=params, headers=moderator_headers)
        return response.json()

    return read


@pytest.fixture
def review(client, moderator_headers):
    async def post(content, action, headers=moderator_headers):
        url = f"/moderation/reports/{get_target(content).type}/{content.id}/{action}"
        return await client.post(url, headers=headers)

    return post


async def test_reports_of_one_target_form_one_item(database, author, content, read_queue):
    for reason in [ReportReason.ABUSE, ReportReason.SPAM, ReportReason.SPAM]:
        await report_content(database, content, reason=reason)

    [item] = (await read_queue())["items"]

    assert (item["targetId"], item["reportCount"]) == (str(content.id), 3)
    assert item["reasons"] == [{"reason": "spam", "count": 2}, {"reason": "abuse", "count": 1}]
    assert (item["preview"]["text"], item["preview"]["status"]) == ("Reported", "hidden")
    assert item["preview"]["author"]["id"] == str(author.id)


async def test_queue_pages_by_newest_report(database, user, author, read_queue):
    dynamics = [await create_dynamic(database, author) for _ in range(PAGE_SIZE + 1)]
    for dynamic in dynamics:
        await report_content(database, dynamic, user)
    await report_content(database, dynamics[0])

    first_page = await read_queue()
    second_page = await read_queue(cursor=first_page["nextCursor"])

    expected_ids = [str(dynamic.id) for dynamic in [dynamics[0], *reversed(dynamics[1:])]]
    assert [item["targetId"] for item in first_page["items"] + second_page["items"]] == expected_ids


async def test_queue_ignores_the_blocks_of_the_moderator(database, moderator, author, read_queue):
    await report_content(database, await create_work(database, author))
    await create_block(database, moderator, author)

    [item] = (await read_queue())["items"]

    assert len(item["preview"]["media"]) == 1


async def test_hidden_content_stays_queued_after_its_reporters_leave(database, read_queue):
    dynamic = await create_dynamic(database)
    reports = [await report_content(database, dynamic) for _ in range(3)]
    reporter_ids = [report.reporter_id for report in reports]

    async with database.open_session() as session:
        await session.execute(delete(User).where(User.id.in_(reporter_ids)))

    assert [item["reportCount"] for item in (await read_queue())["items"]] == [3]


async def test_deleted_spot_leaves_the_queue_with_its_comments(
    client, database, user, headers, read_queue, review
):
    spot = await create_spot(database, user)
    comment = await create_comment(database, spot)
    await report_content(database, spot)
    await report_content(database, comment)

    await client.delete(f"/spots/{spot.id}", headers=headers)

    assert (await read_queue())["items"] == []
    assert (await review(comment, "dismiss")).status_code == 409


async def test_hide_removes_the_content_and_closes_its_reports(
    database, content, review, read_queue, read_status, list_author_notifications
):
    await report_content(database, content)

    assert (await review(content, "hide")).status_code == 204

    assert await read_status(content) == "hidden"
    assert (await read_queue())["items"] == []
    assert await list_author_notifications() == ["content_hidden"]


async def test_dismiss_restores_hidden_content(
    database, content, review, read_queue, read_status, list_author_notifications
):
    await report_until_hidden(database, content)

    assert (await review(content, "dismiss")).status_code == 204

    assert await read_status(content) == "active"
    assert (await read_queue())["items"] == []
    assert await list_author_notifications() == ["content_restored", "content_hidden"]


async def test_dismiss_returns_a_spot_and_its_works_to_search(client, database, review):
    spot = await create_spot(database, name="Tower Bridge")
    await create_work(database, spot=spot)
    await report_until_hidden(database, spot)

    await review(spot, "dismiss")

    for url in ["/spots", "/works"]:
        assert len((await client.get(url, params={"q": "tower"})).json()["items"]) == 1


async def test_dismissed_reports_neither_count_nor_notify(
    database, author, review, read_status, list_author_notifications
):
    dynamic = await create_dynamic(database, author)
    await report_content(database, dynamic)
    await report_content(database, dynamic)
    await review(dynamic, "dismiss")

    await report_content(database, dynamic)

    assert await read_status(dynamic) == "active"
    assert await list_author_notifications() == []


async def test_second_review_does_not_override_the_first(database, review, read_status):
    dynamic = await create_dynamic(database)
    await report_content(database, dynamic)
    await review(dynamic, "hide")

    response = await review(dynamic, "dismiss")

    assert (response.status_code, response.json()["code"]) == (409, "no_open_reports")
    assert await read_status(dynamic) == "hidden"


@pytest.mark.parametrize("action", ["hide", "dismiss"])
async def test_review_requires_a_moderator(database, headers, review, action):
    dynamic = await create_dynamic(database)
    await report_content(database, dynamic)

    assert (await review(dynamic, action, headers)).status_code == 403


async def test_queue_requires_a_moderator(client, headers):
    assert (await client.get("/moderation/reports", headers=headers)).status_code == 403
