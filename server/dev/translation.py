from standpoint.translation.provider import TranslationProvider


def find_installed_translation_provider() -> TranslationProvider | None:
    return None
