import shutil

from standpoint.translation import apertium
from standpoint.translation.provider import TranslationProvider


def find_installed_translation_provider() -> TranslationProvider | None:
    return apertium.ApertiumProvider() if shutil.which(apertium.EXECUTABLE) else None
