from datetime import timedelta

import pytest

from standpoint.core.clock import get_current_time
from standpoint.core.models import ContentStatus
from standpoint.core.pagination import PAGE_SIZE
from standpoint.dynamics.models import DynamicCategory
from tests.factories.comments import create_comment
from tests.factories.dynamics import create_dynamic


def list_ids(response):
    return [item["id"] for item in response.json()["items"]]


async def test_feed_pages_newest_first(client, database, user):
    now = get_current_time()
    dynamics = [
        await create_dynamic(database, user, created_at=now - timedelta(hours=index))
        for index in range(PAGE_SIZE + 1)
    ]

    first_page = await client.get("/dynamics")
    second_page = await client.get("/dynamics", params={"cursor": first_page.json()["nextCursor"]})

    assert list_ids(first_page) + list_ids(second_page) == [str(item.id) for item in dynamics]
    assert second_page.json()["nextCursor"] is None


async def test_category_filter_leaves_out_other_categories(client, database):
    question = await create_dynamic(database, category=DynamicCategory.QA)
    await create_dynamic(database, category=DynamicCategory.NEWS)

    response = await client.get("/dynamics", params={"category": "qa"})

    assert list_ids(response) == [str(question.id)]


async def test_author_sees_their_hidden_dynamic_in_the_feed(client, database, user, headers):
    await create_dynamic(database, user, status=ContentStatus.HIDDEN)

    response = await client.get("/dynamics", headers=headers)

    assert [item["status"] for item in response.json()["items"]] == ["hidden"]


@pytest.mark.parametrize("status", [ContentStatus.ACTIVE, ContentStatus.HIDDEN])
async def test_author_deletes_their_dynamic(client, database, user, headers, status):
    dynamic = await create_dynamic(database, user, status=status)
    await create_comment(database, dynamic)

    response = await client.delete(f"/dynamics/{dynamic.id}", headers=headers)

    assert response.status_code == 204
    assert (await client.get(f"/dynamics/{dynamic.id}", headers=headers)).status_code == 404


async def test_other_user_cannot_delete(client, database, headers):
    dynamic = await create_dynamic(database)

    response = await client.delete(f"/dynamics/{dynamic.id}", headers=headers)

    assert response.status_code == 403
    assert list_ids(await client.get("/dynamics")) == [str(dynamic.id)]
