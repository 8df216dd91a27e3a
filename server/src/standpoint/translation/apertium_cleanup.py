"""Removes the artefacts of Apertium's pipeline from a translated line."""

import regex

from standpoint.translation.literals import PLACEHOLDER

# Apertium puts these before a word that it could not analyse, transfer or generate.
MARKERS = "#@*"
# The first letter after a placeholder that opens a sentence. The English "I" is always a capital.
SECOND_WORD_INITIAL_PATTERN = regex.compile(rf"(?:^|[.!?] ){PLACEHOLDER}[ ,]+\K(?!I\b)\p{{L}}")


def clean_translation(translation: str, source_line: str) -> str:
    for marker in MARKERS:
        if marker not in source_line:
            translation = translation.replace(marker, "")
    # A dropped word leaves its space behind.
    translation = regex.sub(r" (?= |[.,](?: |$))", "", translation).strip()
    # A lone word with no counterpart ("will") vanishes. It stays, as an unknown word does.
    return restore_lowercase(translation, source_line) or source_line


def restore_lowercase(translation: str, source_line: str) -> str:
    """Apertium capitalises a sentence's first known word, even when a placeholder precedes it."""
    source_initials = SECOND_WORD_INITIAL_PATTERN.finditer(source_line)
    indexes = {match["index"] for match in source_initials if match[0].islower()}
    return SECOND_WORD_INITIAL_PATTERN.sub(
        lambda match: match[0].lower() if match["index"] in indexes else match[0], translation
    )
