"""Translates whole texts with one provider call, and checks the reply."""

from collections.abc import Mapping

import regex

from standpoint.core.errors import UnavailableError
from standpoint.translation.placeholders import MaskedLine, mask_literals, restore_literals
from standpoint.translation.provider import FailureCode, TranslationProvider

# One line without its indentation, list marker and trailing space. Line breaks, and all else
# between two matches, never reach the provider and so cannot change.
LINE_PATTERN = regex.compile(
    r"(?:[-*•・][ \t]+)?\K\S(?:[^\n\r\v\f\x85\u2028\u2029]*\S)?",
)


async def translate_texts(
    provider: TranslationProvider, texts: Mapping[str, str], source: str, target: str
) -> dict[str, str]:
    """Return the translation of each value of `texts` under its key, or raise for all of them."""
    lines = [line for text in texts.values() for line in LINE_PATTERN.findall(text)]
    masked_lines = {line: mask_literals(line) for line in lines}
    prose_lines = {line: masked for line, masked in masked_lines.items() if masked.has_words}
    translations = await translate_masked_lines(provider, [*prose_lines.values()], source, target)
    translations_by_line = dict(zip(prose_lines, translations, strict=True))
    return {
        key: LINE_PATTERN.sub(lambda match: translations_by_line.get(match[0], match[0]), text)
        for key, text in texts.items()
    }


async def translate_masked_lines(
    provider: TranslationProvider, lines: list[MaskedLine], source: str, target: str
) -> list[str]:
    if not lines:
        return []
    replies = await provider.translate_lines([line.text for line in lines], source, target)
    # A reply stays on one line, and PostgreSQL cannot store NUL.
    translations = [" ".join(reply.replace("\0", "").splitlines()).strip() for reply in replies]
    if len(translations) != len(lines) or not all(translations):
        raise UnavailableError(
            FailureCode.MALFORMED,
            f"expected {len(lines)} non-empty lines, got {sum(map(bool, translations))}",
        )
    return [
        restore_literals(line, translation)
        for line, translation in zip(lines, translations, strict=True)
    ]
