"""Matches the parts of a text that a translation must reproduce character for character."""

import regex

# Mixed case: LibreTranslate converts a whole reply to upper or lower case when every cased letter
# of the source has that case, and in Chinese or Japanese text a placeholder has the only ones.
PLACEHOLDER_FORMAT = "Zxq{index}x"
PLACEHOLDER = r"(?i:zxq(?P<index>\d+)x)"

# Chinese and Japanese put no space around a literal, so `\b` would miss it.
CJK = r"\p{Han}\p{scx=Hiragana}\p{scx=Katakana}"
TOKEN_START = rf"(?<![\w--[{CJK}]])"
TOKEN_END = rf"(?![\w--[{CJK}]])"

NUMBER = r"\d{1,6}(?:[.,]\d{1,3})?"
DASH = r"\s?[-–—~〜～]\s?"
RANGE = rf"{NUMBER}(?:{DASH}{NUMBER})?"

CAMERA_SETTINGS = [
    rf"[fFƒ]/?{RANGE}",
    r"\d{1,2}/\d{1,5}(?:\s?(?:s|sec)|th)?",
    rf"{RANGE}\s?(?i:mm)",
    r"\d{1,3}(?:[.,]\d)?\s?s(?!['’])",
    rf"(?i:ISO)\s?{RANGE}",
    rf"(?i:G?ND)\s?{NUMBER}",
    rf"[-+−±]?{NUMBER}(?:/\d)?\s?EV|EV\s?[-+−±]?{NUMBER}",
    r"\d{4}\s?K",
]

MERIDIEM = r"(?i:[ap]\.m\.|[ap]m)"
CLOCK_TIME = rf"\d{{1,2}}(?:[:：]\d\d){{1,2}}(?:\s?{MERIDIEM})?"
TIMES = [
    rf"{CLOCK_TIME}(?:{DASH}{CLOCK_TIME})?",
    rf"\d{{1,2}}(?:\.\d\d)?(?:{DASH}\d{{1,2}})?\s?{MERIDIEM}",
    r"\d{1,2}\s?h(?:\s?[0-5]\d)?",
]

DEGREES = (
    r"[-−]?\d{1,3}(?:\.\d{1,15})?\s?[°º]"
    r"""(?:\s?\d{1,2}(?:\.\d{1,6})?['′’](?:\s?\d{1,2}(?:\.\d{1,6})?(?:["″”]|''))?)?"""
)
DECIMAL_DEGREES = r"[-−]?\d{1,3}\.\d{1,15}"
HEMISPHERE = rf"\s?[NSEWO]{TOKEN_END}"
COORDINATE = rf"(?:{DEGREES}|{DECIMAL_DEGREES})(?:{HEMISPHERE})?"
COORDINATES = [rf"{COORDINATE}(?:,\s?|\s){COORDINATE}", rf"{DEGREES}(?:{HEMISPHERE})?"]

# A CJK word belongs to a URL only at the start of a path segment or value. Anywhere else it is
# the sentence that continues without a space.
URL_CHARACTER = rf"[[\w\-.~:/?#@!$&'*+,;=%|\[\]]--[{CJK}]]"
URL_PART = rf"(?:{URL_CHARACTER}|\({URL_CHARACTER}*\)|(?<=[/=#_])[[{CJK}]&&\w]+)"
URL_END = r"(?<![.,:;!?'\]])"
DOMAIN = r"(?:[A-Za-z0-9-]{1,63}\.){1,5}"
COMMON_TLDS = "com|org|net|info|gov|edu|io|app|co|gl|ly|eu|uk|jp|cn|fr|ch|nz|au"
ADDRESSES = [
    rf"(?i:https?://|www\.){URL_PART}+{URL_END}",
    rf"[A-Za-z0-9._+-]{{1,64}}@{DOMAIN}[A-Za-z]{{2,24}}",
    rf"{DOMAIN}[a-z]{{2,24}}/{URL_PART}*{URL_END}",
    rf"{DOMAIN}(?:{COMMON_TLDS})",
    r"[#@]\w(?:[\w.]*\w)?",
]

# `\X` extends the match over skin tones, joiners and the second letter of a flag.
EMOJI = r"(?=\p{Extended_Pictographic}|\p{Regional_Indicator}|[0-9#*]\uFE0F?\u20E3)\X"

TOKENS = "|".join([*ADDRESSES, *COORDINATES, *TIMES, *CAMERA_SETTINGS])
# Text that looks like a placeholder is a literal too, so that it cannot collide with one.
LITERAL = rf"(?:{EMOJI}|{TOKEN_START}(?:{TOKENS}){TOKEN_END}|{PLACEHOLDER})"

# Consecutive literals ("24-70mm f/2.8") form one match: fewer placeholders, fewer to lose.
LITERAL_PATTERN = regex.compile(rf"{LITERAL}(?:\s?{LITERAL})*", regex.VERSION1)
PLACEHOLDER_PATTERN = regex.compile(PLACEHOLDER)
SPACED_SCRIPT_PATTERN = regex.compile(rf"[\w--[{CJK}]]", regex.VERSION1)
