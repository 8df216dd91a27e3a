import pytest

from standpoint.media.models import MediaKind, MediaPurpose
from tests.factories.media import create_media
from tests.factories.users import create_user


@pytest.fixture
async def user(database):
    return await create_user(database, bio="Trains")


async def test_update_changes_only_the_given_fields(client, headers):
    await client.patch("/me", json={"displayName": "  はると "}, headers=headers)

    account = (await client.get("/me", headers=headers)).json()

    assert (account["displayName"], account["bio"]) == ("はると", "Trains")


async def test_update_changes_only_the_given_notification_preference(client, headers):
    await client.patch("/me", json={"notifyPrefs": {"likes": False}}, headers=headers)

    account = (await client.get("/me", headers=headers)).json()

    assert account["notifyPrefs"] == {"dm": True, "comments": True, "likes": False, "system": True}


async def test_display_name_length_counts_code_points(client, headers):
    response = await client.patch("/me", json={"displayName": "📷" * 30}, headers=headers)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "A"),
        ("displayName", "x" * 31),
        ("displayName", " \u3000 "),
        ("displayName", "\u200b\u3164"),
        ("displayName", "Ana\nS"),
        ("bio", "x" * 201),
        ("language", "English"),
        ("role", "moderator"),
        ("isMember", True),
        ("memberUntil", "2099-01-01T00:00:00Z"),
        ("email", "other@example.com"),
    ],
)
async def test_refusal_names_its_field(client, headers, field_name, value):
    response = await client.patch("/me", json={field_name: value}, headers=headers)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]


async def test_own_image_becomes_the_avatar(client, database, user, headers):
    media = await create_media(database, user)

    response = await client.patch("/me", json={"avatarMediaId": str(media.id)}, headers=headers)

    assert str(media.id) in response.json()["avatarUrl"]


@pytest.mark.parametrize(("body", "is_kept"), [({"avatarMediaId": None}, False), ({}, True)])
async def test_only_an_explicit_null_clears_the_avatar(
    client, database, user, headers, body, is_kept
):
    media = await create_media(database, user)
    await client.patch("/me", json={"avatarMediaId": str(media.id)}, headers=headers)

    response = await client.patch("/me", json=body, headers=headers)

    assert (response.json()["avatarUrl"] is not None) == is_kept


async def test_media_of_another_user_is_refused_as_the_avatar(client, database, headers):
    media = await create_media(database, await create_user(database))

    response = await client.patch("/me", json={"avatarMediaId": str(media.id)}, headers=headers)

    assert response.json()["fields"] == {"avatarMediaId": "unknown_media"}


@pytest.mark.parametrize("values", [{"kind": MediaKind.VIDEO}, {"purpose": MediaPurpose.MESSAGE}])
async def test_avatar_must_be_a_public_image(client, database, user, headers, values):
    media = await create_media(database, user, **values)

    response = await client.patch("/me", json={"avatarMediaId": str(media.id)}, headers=headers)

    assert list(response.json()["fields"]) == ["avatarMediaId"]
