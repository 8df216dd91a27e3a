import pytest

from standpoint.translation.factory import create_translation_provider
from standpoint.translation.libretranslate import LibreTranslateProvider


def test_no_provider_is_the_default(settings):
    assert create_translation_provider(settings) is None


def test_settings_select_libretranslate(settings):
    settings.translation_provider = "libretranslate"
    settings.libretranslate_url = "http://translate.test"

    assert isinstance(create_translation_provider(settings), LibreTranslateProvider)


@pytest.mark.parametrize(
    ("provider_name", "expected_message"),
    [("libretranslate", "LIBRETRANSLATE_URL"), ("apertium", "on PATH")],
)
def test_incomplete_setup_exits_with_the_reason(
    settings, monkeypatch, tmp_path, provider_name, expected_message
):
    monkeypatch.setenv("PATH", str(tmp_path))
    settings.translation_provider = provider_name

    with pytest.raises(SystemExit, match=expected_message):
        create_translation_provider(settings)
