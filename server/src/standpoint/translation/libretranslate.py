"""A client of the LibreTranslate HTTP API."""

import asyncio
import time
from collections.abc import Sequence
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, RootModel, SecretStr, ValidationError

from standpoint.core.errors import UnavailableError
from standpoint.core.schemas import ApiModel, LanguageCode
from standpoint.translation.languages import normalize_language
from standpoint.translation.provider import FailureCode, LanguagePairs, create_timeout_error

LANGUAGES_TIMEOUT_SECONDS = 5
TRANSLATE_TIMEOUT_SECONDS = 25
LANGUAGES_TTL_SECONDS = 600
IDEOGRAPHIC_FULL_STOP_LANGUAGES = {"ja", "zh", "zh-Hant"}

Reply = TypeVar("Reply", bound=BaseModel)


class Language(BaseModel):
    code: LanguageCode
    targets: list[LanguageCode]


class TranslateReply(ApiModel):
    translated_text: list[str]


def correct_full_stop(line: str, target: str) -> str:
    """LibreTranslate copies the source's last punctuation mark, whatever the target's script."""
    if line.endswith("。") and target not in IDEOGRAPHIC_FULL_STOP_LANGUAGES:
        return f"{line[:-1]}."
    return line


class LibreTranslateProvider:
    def __init__(
        self, url: str, api_key: SecretStr | None, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._url = url
        self._api_key = api_key
        self._transport = transport
        # Loading the certificate store blocks for tens of milliseconds, so it happens once.
        self._ssl_context = httpx.create_ssl_context()
        self._languages: list[Language] = []
        self._languages_expire_at = 0.0

    async def list_language_pairs(self) -> LanguagePairs:
        return {
            normalize_language(language.code): set(map(normalize_language, language.targets))
            for language in await self._list_languages()
        }

    async def translate_lines(self, lines: Sequence[str], source: str, target: str) -> list[str]:
        codes = {normalize_language(item.code): item.code for item in await self._list_languages()}
        body = {
            "q": lines,
            # "auto" detects one language for the whole array, and confuses Chinese with Korean.
            "source": codes.get(source, source),
            "target": codes.get(target, target),
            "format": "text",
        }
        if self._api_key:
            body["api_key"] = self._api_key.get_secret_value()
        reply = await self._request(
            "POST", "/translate", TranslateReply, TRANSLATE_TIMEOUT_SECONDS, body
        )
        return [correct_full_stop(line, target) for line in reply.translated_text]

    async def _list_languages(self) -> list[Language]:
        if time.monotonic() >= self._languages_expire_at:
            reply = await self._request(
                "GET", "/languages", RootModel[list[Language]], LANGUAGES_TIMEOUT_SECONDS
            )
            self._languages = reply.root
            self._languages_expire_at = time.monotonic() + LANGUAGES_TTL_SECONDS
        return self._languages

    async def _request(
        self, method: str, path: str, schema: type[Reply], timeout_seconds: int, body: object = None
    ) -> Reply:
        # A client's connections belong to one event loop, and each Celery task has its own loop.
        client = httpx.AsyncClient(
            base_url=self._url,
            transport=self._transport,
            verify=self._ssl_context,
            timeout=timeout_seconds,
        )
        try:
            # httpx times each read. This bounds the whole exchange.
            async with client, asyncio.timeout(timeout_seconds):
                response = await client.request(method, path, json=body)
        except (TimeoutError, httpx.TimeoutException) as error:
            raise create_timeout_error(timeout_seconds) from error
        except httpx.HTTPError as error:
            message = f"LibreTranslate {path} failed with {type(error).__name__}"
            raise UnavailableError(FailureCode.FAILED, message) from error

        # The error text is localised, so only the status tells the cases apart.
        if response.status_code != HTTPStatus.OK:
            is_busy = response.status_code == HTTPStatus.TOO_MANY_REQUESTS
            raise UnavailableError(
                FailureCode.BUSY if is_busy else FailureCode.FAILED,
                f"LibreTranslate {path} returned status {response.status_code}",
            )
        try:
            return schema.model_validate_json(response.content)
        except ValidationError:
            # The validation error quotes the reply, which holds users' text.
            message = f"LibreTranslate {path} returned a body that does not match its schema"
            raise UnavailableError(FailureCode.MALFORMED, message) from None
