from standpoint.core.settings import Settings
from standpoint.translation.provider import TranslationProvider


def create_translation_provider(settings: Settings) -> TranslationProvider | None:
    return None
