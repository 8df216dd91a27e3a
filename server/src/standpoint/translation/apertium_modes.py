"""Plans which Apertium modes translate one language into another."""

import re
from collections.abc import Iterable
from itertools import product

# A mode is named after its direction: "eng-spa", "fr-es". Variants ("spa-eng_US") do not match.
MODE_PATTERN = re.compile(r"(?P<source>[a-z]{2,3})-(?P<target>[a-z]{2,3})")
# The language with the most pairs, and so the one that joins the others.
PIVOT_LANGUAGE = "es"
# Newer pairs use ISO 639-3 codes. One that is not listed here is used as it is.
TWO_LETTER_CODES = {
    "afr": "af", "arg": "an", "bel": "be", "bre": "br", "bul": "bg", "cat": "ca", "dan": "da",
    "eng": "en", "epo": "eo", "eus": "eu", "fra": "fr", "glg": "gl", "hin": "hi", "ind": "id",
    "isl": "is", "ita": "it", "mkd": "mk", "nld": "nl", "nno": "nn", "nob": "nb", "oci": "oc",
    "pol": "pl", "por": "pt", "ron": "ro", "rus": "ru", "slv": "sl", "spa": "es", "swe": "sv",
    "ukr": "uk", "urd": "ur", "zlm": "ms",
}  # fmt: skip

ModeChains = dict[tuple[str, str], list[str]]


def plan_mode_chains(installed_modes: Iterable[str]) -> ModeChains:
    """Return the modes to run in order for each (source, target), preferring a direct one."""
    direct_chains: ModeChains = {}
    for mode in installed_modes:
        if match := MODE_PATTERN.fullmatch(mode):
            source, target = (TWO_LETTER_CODES.get(code, code) for code in match.groups())
            direct_chains[source, target] = [mode]
    pivot_chains = {
        (source, target): direct_chains[source, first_target] + direct_chains[second_source, target]
        for (source, first_target), (second_source, target) in product(direct_chains, repeat=2)
        if first_target == second_source == PIVOT_LANGUAGE and source != target
    }
    return pivot_chains | direct_chains
