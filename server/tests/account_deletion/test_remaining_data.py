"""Creates every kind of data for one user, deletes the account, and scans for what is left."""

import obstore
import pytest
from sqlalchemy import text

from standpoint.metadata import metadata
from tests.factories.media_files import encode_image, upload_file
from tests.factories.spots import create_spot

# Every text that the deletion must erase contains this word, the email address included.
MARKER = "erased"


async def find_tables_containing(database, search_terms):
    patterns = [f"%{term}%" for term in search_terms]
    query = "SELECT EXISTS (SELECT FROM {} AS record WHERE record::text ILIKE ANY(:patterns))"
    async with database.open_session() as session:
        return {
            table_name
            for table_name in metadata.tables
            if await session.scalar(text(query.format(table_name)), {"patterns": patterns})
        }


async def list_object_keys(providers):
    return {item["path"] for item in await obstore.list(providers.media_store).collect_async()}


@pytest.fixture
def upload_image(client):
    async def upload(actor, **fields):
        return (await upload_file(client, actor.headers, encode_image(), **fields)).json()["id"]

    return upload


@pytest.fixture
def publish_content(database, upload_image):
    """Return a function that publishes one of each kind and returns their ids by target type."""

    async def publish(actor, content_text):
        async def create(url, **body):
            return (await actor.request("POST", url, json=body))["id"]

        spot_id = str((await create_spot(database, actor.user, name=content_text)).id)
        media_ids = [await upload_image(actor)]
        return {
            "dynamic": await create(
                "/dynamics",
                category="news",
                body=content_text,
                mediaIds=[await upload_image(actor)],
            ),
            "spot": spot_id,
            "work": await create(
                "/works", caption=content_text, mediaIds=media_ids, spotId=spot_id
            ),
            "collection": await create(
                "/collections", title=content_text, itemKind="spot", itemIds=[spot_id]
            ),
        }

    return publish


async def interact_with_content(actor, ids_by_type, comment_text):
    edit = {"baseRevision": 0, "transport": "Tram 28"}
    await actor.request("PATCH", f"/spots/{ids_by_type['spot']}", json=edit)
    await actor.request("PUT", f"/likes/work/{ids_by_type['work']}")
    for target_type in ["spot", "work", "collection"]:
        await actor.request("PUT", f"/saves/{target_type}/{ids_by_type[target_type]}")
    for target_type, target_id in ids_by_type.items():
        target = {"targetType": target_type, "targetId": target_id}
        await actor.request("POST", "/comments", json=target | {"body": comment_text})
        await actor.request("POST", "/reports", json=target | {"reason": "spam"})


async def test_no_table_or_file_holds_data_of_the_user(
    client,
    database,
    providers,
    deleted_actor,
    other_actor,
    upload_image,
    publish_content,
    delete_account,
):
    kept_ids = await publish_content(other_actor, "Kept")
    expected_object_keys = await list_object_keys(providers)
    erased_ids = await publish_content(deleted_actor, MARKER)
    await interact_with_content(deleted_actor, kept_ids, MARKER)
    await interact_with_content(other_actor, erased_ids, MARKER)
    avatar_id = await upload_image(deleted_actor)
    await deleted_actor.request("PATCH", "/me", json={"avatarMediaId": avatar_id})
    image_id = await upload_image(deleted_actor, purpose="message")
    thread = await deleted_actor.request(
        "POST", "/threads", json={"userId": str(other_actor.user.id)}
    )
    await deleted_actor.request(
        "POST", f"/threads/{thread['id']}/messages", json={"imageId": image_id}
    )
    await deleted_actor.request("PUT", f"/blocks/{other_actor.user.id}")
    await other_actor.request("PUT", f"/blocks/{deleted_actor.user.id}")
    await client.post("/auth/code", json={"email": deleted_actor.user.email})
    await client.post("/auth/password", json={"email": deleted_actor.user.email, "password": "x"})
    search_terms = [MARKER, deleted_actor.user.id, avatar_id, image_id, *erased_ids.values()]
    tables_before = await find_tables_containing(database, search_terms)

    await delete_account(deleted_actor)

    tables_with_user_keys = {
        table.name
        for table in metadata.tables.values()
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }
    assert tables_with_user_keys - tables_before == set(), "the test must fill these tables"
    assert await find_tables_containing(database, search_terms) == set()
    assert await list_object_keys(providers) == expected_object_keys
