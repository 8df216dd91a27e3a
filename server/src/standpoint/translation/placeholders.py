"""Replaces the literals of one line with placeholders, and puts them back into its translation."""

from dataclasses import dataclass

import regex

from standpoint.core.errors import UnavailableError
from standpoint.translation.literals import (
    LITERAL_PATTERN,
    PLACEHOLDER_FORMAT,
    PLACEHOLDER_PATTERN,
    SPACED_SCRIPT_PATTERN,
)
from standpoint.translation.provider import FailureCode


@dataclass(frozen=True)
class MaskedLine:
    text: str
    # Indexed by the number in each placeholder.
    literals: tuple[str, ...]

    @property
    def has_words(self) -> bool:
        return any(character.isalpha() for character in PLACEHOLDER_PATTERN.sub("", self.text))


def mask_literals(line: str) -> MaskedLine:
    literals: list[str] = []

    def create_placeholder(match: regex.Match[str]) -> str:
        placeholder = PLACEHOLDER_FORMAT.format(index=len(literals))
        literals.append(match[0])
        # Without a space, "sunset😍" would become one unknown word and stay untranslated.
        if match.start() > 0 and SPACED_SCRIPT_PATTERN.match(line[match.start() - 1]):
            placeholder = f" {placeholder}"
        if SPACED_SCRIPT_PATTERN.match(line, match.end()):
            placeholder = f"{placeholder} "
        return placeholder

    return MaskedLine(LITERAL_PATTERN.sub(create_placeholder, line), tuple(literals))


def restore_literals(line: MaskedLine, translation: str) -> str:
    """Raise `UnavailableError` unless `translation` holds each placeholder exactly once."""
    indexes = [match["index"] for match in PLACEHOLDER_PATTERN.finditer(translation)]
    literals_by_index = {str(index): literal for index, literal in enumerate(line.literals)}
    if sorted(indexes) != sorted(literals_by_index):
        raise UnavailableError(
            FailureCode.MALFORMED,
            f"expected each of {len(line.literals)} placeholders once, got {len(indexes)} in all",
        )
    return PLACEHOLDER_PATTERN.sub(lambda match: literals_by_index[match["index"]], translation)
