import shutil
import sys

from standpoint.core.settings import Settings
from standpoint.translation import apertium
from standpoint.translation.libretranslate import LibreTranslateProvider
from standpoint.translation.provider import TranslationProvider


def create_translation_provider(settings: Settings) -> TranslationProvider | None:
    """Return the configured provider, or exit when it lacks what it needs to work."""
    match settings.translation_provider:
        case "libretranslate":
            url = settings.libretranslate_url or ""
            if not url.startswith(("http://", "https://")):
                sys.exit("TRANSLATION_PROVIDER=libretranslate needs an HTTP(S) LIBRETRANSLATE_URL")
            return LibreTranslateProvider(url, settings.libretranslate_api_key)
        case "apertium":
            if shutil.which(apertium.EXECUTABLE) is None:
                sys.exit("TRANSLATION_PROVIDER=apertium needs the apertium command on PATH")
            return apertium.ApertiumProvider()
        case None:
            return None
