import asyncio

import pytest

from standpoint.users.models import UserRole
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user
from tests.factories.works import create_work


@pytest.fixture
async def spot(database, author):
    return await create_spot(database, author, transport="Bus 15")


@pytest.fixture
def edit(client, spot, headers):
    async def send_edit(base_revision=0, **fields):
        body = {"baseRevision": base_revision, **fields}
        return await client.patch(f"/spots/{spot.id}", json=body, headers=headers)

    return send_edit


@pytest.fixture
async def revert(client, database, sign_in, spot):
    headers = await sign_in(await create_user(database, role=UserRole.MODERATOR))

    async def send_revert(number):
        return await client.post(f"/spots/{spot.id}/revisions/{number}/revert", headers=headers)

    return send_revert


async def list_revisions(client, spot):
    return (await client.get(f"/spots/{spot.id}/revisions")).json()["items"]


async def test_history_holds_the_values_before_and_after(client, spot, edit):
    await edit(transport="Tube", name=spot.name)

    [revision] = await list_revisions(client, spot)

    assert (revision["before"], revision["after"]) == (
        {"transport": "Bus 15"},
        {"transport": "Tube"},
    )


async def test_author_is_notified_of_a_suggestion(client, sign_in, author, edit):
    await edit(transport="Tube")

    response = await client.get("/notifications?category=system", headers=await sign_in(author))

    assert [item["code"] for item in response.json()["items"]] == ["spot_edited"]


async def test_repeated_edit_appends_one_revision(client, spot, edit):
    await edit(transport="Tube")

    await edit(transport="Tube")

    assert len(await list_revisions(client, spot)) == 1


async def test_edits_of_different_fields_both_apply(edit):
    await edit(transport="Tube")

    spot = (await edit(tips="Come early")).json()

    assert (spot["transport"], spot["tips"]) == ("Tube", "Come early")


async def test_stale_edit_of_the_same_field_is_a_conflict(edit):
    await edit(gearAdvice="24mm")

    response = await edit(gearAdvice="35mm")

    assert response.json()["fields"] == {"gearAdvice": "edit_conflict"}


async def test_latitude_and_longitude_conflict_as_one_pin(edit):
    await edit(lat=51.6)

    response = await edit(lng=-0.2)

    assert response.status_code == 409


@pytest.mark.commits
async def test_one_of_several_concurrent_edits_of_a_field_applies(edit):
    responses = await asyncio.gather(*(edit(transport=f"Bus {index}") for index in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_moving_the_pin_updates_the_time_zone(edit):
    response = await edit(lat=35.68, lng=139.77)

    assert response.json()["timeZone"] == "Asia/Tokyo"


async def test_renamed_spot_is_found_by_its_new_name(client, edit):
    await edit(name="Potters Fields")

    response = await client.get("/spots?q=potters")

    assert len(response.json()["items"]) == 1


@pytest.mark.parametrize("fields", [{"name": None}, {"name": " "}, {"baseRevision": 1}])
async def test_invalid_edit_names_its_field(edit, fields):
    response = await edit(**fields)

    assert (response.status_code, response.json()["fields"].keys()) == (422, fields.keys())


async def test_history_pages_without_gaps(client, spot, edit):
    for index in range(21):
        await edit(index, tips=f"Tip {index}")
    cursor = (await client.get(f"/spots/{spot.id}/revisions")).json()["nextCursor"]

    response = await client.get(f"/spots/{spot.id}/revisions", params={"cursor": cursor})

    assert [revision["number"] for revision in response.json()["items"]] == [1]


async def test_revert_restores_the_earlier_value(edit, revert):
    await edit(type="aerial")

    response = await revert(1)

    assert response.json()["type"] == "urban"


async def test_repeated_revert_appends_one_revision(client, spot, edit, revert):
    await edit(transport="Spam")
    await revert(1)

    await revert(1)

    assert [item["revertedNumber"] for item in await list_revisions(client, spot)] == [1, None]


async def test_revert_keeps_a_later_edit_of_the_same_field(edit, revert):
    await edit(transport="Spam", tips="Spam")
    await edit(1, transport="Tube")

    spot = (await revert(1)).json()

    assert (spot["transport"], spot["tips"]) == ("Tube", "")


async def test_only_a_moderator_reverts(client, spot, edit, headers):
    await edit(transport="Tube")

    response = await client.post(f"/spots/{spot.id}/revisions/1/revert", headers=headers)

    assert response.status_code == 403


async def test_only_the_author_deletes(client, spot, headers):
    response = await client.delete(f"/spots/{spot.id}", headers=headers)

    assert response.status_code == 403


async def test_works_of_a_deleted_spot_remain_unlinked(client, database, sign_in, author, spot):
    work = await create_work(database, spot=spot)

    await client.delete(f"/spots/{spot.id}", headers=await sign_in(author))

    assert (await client.get(f"/works/{work.id}")).json()["spot"] is None


async def test_user_whom_the_author_blocked_cannot_edit(database, author, user, edit):
    await create_block(database, author, user)

    response = await edit(transport="Tube")

    assert (response.status_code, response.json()["code"]) == (403, "edit_not_allowed")
