from unittest.mock import AsyncMock

import pytest

from standpoint.core.errors import UnavailableError
from standpoint.core.models import ContentStatus
from standpoint.translation.provider import FailureCode
from tests.factories.spots import change_spot, change_spot_status


@pytest.fixture
def get_targets(client, spot):
    return lambda: client.get(f"/spots/{spot.id}/translation-targets")


async def test_lists_the_providers_targets_for_the_source(get_targets):
    response = await get_targets()

    assert response.json() == {"languages": ["de", "en", "ja", "zh"], "isProviderAvailable": True}


async def test_includes_a_cached_language_that_the_provider_lacks(
    get_targets, translate_spot, spot, translation_provider
):
    await translate_spot(spot, "ja")
    translation_provider.pairs = {"es": {"es", "en"}}

    response = await get_targets()

    assert response.json()["languages"] == ["en", "ja"]


async def test_omits_a_cached_language_that_an_edit_made_stale(
    database, get_targets, translate_spot, spot, translation_provider
):
    await translate_spot(spot, "ja")
    translation_provider.pairs = {}
    await change_spot(database, spot, tips="Madruga")

    response = await get_targets()

    assert response.json()["languages"] == []


async def test_lists_cached_languages_while_the_provider_fails(
    get_targets, translate_spot, spot, translation_provider
):
    await translate_spot(spot, "ja")
    error = UnavailableError(FailureCode.TIMEOUT, "no reply")
    translation_provider.list_language_pairs = AsyncMock(side_effect=error)

    response = await get_targets()

    assert response.json() == {"languages": ["ja"], "isProviderAvailable": False}


async def test_hidden_spot_is_not_found(database, get_targets, spot):
    await change_spot_status(database, spot, ContentStatus.HIDDEN)

    response = await get_targets()

    assert response.status_code == 404
