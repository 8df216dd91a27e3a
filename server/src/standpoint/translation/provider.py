"""The interface of a translation engine, and the ways in which one fails."""

from collections.abc import Mapping, Sequence, Set
from enum import StrEnum
from typing import Protocol

from standpoint.core.errors import UnavailableError

# The target languages of each source language, in the codes of `normalize_language`.
LanguagePairs = Mapping[str, Set[str]]


class FailureCode(StrEnum):
    NOT_CONFIGURED = "translation_not_configured"
    TIMEOUT = "translation_timeout"
    BUSY = "translation_busy"
    FAILED = "translation_failed"
    MALFORMED = "translation_malformed"


def create_timeout_error(timeout_seconds: float) -> UnavailableError:
    return UnavailableError(
        FailureCode.TIMEOUT, f"the translation provider did not reply in {timeout_seconds} s"
    )


class TranslationProvider(Protocol):
    """Both methods raise `UnavailableError` with a `FailureCode`."""

    async def list_language_pairs(self) -> LanguagePairs: ...

    async def translate_lines(self, lines: Sequence[str], source: str, target: str) -> list[str]:
        """Translate non-empty `lines` in order. `source` and `target` are a listed pair."""
        ...
