"""Tests the handling of the Apertium process with scripts in place of the command."""

import pytest

from standpoint.core.errors import UnavailableError
from standpoint.translation.apertium import ApertiumProvider
from standpoint.translation.apertium_modes import plan_mode_chains


@pytest.fixture
def create_provider(tmp_path):
    def create_scripted_provider(command, **options):
        path = tmp_path / "apertium"
        path.write_text(f'#!/bin/sh\n[ "$1" = -l ] && echo eng-spa && exit\n{command}\n')
        path.chmod(0o755)
        return ApertiumProvider(str(path), **options)

    return create_scripted_provider


async def get_failure_code(provider):
    with pytest.raises(UnavailableError) as error:
        await provider.translate_lines(["one", "two"], "en", "es")
    return error.value.code


def test_modes_are_chained_through_spanish_unless_a_direct_one_exists():
    chains = plan_mode_chains(["eng-spa", "spa-eng_US", "eco-es-fr", "es-fr", "es-gl", "en-gl"])

    assert chains == {
        ("en", "es"): ["eng-spa"],
        ("es", "fr"): ["es-fr"],
        ("es", "gl"): ["es-gl"],
        ("en", "gl"): ["en-gl"],
        ("en", "fr"): ["eng-spa", "es-fr"],
    }


async def test_markers_and_stray_spaces_are_removed(create_provider):
    provider = create_provider("printf ' #Ir  al @puente .'")

    assert await provider.translate_lines(["Go to the bridge."], "en", "es") == ["Ir al puente."]


async def test_process_that_never_ends_is_a_timeout(create_provider):
    provider = create_provider("tail -f /dev/null | cat", timeout_seconds=0.3)

    assert await get_failure_code(provider) == "translation_timeout"


@pytest.mark.parametrize(
    ("command", "expected_code"),
    [("exit 1", "translation_failed"), ("printf uno", "translation_malformed")],
)
async def test_faulty_process_is_a_failure(create_provider, command, expected_code):
    assert await get_failure_code(create_provider(command)) == expected_code


async def test_missing_command_is_a_failure(tmp_path):
    provider = ApertiumProvider(str(tmp_path / "missing"))

    assert await get_failure_code(provider) == "translation_failed"
