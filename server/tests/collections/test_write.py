from uuid import uuid4

import pytest

from tests.factories.collections import create_collection
from tests.factories.spots import create_spot
from tests.factories.works import create_work


@pytest.fixture
def post_collection(client, headers):
    async def send_request(**overrides):
        body = {"title": "London at dusk", "itemKind": "spot", **overrides}
        return await client.post("/collections", json=body, headers=headers)

    return send_request


@pytest.mark.parametrize(("item_kind", "factory"), [("spot", create_spot), ("work", create_work)])
async def test_create_keeps_the_item_order(database, post_collection, item_kind, factory):
    first, second, third = [str((await factory(database)).id) for _ in range(3)]
    item_ids = [second, third, first]

    body = (await post_collection(itemKind=item_kind, itemIds=item_ids)).json()

    assert body["itemIds"] == [item["id"] for item in body[f"{item_kind}s"]] == item_ids


async def test_repeated_item_id_counts_once(database, post_collection):
    spot = await create_spot(database)

    assert (await post_collection(itemIds=[str(spot.id)] * 2)).json()["itemCount"] == 1


async def test_repeated_request_creates_one_collection(client, post_collection):
    collection_id = str(uuid4())

    for _ in range(2):
        await post_collection(id=collection_id)

    page = (await client.get("/collections")).json()
    assert [item["id"] for item in page["items"]] == [collection_id]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " a "),
        ("title", "x" * 61),
        ("description", "x" * 501),
        ("itemKind", "dynamic"),
        ("itemIds", [str(uuid4()) for _ in range(201)]),
    ],
    ids=["short title", "long title", "long description", "unknown kind", "201 items"],
)
async def test_invalid_field_is_named(post_collection, field_name, value):
    response = await post_collection(**{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_item_of_another_kind_is_named_and_nothing_is_created(
    client, database, post_collection
):
    work = await create_work(database)

    response = await post_collection(itemIds=[str(work.id)])

    assert response.json()["fields"] == {"itemIds": "unknown_item", str(work.id): "unknown_item"}
    assert (await client.get("/collections")).json()["items"] == []


async def test_update_keeps_omitted_fields(client, database, user, headers):
    items = [await create_spot(database)]
    collection = await create_collection(database, user, items, description="By the river")

    response = await client.patch(
        f"/collections/{collection.id}", json={"title": "Thames"}, headers=headers
    )

    body = response.json()
    assert (body["title"], body["description"], body["itemCount"]) == ("Thames", "By the river", 1)


async def test_delete_keeps_the_items(client, database, user, headers):
    spot = await create_spot(database)
    collection = await create_collection(database, user, [spot])

    await client.delete(f"/collections/{collection.id}", headers=headers)

    assert (await client.get(f"/collections/{collection.id}")).status_code == 404
    assert (await client.get(f"/spots/{spot.id}")).status_code == 200


@pytest.mark.parametrize(
    ("method", "path"),
    [("PATCH", ""), ("DELETE", ""), ("PUT", "/items/{}"), ("DELETE", "/items/{}")],
)
async def test_only_the_owner_can_write(client, database, headers, method, path):
    spot = await create_spot(database)
    collection = await create_collection(database, items=[spot])
    url = f"/collections/{collection.id}{path.format(spot.id)}"

    assert (await client.request(method, url, json={}, headers=headers)).status_code == 403
