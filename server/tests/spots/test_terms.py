from hypothesis import given
from hypothesis import strategies as st

from standpoint.core.search_text import find_match_range, normalize_search_text
from standpoint.spots.terms import list_spot_terms

names = st.text("ab '鳥", min_size=1, max_size=10)


@given(name=names, translated_name=names, query=st.text("ab鳥", min_size=1, max_size=3))
def test_matching_spot_has_exactly_one_matching_term(name, translated_name, query):
    terms = list_spot_terms(name, {"en": translated_name})

    matching_terms = [
        term
        for term in terms
        if term.term.startswith(query) and term.min_query_length <= len(query)
    ]

    is_match = any(find_match_range(text, query) for text in (name, translated_name))
    assert len(matching_terms) == int(is_match)


@given(st.text(max_size=20))
def test_any_name_with_letters_matches_itself(name):
    query = normalize_search_text(name)

    assert not query or list_spot_terms(name, {})[0].term.startswith(query[:100])
