import pytest

from standpoint.core.models import ContentStatus
from standpoint.spots.models import SpotType
from tests.factories.spots import (
    add_translated_names,
    change_spot,
    change_spot_status,
    create_spot,
    create_spots,
)
from tests.search.listing import get_ids, list_all_ids, list_names


async def test_name_starts_come_first_then_alphabetical_order(client, database):
    expected_names = ["Bridge House", "Bridge of Sighs", "Albert Bridge", "Tower Bridge"]
    await create_spots(database, [{"name": name} for name in reversed(expected_names)])

    assert await list_names(client, q="bridge") == expected_names


async def test_sort_does_not_apply_to_a_search(client, database):
    await create_spots(database, [{"name": "Pier A"}, {"name": "Pier B", "save_count": 5}])

    assert await list_names(client, q="pier", sort="saveCount") == ["Pier A", "Pier B"]


async def test_spot_with_several_matching_words_appears_once_across_pages(client, database):
    names = ["Sand Sea Shore", "Old Sea Shore", "Sun Sun Sun"] * 15
    types = list(SpotType)
    spots = await create_spots(
        database, [{"name": name, "type": types[index % 4]} for index, name in enumerate(names)]
    )

    assert sorted(await list_all_ids(client, q="s")) == sorted(get_ids(spots))


async def test_blank_query_lists_every_spot(client, database):
    await create_spot(database, name="Tower Bridge")

    assert await list_names(client, q="  ") == ["Tower Bridge"]


async def test_longest_korean_name_matches_itself(client, database):
    await create_spot(database, name="광" * 80)

    assert await list_names(client, q="광" * 80) == ["광" * 80]


async def test_rename_is_searchable_at_once(client, database):
    spot = await create_spot(database, name="Old Pier")

    await change_spot(database, spot, name="New Quay")

    assert await list_names(client, q="pier") == []
    assert await list_names(client, q="quay") == ["New Quay"]


async def test_search_follows_a_changed_type(client, database):
    spot = await create_spot(database, name="Old Pier", type=SpotType.URBAN)

    await change_spot(database, spot, type=SpotType.AERIAL)

    assert await list_names(client, q="pier", type="aerial") == ["Old Pier"]


async def test_translated_name_finds_the_spot_and_shows_both_names(client, database):
    spot = await create_spot(database, name="Faro de Formentor", source_lang="es")
    await add_translated_names(database, spot, en="Formentor Lighthouse")

    response = await client.get("/spots", params={"q": "lighthouse"})

    [item] = response.json()["items"]
    assert item["name"] == "Faro de Formentor"
    assert item["match"] == {"text": "Formentor Lighthouse", "start": 10, "end": 20}


async def test_original_name_is_preferred_to_a_translation(client, database):
    spot = await create_spot(database, name="Torre de Belém", source_lang="pt")
    await add_translated_names(database, spot, es="Torre de Belén")

    response = await client.get("/spots", params={"q": "torre"})

    assert [item["match"]["text"] for item in response.json()["items"]] == ["Torre de Belém"]


async def test_new_translation_keeps_earlier_ones(client, database):
    spot = await create_spot(database, name="Faro", source_lang="es")
    await add_translated_names(database, spot, en="Lighthouse")

    await add_translated_names(database, spot, ja="灯台")

    assert await list_names(client, q="lighthouse") == ["Faro"]


async def test_rename_drops_translated_names(client, database):
    spot = await create_spot(database, name="Faro", source_lang="es")
    await add_translated_names(database, spot, en="Lighthouse")

    await change_spot(database, spot, name="Playa")

    assert await list_names(client, q="lighthouse") == []


async def test_restored_spot_keeps_its_translated_names(client, database):
    spot = await create_spot(database, name="Faro", source_lang="es")
    await add_translated_names(database, spot, en="Lighthouse")

    await change_spot_status(database, spot, ContentStatus.HIDDEN)
    await change_spot_status(database, spot, ContentStatus.ACTIVE)

    assert await list_names(client, q="lighthouse") == ["Faro"]


@pytest.mark.parametrize("query", ["a" * 101, "tower\x00"])
async def test_invalid_query_names_the_field(client, query):
    response = await client.get("/spots", params={"q": query})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["q"])


async def test_cursor_of_another_query_is_refused(client, database):
    await create_spots(database, [{"name": "Arch"}] * 21)
    cursor = (await client.get("/spots?q=arch")).json()["nextCursor"]

    response = await client.get("/spots", params={"q": "tower", "cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])
