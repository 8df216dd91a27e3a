"""Runs the installed Apertium with its English-Spanish and French-Spanish pairs."""

import asyncio
import os
import shutil

import pytest
import uvloop

from standpoint.translation.apertium import EXECUTABLE, ApertiumProvider
from standpoint.translation.tasks import translate_pending_names
from tests.factories.spots import create_spot

pytestmark = pytest.mark.skipif(
    shutil.which(EXECUTABLE) is None and "CI" not in os.environ,
    reason="needs the packages apertium, apertium-eng-spa and apertium-fr-es",
)


@pytest.fixture
def translation_provider():
    return ApertiumProvider()


async def test_translates_each_field(database, translate_spot):
    spot = await create_spot(
        database,
        name="Puente del molino",
        description="El agua es verde.",
        tips="Hay niebla en invierno",
        source_lang="es",
    )

    body = (await translate_spot(spot, "en-US")).json()

    assert body["name"] == "Bridge of the mill"
    assert body["description"] == "The water is green."
    assert body["tips"] == "There is fog in winter"


async def test_pivots_through_spanish(database, translate_spot):
    spot = await create_spot(database, name="The white house")

    response = await translate_spot(spot, "fr")

    assert response.json()["name"] == "La maison blanche"


@pytest.mark.parametrize(("lang", "conjunction"), [("es", "y"), ("fr", "et")])
async def test_literals_and_line_breaks_come_through(database, translate_spot, lang, conjunction):
    template = (
        "24-70mm {0} f/8 {0} 1/250s {0} ISO 100 {0} ND1000\n\n\n"
        "- 6:30 am {0} 51.5055, -0.0754 {0} 👨‍👩‍👧\r\n"
        "https://example.com/the-house?a=1&b=2 {0} #house {0} @the.house"
    )
    spot = await create_spot(database, tips=template.format("and"))

    response = await translate_spot(spot, lang)

    assert response.json()["tips"] == template.format(conjunction)


async def test_stream_and_shell_syntax_stays_text(database, translate_spot):
    spot = await create_spot(database, tips="water [$(1)] ^2$ <3> {4} \\ `5` 6*7")

    response = await translate_spot(spot, "es")

    assert response.json()["tips"].lower() == "agua [$(1)] ^2$ <3> {4} \\ `5` 6*7"


async def test_curly_apostrophe_translates_like_a_straight_one(database, translate_spot):
    spot = await create_spot(database, tips="We don’t swim", notes="We don't swim")

    body = (await translate_spot(spot, "es")).json()

    assert body["tips"] == body["notes"] == "No nadamos"


async def test_word_that_apertium_drops_does_not_fail_the_spot(database, translate_spot):
    spot = await create_spot(database, notes="will")

    response = await translate_spot(spot, "es")

    assert response.json()["notes"] == "will"


async def test_japanese_is_not_available(database, translate_spot):
    response = await translate_spot(await create_spot(database), "ja")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_language")


async def test_new_spot_becomes_searchable_in_english(database, providers, search_spots):
    await create_spot(database, name="Faro de Cabo Vilán", source_lang="es")

    await translate_pending_names(database, providers)

    assert [item["name"] for item in await search_spots("lighthouse")] == ["Faro de Cabo Vilán"]


async def test_runs_on_the_event_loop_that_uvicorn_uses(translation_provider):
    translation = translation_provider.translate_lines(["El lago"], "es", "en")

    assert await asyncio.to_thread(uvloop.run, translation) == ["The lake"]
