from datetime import UTC, datetime

import pytest
from sqlalchemy import event

from standpoint.core.models import ContentStatus
from standpoint.core.pagination import encode_cursor
from standpoint.reactions.models import Save
from standpoint.spots.models import SpotType
from tests.factories.media import create_media
from tests.factories.rows import insert_row
from tests.factories.spots import change_spot_status, create_spot, create_spots
from tests.factories.users import create_block, create_user
from tests.search.listing import get_ids, list_all_ids, list_names

NEAREST = {"sort": "nearest", "lat": 51.5, "lng": 0}
each_order = pytest.mark.parametrize(
    "order",
    [{"sort": "newest"}, {"sort": "saveCount"}, NEAREST, {"q": "tower"}],
    ids=["newest", "saveCount", "nearest", "search"],
)


async def test_newest_spot_comes_first(client, database):
    await create_spots(database, [{"name": "Old"}, {"name": "New", "type": SpotType.AERIAL}])

    assert await list_names(client) == ["New", "Old"]


async def test_most_saved_spot_comes_first_then_the_newest(client, database):
    await create_spots(
        database, [{"name": "Top", "save_count": 3}, {"name": "Old"}, {"name": "New"}]
    )

    assert await list_names(client, sort="saveCount") == ["Top", "New", "Old"]


async def test_full_last_page_has_no_cursor(client, database):
    await create_spots(database, [{}] * 20)

    page = (await client.get("/spots")).json()

    assert (len(page["items"]), page["nextCursor"]) == (20, None)


@each_order
@pytest.mark.parametrize("types", [[], ["urban", "nature"]])
async def test_paging_through_ties_returns_each_spot_once(client, database, order, types):
    tie = {"created_at": datetime(2026, 6, 21, tzinfo=UTC)}
    spots = await create_spots(database, [tie] * 25 + [tie | {"type": SpotType.NATURE}] * 20)

    assert sorted(await list_all_ids(client, type=types, **order)) == sorted(get_ids(spots))


async def test_spot_added_between_pages_repeats_nothing(client, database):
    spots = await create_spots(database, [{}] * 22)
    cursor = (await client.get("/spots")).json()["nextCursor"]
    await create_spot(database)

    assert await list_all_ids(client, cursor=cursor) == get_ids([spots[1], spots[0]])


@each_order
@pytest.mark.parametrize(
    ("spot_filter", "expected_names"),
    [
        ({"type": "railway"}, {"Tower A", "Tower C"}),
        ({"type": ["nature", "urban", "nature"]}, {"Tower B", "Tower D"}),
        ({"countryCode": "IN"}, {"Tower A", "Tower B", "Tower D"}),
        ({"countryCode": "IN", "region": "Punjab"}, {"Tower A", "Tower B"}),
        ({"countryCode": "IN", "region": "Punjab", "type": "nature"}, {"Tower B"}),
        ({"region": "Punjab", "type": "railway"}, {"Tower A", "Tower C"}),
    ],
)
async def test_filters_combine_with_every_order(
    client, database, order, spot_filter, expected_names
):
    fields = ("name", "type", "country_code", "region")
    rows = [
        ("Tower A", SpotType.RAILWAY, "IN", "Punjab"),
        ("Tower B", SpotType.NATURE, "IN", "Punjab"),
        ("Tower C", SpotType.RAILWAY, "PK", "Punjab"),
        ("Tower D", SpotType.URBAN, "IN", "Goa"),
    ]
    await create_spots(database, [dict(zip(fields, row, strict=True)) for row in rows])

    assert sorted(await list_names(client, **order, **spot_filter)) == sorted(expected_names)


@each_order
@pytest.mark.parametrize("status", [ContentStatus.HIDDEN, ContentStatus.DELETED])
async def test_removed_spot_is_not_listed(client, database, order, status):
    await change_spot_status(database, await create_spot(database), status)

    assert await list_names(client, **order) == []


@each_order
async def test_blocked_authors_spots_do_not_shorten_a_page(client, database, sign_in, order):
    viewer, author = await create_user(database), await create_user(database)
    await create_block(database, viewer, author)
    await create_spots(database, [{"name": "Tower Z"}] * 20)
    await create_spot(database, author, name="Tower A", lat=51.5, lng=0)

    assert await list_names(client, await sign_in(viewer), **order) == ["Tower Z"] * 20


@each_order
async def test_only_the_authors_own_list_shows_a_hidden_spot(client, database, sign_in, order):
    author = await create_user(database)
    await create_spot(database, author, name="Tower A", status=ContentStatus.HIDDEN)
    await create_spot(database, name="Tower B")
    own_headers, other_headers = await sign_in(author), await sign_in(await create_user(database))

    assert await list_names(client, own_headers, authorId=str(author.id), **order) == ["Tower A"]
    assert await list_names(client, other_headers, authorId=str(author.id), **order) == []
    assert await list_names(client, own_headers, **order) == ["Tower B"]


async def test_item_shows_whether_the_viewer_saved_it(client, database, sign_in):
    viewer = await create_user(database)
    saved_spot, _ = await create_spots(database, [{}, {}])
    await insert_row(database, Save(user_id=viewer.id, spot_id=saved_spot.id))

    response = await client.get("/spots", headers=await sign_in(viewer))

    assert [item["isSaved"] for item in response.json()["items"]] == [False, True]


@each_order
async def test_list_takes_two_statements(client, database, engine, order):
    cover = await create_media(database, await create_user(database))
    await create_spots(database, [{"cover_media_id": cover.id}] * 21)
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    await list_names(client, **order)
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)

    assert len([statement for statement in statements if "SAVEPOINT" not in statement]) == 2


@each_order
@pytest.mark.parametrize("cursor", ["x", "é", encode_cursor((2**40, "tower\x00", 1))])
async def test_malformed_cursor_names_the_field(client, order, cursor):
    response = await client.get("/spots", params=order | {"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize(
    ("params", "field_name"),
    [
        ({"authorId": "42"}, "authorId"),
        ({"countryCode": "Japan"}, "countryCode"),
        ({"region": "\x00"}, "region"),
        ({"sort": "oldest"}, "sort"),
        (NEAREST | {"lat": 91}, "lat"),
        (NEAREST | {"lng": "nan"}, "lng"),
        ({"sort": "nearest", "lat": 0}, "lng"),
    ],
)
async def test_invalid_parameter_names_the_field(client, params, field_name):
    response = await client.get("/spots", params=params)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_summaries_keep_the_given_order_and_omit_hidden_spots(client, database):
    first, hidden, last = await create_spots(database, [{}, {"status": ContentStatus.HIDDEN}, {}])

    response = await client.get("/spot-summaries", params={"id": get_ids([last, hidden, first])})

    assert [item["id"] for item in response.json()["items"]] == get_ids([last, first])
