import pytest
from hypothesis import given
from hypothesis import strategies as st

from standpoint.core.errors import UnavailableError
from standpoint.translation.placeholders import mask_literals, restore_literals
from standpoint.translation.texts import translate_texts
from tests.fakes.translation import FakeTranslationProvider

LITERALS = [
    *("f/8", "F2.8", "f/2,8", "ƒ/4-5.6", "1/250s", "1/2000 s", "30s", "24-70mm", "24–70 mm"),
    *("ISO 100", "iso3200", "ND1000", "+0.7 EV", "5600K"),
    *("06:30", "6:30 pm", "9:00-17:30", "6am", "18h30"),
    *("35.0116, 135.7681", "-33.85,151.21", "51°30'26\"N 0°7'39\"W", "48.8584° N, 2.2945° E"),
    *("https://example.com/a_b?c=1&d=2#e", "https://example.com/wiki/Tower_(London)"),
    *("www.example.com", "maps.example.de/xYz", "ana@example.org", "@ana.photo", "#sunset"),
    *("😍", "👨‍👩‍👧", "👍🏽", "🇯🇵", "1️⃣", "❤️", "Zxq7x"),
]


async def translate_with_reply(text, create_reply):
    provider = FakeTranslationProvider()
    provider.create_reply = lambda lines, _: create_reply(lines)
    return (await translate_texts(provider, {"tips": text}, "en", "es"))["tips"]


@pytest.mark.parametrize("literal", LITERALS)
def test_literal_in_a_sentence_is_masked_whole(literal):
    line = mask_literals(f"Try ({literal}), then {literal}.")

    assert (line.text, line.literals) == ("Try (Zxq0x), then Zxq1x.", (literal, literal))


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("70–200mmと三脚をF2.8で7:00前に", "Zxq0xと三脚をZxq1xでZxq2x前に"),
        ("地図はhttps://example.com/mapを参照", "地図はZxq0xを参照"),
        ("参照：https://example.com/wiki/千本鳥居。", "参照：Zxq0x。"),
        ("sunset😍wow", "sunset Zxq0x wow"),
        ("a 24-70mm f/2.8 lens", "a Zxq0x lens"),
    ],
)
def test_literal_is_separated_from_the_words_beside_it(text, expected_text):
    assert mask_literals(text).text == expected_text


@pytest.mark.parametrize(
    "text", ["Built in the 1920s", "5 stops in 2 hours", "3 amigos", "and/or", "The end.Come back"]
)
def test_prose_is_not_masked(text):
    assert mask_literals(text).literals == ()


def test_placeholder_gives_uncased_text_neither_case():
    text = mask_literals("35mmで撮ります").text

    assert not text.isupper()
    assert not text.islower()


@given(st.lists(st.sampled_from(LITERALS) | st.text(max_size=6)).map("".join))
def test_masking_and_restoring_changes_nothing_but_spaces(text):
    line = mask_literals(text)

    assert restore_literals(line, line.text).replace(" ", "") == text.replace(" ", "")


async def test_line_breaks_indentation_and_list_markers_are_kept():
    text = "one\r\n\r\n- two  \n\n\n  * three\u2028four"

    translation = await translate_with_reply(text, lambda lines: [*map(str.upper, lines)])

    assert translation == text.upper()


async def test_reordered_and_lowercased_placeholders_are_restored():
    translation = await translate_with_reply("Use f/8 at ISO 100", lambda _: ["a zxq1x usa ZXQ0X"])

    assert translation == "a ISO 100 usa f/8"


async def test_text_without_words_needs_no_provider_call():
    provider = FakeTranslationProvider()

    texts = await translate_texts(provider, {"tips": "f/8, 1/250s 😍\n06:30"}, "en", "es")

    assert (texts, provider.calls) == ({"tips": "f/8, 1/250s 😍\n06:30"}, [])


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(["Usa", "Dos"], id="lost placeholder"),
        pytest.param(["Usa Zxq0x Zxq0x", "Dos"], id="repeated placeholder"),
        pytest.param(["Usa Zxq0x", "Dos Zxq1x"], id="invented placeholder"),
        pytest.param(["Usa Zxq0x"], id="lost line"),
        pytest.param(["Usa Zxq0x", " "], id="blank line"),
        pytest.param(["Usa Zxq0x", "Dos", "Tres"], id="extra line"),
    ],
)
async def test_incomplete_reply_is_a_failure(reply):
    with pytest.raises(UnavailableError) as error:
        await translate_with_reply("Use f/8\nTwo", lambda _: reply)

    assert error.value.code == "translation_malformed"
