import pytest
from hypothesis import given
from hypothesis import strategies as st

from standpoint.spots.geohash_grid import BoundingBox, choose_grid, encode_integer_geohash

GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
latitudes, longitudes = st.floats(-90, 90), st.floats(-180, 180)


@pytest.mark.parametrize(
    ("lat", "lng", "geohash"),
    [(57.64911, 10.40744, "u4pruydqq"), (-90, -180, "000000000"), (90, 180, "zzzzzzzzz")],
)
def test_integer_geohash_has_the_bits_of_the_text_form(lat, lng, geohash):
    bits = "".join(f"{GEOHASH_ALPHABET.index(character):05b}" for character in geohash)

    assert encode_integer_geohash(lat, lng) == int(bits, 2)


@given(west=longitudes, east=longitudes, edges=st.lists(latitudes, min_size=2, max_size=2))
def test_cells_cover_the_corners_of_any_box_within_the_limit(west, east, edges):
    box = BoundingBox(west, min(edges), east, max(edges))
    grid = choose_grid(box, 400)

    cells = grid.list_cells(box)

    corners = [encode_integer_geohash(lat, lng) for lat in edges for lng in (west, east)]
    assert {corner - corner % grid.cell_range_length for corner in corners} <= set(cells)
    assert len(cells) <= 400
