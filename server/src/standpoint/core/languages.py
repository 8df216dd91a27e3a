from collections.abc import Mapping
from typing import TypeVar

DEFAULT_LANGUAGE = "en"

Texts = TypeVar("Texts")


def select_texts(texts_by_language: Mapping[str, Texts], language: str) -> Texts:
    """Ignore the subtags of `language`, and fall back to `DEFAULT_LANGUAGE`."""
    return texts_by_language.get(language.partition("-")[0], texts_by_language[DEFAULT_LANGUAGE])
