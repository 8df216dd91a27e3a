"""Runs the client, through the API, against the replies that LibreTranslate 1.11 can give."""

import json
from dataclasses import dataclass, field

import httpx
import pytest
from pydantic import SecretStr

from standpoint.translation.libretranslate import LibreTranslateProvider
from tests.factories.spots import create_spot

LANGUAGE_CODES = ["en", "es", "ja", "pt", "pt-BR", "zh-Hans", "zh-Hant"]
LANGUAGES = [{"code": code, "name": code, "targets": LANGUAGE_CODES} for code in LANGUAGE_CODES]


@dataclass
class FakeLibreTranslate:
    # A response or an exception, by path.
    replies: dict = field(default_factory=dict)
    requests: list = field(default_factory=list)

    def handle_request(self, request):
        self.requests.append(request)
        reply = self.replies[request.url.path]
        if isinstance(reply, Exception):
            raise reply
        return reply

    def set_translations(self, *lines):
        self.replies["/translate"] = httpx.Response(200, json={"translatedText": lines})

    def get_last_body(self):
        return json.loads(self.requests[-1].content)


@pytest.fixture
def server():
    server = FakeLibreTranslate({"/languages": httpx.Response(200, json=LANGUAGES)})
    server.set_translations("Puente de la Torre")
    return server


@pytest.fixture
def api_key():
    return None


@pytest.fixture
def translation_provider(server, api_key):
    transport = httpx.MockTransport(server.handle_request)
    return LibreTranslateProvider("http://translate.test", api_key, transport)


@pytest.fixture
async def spot(database):
    return await create_spot(database)


async def test_sends_one_array_with_an_explicit_source(database, server, translate_spot):
    spot = await create_spot(database, tips="Use f/8\nArrive early")
    server.set_translations("Puente de la Torre", "Usa Zxq0x", "Llega pronto")

    body = (await translate_spot(spot, "es")).json()

    assert server.get_last_body() == {
        "q": ["Tower Bridge", "Use Zxq0x", "Arrive early"],
        "source": "en",
        "target": "es",
        "format": "text",
    }
    assert (body["name"], body["tips"]) == ("Puente de la Torre", "Usa f/8\nLlega pronto")


@pytest.mark.parametrize("api_key", [SecretStr("test-key")])
async def test_sends_the_api_key_when_one_is_set(server, translate_spot, spot):
    await translate_spot(spot, "es")

    assert server.get_last_body()["api_key"] == "test-key"


@pytest.mark.parametrize(
    ("lang", "expected_code"),
    [
        ("zh-CN", "zh-Hans"),
        ("zh", "zh-Hans"),
        ("zh-TW", "zh-Hant"),
        ("pt-BR", "pt-BR"),
        ("pt-PT", "pt"),
    ],
)
async def test_sends_the_servers_own_code(server, translate_spot, spot, lang, expected_code):
    await translate_spot(spot, lang)

    assert server.get_last_body()["target"] == expected_code


async def test_lowercased_reply_keeps_the_case_of_literals(database, server, translate_spot):
    spot = await create_spot(database, name="pier at ISO 100")
    server.set_translations("muelle a zxq0x")

    response = await translate_spot(spot, "es")

    assert response.json()["name"] == "muelle a ISO 100"


async def test_ideographic_full_stop_is_replaced_in_english(database, server, translate_spot):
    spot = await create_spot(database, name="静かな寺。", source_lang="ja")
    server.set_translations("A quiet temple。")

    response = await translate_spot(spot, "en")

    assert response.json()["name"] == "A quiet temple."


async def test_language_list_is_requested_once(server, translate_spot, spot):
    await translate_spot(spot, "es")
    await translate_spot(spot, "ja")

    paths = [request.url.path for request in server.requests]
    assert paths == ["/languages", "/translate", "/translate"]


async def test_unlisted_language_is_refused(translate_spot, spot):
    response = await translate_spot(spot, "de")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_language")


@pytest.mark.parametrize("path", ["/languages", "/translate"])
@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [
        (httpx.Response(400, json={"error": "Solicitud no válida"}), "translation_failed"),
        (httpx.Response(403, json={"error": "Clave no válida"}), "translation_failed"),
        (httpx.Response(429, json={"error": "Más despacio"}), "translation_busy"),
        (httpx.Response(500, json={"error": "No se puede traducir"}), "translation_failed"),
        (httpx.ReadTimeout("timed out"), "translation_timeout"),
        (httpx.ConnectError("refused"), "translation_failed"),
        (httpx.Response(200, text="<html>"), "translation_malformed"),
        (httpx.Response(200, json={"translatedText": "Puente"}), "translation_malformed"),
        (httpx.Response(200, json={"translatedText": [None]}), "translation_malformed"),
        (httpx.Response(200, json={"translatedText": []}), "translation_malformed"),
    ],
)
async def test_failure_is_a_503_with_its_own_code(
    server, translate_spot, spot, path, reply, expected_code
):
    server.replies[path] = reply

    response = await translate_spot(spot, "es")

    assert (response.status_code, response.json()["code"]) == (503, expected_code)
