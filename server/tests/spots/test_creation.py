import asyncio
from uuid import uuid4

import pytest

from tests.factories.users import create_user

BODY = {"name": "Lake Tekapo", "type": "nightscape", "lat": -44, "lng": 170.5, "countryCode": "NZ"}


async def test_created_spot_is_listed(client, headers):
    await client.post("/spots", json=BODY, headers=headers)

    response = await client.get("/spots")

    assert [spot["name"] for spot in response.json()["items"]] == ["Lake Tekapo"]


async def test_language_defaults_to_the_authors(client, database, sign_in):
    headers = await sign_in(await create_user(database, language="ja"))

    response = await client.post("/spots", json=BODY, headers=headers)

    assert response.json()["sourceLang"] == "ja"


@pytest.mark.commits
async def test_concurrent_retries_create_one_spot(client, headers):
    body = BODY | {"id": str(uuid4())}

    await asyncio.gather(*(client.post("/spots", json=body, headers=headers) for _ in range(5)))

    assert (await client.get("/spot-count")).json()["count"] == 1


async def test_another_users_id_is_a_conflict(client, database, sign_in, headers):
    body = BODY | {"id": str(uuid4())}
    await client.post("/spots", json=body, headers=headers)

    response = await client.post(
        "/spots", json=body, headers=await sign_in(await create_user(database))
    )

    assert response.status_code == 409


async def test_length_counts_code_points(client, headers):
    response = await client.post("/spots", json=BODY | {"name": "🌋" * 80}, headers=headers)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "x"),
        ("name", "x" * 81),
        ("name", " \u3000\n "),
        ("name", "\u200b\u200b"),
        ("type", "beach"),
        ("lat", 90.1),
        ("lng", -181),
        ("countryCode", "nz"),
        ("description", "x" * 3001),
        ("tips", "nul\x00"),
        ("bestTime", "x" * 201),
        ("shootingDirection", 360),
    ],
    ids=lambda value: repr(value)[:20],
)
async def test_refusal_names_the_field(client, headers, field_name, value):
    response = await client.post("/spots", json=BODY | {field_name: value}, headers=headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])
