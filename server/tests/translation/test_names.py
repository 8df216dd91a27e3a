import asyncio

import pytest

from standpoint.core.errors import UnavailableError
from standpoint.spots.models import Spot
from standpoint.translation.provider import FailureCode
from standpoint.translation.tasks import translate_pending_names
from tests.factories.spots import change_spot, create_spot

ENGLISH_NAMES = {"Faro de Formentor": "Formentor Lighthouse", "Cala Figuera": "Fig Tree Cove"}


@pytest.fixture
def run_task(database, providers):
    return lambda: translate_pending_names(database, providers)


@pytest.fixture
def english_only(translation_provider):
    translation_provider.pairs = {"es": {"en"}}
    translation_provider.create_reply = lambda lines, _: [
        ENGLISH_NAMES.get(line, line) for line in lines
    ]


async def load_spot(database, spot):
    async with database.open_session() as session:
        return await session.get(Spot, spot.id)


async def test_task_translates_a_new_name_into_the_apps_languages(database, spot, run_task):
    await run_task()

    translated_names = (await load_spot(database, spot)).translated_names
    assert translated_names == {code: f"{code}: Faro de Formentor" for code in ("en", "ja", "zh")}


@pytest.mark.usefixtures("english_only", "spot")
async def test_search_finds_a_translated_name_and_returns_both(run_task, search_spots):
    await run_task()

    [result] = await search_spots("lighthouse")

    assert result["name"] == "Faro de Formentor"
    assert result["match"]["text"] == "Formentor Lighthouse"


@pytest.mark.usefixtures("english_only")
async def test_readers_translation_makes_the_name_searchable(spot, translate_spot, search_spots):
    await translate_spot(spot, "en")

    assert len(await search_spots("lighthouse")) == 1


@pytest.mark.usefixtures("english_only")
async def test_rename_replaces_the_translated_terms(database, spot, run_task, search_spots):
    await run_task()
    await change_spot(database, spot, name="Cala Figuera")

    await run_task()

    assert await search_spots("lighthouse") == []
    assert len(await search_spots("cove")) == 1


@pytest.mark.usefixtures("english_only")
async def test_restored_name_is_searchable_again_from_the_cache(
    database, spot, run_task, search_spots, translation_provider
):
    await run_task()
    await change_spot(database, spot, name="Cala Figuera")
    await change_spot(database, spot, name="Faro de Formentor")

    await run_task()

    assert (len(await search_spots("lighthouse")), len(translation_provider.calls)) == (1, 1)


async def test_translated_spot_is_no_longer_pending(database, spot, run_task):
    await run_task()

    assert not (await load_spot(database, spot)).is_name_translation_pending


async def test_spot_in_an_unsupported_language_is_no_longer_pending(database, run_task):
    spot = await create_spot(database, source_lang="ko")

    await run_task()

    assert not (await load_spot(database, spot)).is_name_translation_pending


@pytest.mark.parametrize(
    ("code", "expected_is_pending"),
    [(FailureCode.TIMEOUT, True), (FailureCode.FAILED, True), (FailureCode.MALFORMED, False)],
)
async def test_only_a_transient_failure_leaves_the_spot_pending(
    database, spot, run_task, translation_provider, code, expected_is_pending
):
    translation_provider.error = UnavailableError(code, "failure")

    await run_task()

    assert (await load_spot(database, spot)).is_name_translation_pending == expected_is_pending


@pytest.mark.usefixtures("spot")
async def test_busy_provider_ends_the_run(database, run_task, translation_provider):
    await create_spot(database)
    translation_provider.error = UnavailableError(FailureCode.BUSY, "status 429")

    await run_task()

    assert len(translation_provider.calls) == 1


@pytest.mark.commits
async def test_spot_renamed_during_the_task_stays_pending(
    database, spot, run_task, translation_provider
):
    translation_provider.can_reply.clear()
    task = asyncio.create_task(run_task())
    await translation_provider.is_called.wait()

    await change_spot(database, spot, name="Cala Figuera")
    translation_provider.can_reply.set()
    await task

    stored_spot = await load_spot(database, spot)
    assert (stored_spot.is_name_translation_pending, stored_spot.translated_names) == (True, {})
