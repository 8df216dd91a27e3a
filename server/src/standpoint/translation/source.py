"""The text of a spot at one moment, and which cache entries are valid for it."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from standpoint.spots.models import Spot
from standpoint.translation.languages import normalize_language
from standpoint.translation.models import CachedField
from standpoint.translation.schemas import SpotTexts

TEXT_FIELDS = tuple(SpotTexts.model_fields)


@dataclass(frozen=True)
class SourceText:
    spot_id: UUID
    language: str
    # Non-empty texts by field name.
    texts: Mapping[str, str]

    def compute_digest(self, field_name: str) -> str:
        return hashlib.sha256(f"{self.language}\n{self.texts[field_name]}".encode()).hexdigest()

    def select_valid_texts(self, cached_fields: Mapping[str, CachedField]) -> dict[str, str]:
        """Return the cached translations that were made from the present texts."""
        return {
            name: field["text"]
            for name, field in cached_fields.items()
            if name in self.texts and field["source_digest"] == self.compute_digest(name)
        }

    def is_covered_by(self, translated_texts: Mapping[str, str]) -> bool:
        return self.texts.keys() <= translated_texts.keys()


def create_source_text(spot_id: UUID, source_lang: str, texts: Mapping[str, str]) -> SourceText:
    non_empty_texts = {name: text for name, text in texts.items() if text}
    return SourceText(spot_id, normalize_language(source_lang), non_empty_texts)


def read_source_text(spot: Spot, field_names: tuple[str, ...] = TEXT_FIELDS) -> SourceText:
    texts = {name: getattr(spot, name) for name in field_names}
    return create_source_text(spot.id, spot.source_lang, texts)
