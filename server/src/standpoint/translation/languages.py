"""Reduces BCP 47 language tags to the codes that the cache and the providers share."""

from standpoint.translation.provider import LanguagePairs

APP_LANGUAGES = ("en", "es", "ja", "zh")

TRADITIONAL_CHINESE_SUBTAGS = {"hant", "tw", "hk", "mo"}
# Codes that devices report for a language whose current code differs.
LANGUAGE_ALIASES = {"iw": "he", "in": "id", "no": "nb", "fil": "tl"}
# A provider that lacks the key serves it with the value.
INTERCHANGEABLE_LANGUAGES = {"pt-BR": "pt", "pt": "pt-BR"}


def normalize_language(tag: str) -> str:
    """Drop the region and script, except for `zh-Hant` and `pt-BR`, which have their own models."""
    language, *subtags = tag.lower().split("-")
    if language == "zh" and "hans" not in subtags and TRADITIONAL_CHINESE_SUBTAGS & {*subtags}:
        return "zh-Hant"
    if language == "pt" and "br" in subtags:
        return "pt-BR"
    return LANGUAGE_ALIASES.get(language, language)


def list_equivalent_languages(language: str) -> list[str]:
    return [language, INTERCHANGEABLE_LANGUAGES.get(language, language)]


def is_same_language(language: str, other_language: str) -> bool:
    return other_language in list_equivalent_languages(language)


def list_supported_targets(pairs: LanguagePairs, source: str) -> set[str]:
    return {
        target
        for equivalent_source in list_equivalent_languages(source)
        for target in pairs.get(equivalent_source, ())
    }


def find_supported_pair(pairs: LanguagePairs, source: str, target: str) -> tuple[str, str] | None:
    """Return the pair of `pairs` that translates `source` into `target`."""
    for equivalent_source in list_equivalent_languages(source):
        for equivalent_target in list_equivalent_languages(target):
            if equivalent_target in pairs.get(equivalent_source, ()):
                return equivalent_source, equivalent_target
    return None
