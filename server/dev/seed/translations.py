"""Fills the translation cache from the model-written files in data/translations/<language>.toml."""

import tomllib
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.spot_data import load_seed_spots
from standpoint.translation.languages import APP_LANGUAGES
from standpoint.translation.service import store_translation
from standpoint.translation.source import TEXT_FIELDS, create_source_text

TRANSLATION_DATA_DIRECTORY = Path(__file__).parent / "data" / "translations"


async def seed_translations(session: AsyncSession) -> None:
    spots_by_key = {spot.key: spot for spot in load_seed_spots()}
    for language in APP_LANGUAGES:
        path = TRANSLATION_DATA_DIRECTORY / f"{language}.toml"
        for key, texts in tomllib.loads(path.read_text(encoding="utf-8")).items():
            spot = spots_by_key[key]
            source_texts = spot.model_dump(include=set(TEXT_FIELDS))
            source = create_source_text(spot.id, spot.source_lang, source_texts)
            await store_translation(session, source, language, texts)
