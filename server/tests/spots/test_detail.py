from uuid import uuid4

import pytest

from standpoint.core.models import ContentStatus
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user


async def test_visitor_reads_a_spot(client, database):
    spot = await create_spot(database, gear_advice="24-70mm")

    response = await client.get(f"/spots/{spot.id}")

    assert response.json()["gearAdvice"] == "24-70mm"


async def test_time_zone_comes_from_the_position(client, database):
    spot = await create_spot(database, lat=35.0394, lng=135.7292)

    response = await client.get(f"/spots/{spot.id}")

    assert response.json()["timeZone"] == "Asia/Tokyo"


async def test_unknown_spot_is_not_found(client):
    response = await client.get(f"/spots/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_malformed_id_names_the_field(client):
    response = await client.get("/spots/42")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["spot_id"])


@pytest.mark.parametrize("status", [ContentStatus.HIDDEN, ContentStatus.DELETED])
async def test_removed_spot_is_not_found(client, database, status):
    spot = await create_spot(database, status=status)

    response = await client.get(f"/spots/{spot.id}")

    assert response.status_code == 404


async def test_author_sees_that_their_spot_is_hidden(client, database, sign_in):
    author = await create_user(database)
    spot = await create_spot(database, author, status=ContentStatus.HIDDEN)

    response = await client.get(f"/spots/{spot.id}", headers=await sign_in(author))

    assert response.json()["status"] == "hidden"


async def test_blocked_authors_spot_is_not_found(client, database, sign_in):
    author, viewer = await create_user(database), await create_user(database)
    spot = await create_spot(database, author)
    await create_block(database, viewer, author)

    response = await client.get(f"/spots/{spot.id}", headers=await sign_in(viewer))

    assert response.status_code == 404
