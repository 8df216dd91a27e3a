from uuid import uuid4

import pytest

from standpoint.core.errors import UnavailableError
from standpoint.core.models import ContentStatus
from standpoint.translation.provider import FailureCode
from tests.factories.spots import change_spot, change_spot_status, create_spot
from tests.factories.users import create_block, create_user


async def test_visitor_gets_each_field_under_its_own_name(translate_spot, spot):
    response = await translate_spot(spot, "en")

    assert response.json() == {
        "lang": "en",
        "sourceLang": "es",
        "revision": 0,
        "name": "en: Faro de Formentor",
        "description": "en: Sobre el acantilado",
        "gearAdvice": "en: Trípode",
        "transport": "",
        "bestTime": "",
        "tips": "",
        "notes": "",
    }


async def test_empty_fields_are_not_sent(translate_spot, spot, translation_provider):
    await translate_spot(spot, "en")

    expected_lines = ["Faro de Formentor", "Sobre el acantilado", "Trípode"]
    assert translation_provider.calls == [("es", "en", expected_lines)]


async def test_second_request_is_served_from_the_cache(translate_spot, spot, translation_provider):
    first_response = await translate_spot(spot, "en")

    second_response = await translate_spot(spot, "en-US")

    assert second_response.json() == first_response.json()
    assert len(translation_provider.calls) == 1


async def test_each_language_has_its_own_cache_entry(translate_spot, spot):
    await translate_spot(spot, "en")

    response = await translate_spot(spot, "ja")

    assert response.json()["name"] == "ja: Faro de Formentor"


async def test_edit_retranslates_only_the_changed_field(
    database, translate_spot, spot, translation_provider
):
    await translate_spot(spot, "en")
    await change_spot(database, spot, description="Junto al mar")

    body = (await translate_spot(spot, "en")).json()

    assert translation_provider.calls[1:] == [("es", "en", ["Junto al mar"])]
    assert (body["name"], body["description"]) == ("en: Faro de Formentor", "en: Junto al mar")


async def test_cleared_field_loses_its_translation(database, translate_spot, spot):
    await translate_spot(spot, "en")
    await change_spot(database, spot, gear_advice="")

    response = await translate_spot(spot, "en")

    assert response.json()["gearAdvice"] == ""


async def test_changed_source_language_retranslates_every_field(
    database, translate_spot, spot, translation_provider
):
    await translate_spot(spot, "ja")
    await change_spot(database, spot, source_lang="en")

    await translate_spot(spot, "ja")

    first_call, second_call = translation_provider.calls
    assert second_call == ("en", "ja", first_call[2])


async def test_stale_entry_is_not_served_when_the_provider_fails(
    database, translate_spot, spot, translation_provider
):
    await translate_spot(spot, "en")
    await change_spot(database, spot, description="Junto al mar")
    translation_provider.error = UnavailableError(FailureCode.FAILED, "status 500")

    response = await translate_spot(spot, "en")

    assert (response.status_code, response.json()["code"]) == (503, "translation_failed")


async def test_failure_is_not_cached(translate_spot, spot, translation_provider):
    translation_provider.error = UnavailableError(FailureCode.TIMEOUT, "no reply")
    await translate_spot(spot, "en")
    translation_provider.error = None

    response = await translate_spot(spot, "en")

    assert response.json()["name"] == "en: Faro de Formentor"


@pytest.mark.parametrize(
    ("lang", "expected_target"),
    [
        ("zh-CN", "zh"),
        ("zh-Hans-HK", "zh"),
        ("zh-TW", "zh-Hant"),
        ("es-419", "es"),
        ("pt-BR", "pt"),
    ],
)
async def test_regional_code_maps_to_the_providers(
    database, translate_spot, translation_provider, lang, expected_target
):
    spot = await create_spot(database, source_lang="en-GB")

    await translate_spot(spot, lang)

    assert translation_provider.calls == [("en", expected_target, ["Tower Bridge"])]


@pytest.mark.parametrize("lang", ["es", "es-MX"])
async def test_same_language_returns_the_original(translate_spot, spot, translation_provider, lang):
    response = await translate_spot(spot, lang)

    assert response.json()["name"] == "Faro de Formentor"
    assert translation_provider.calls == []


@pytest.mark.parametrize(
    ("lang", "expected_code"),
    [("xx", "unsupported_language"), ("Klingon", "invalid_input"), ("", "invalid_input")],
)
async def test_unknown_language_is_refused(translate_spot, spot, lang, expected_code):
    response = await translate_spot(spot, lang)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("translation_provider", [None])
async def test_without_a_provider_the_service_is_unavailable(translate_spot, spot):
    response = await translate_spot(spot, "en")

    assert (response.status_code, response.json()["code"]) == (503, "translation_not_configured")


async def test_requests_past_the_limit_are_refused(settings, translate_spot, spot):
    settings.client_translations_per_minute = 2

    statuses = [(await translate_spot(spot, "en")).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


@pytest.mark.parametrize("status", [ContentStatus.HIDDEN, ContentStatus.DELETED])
async def test_cached_translation_of_a_removed_spot_is_not_served(
    database, translate_spot, spot, status
):
    await translate_spot(spot, "en")
    await change_spot_status(database, spot, status)

    response = await translate_spot(spot, "en")

    assert response.status_code == 404


async def test_spot_of_a_blocked_user_is_not_found(database, translate_spot, sign_in):
    viewer, author = await create_user(database), await create_user(database)
    spot = await create_spot(database, author)
    await create_block(database, viewer, author)

    response = await translate_spot(spot, "es", await sign_in(viewer))

    assert response.status_code == 404


async def test_unknown_spot_is_not_found(client):
    response = await client.post(f"/spots/{uuid4()}/translate", json={"lang": "en"})

    assert response.status_code == 404
