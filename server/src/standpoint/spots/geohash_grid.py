"""Geohashes as integers, so that a cell of any size is one range of a B-tree index."""

import math
from dataclasses import dataclass

GEOHASH_PRECISION = 9
GEOHASH_BIT_COUNT = GEOHASH_PRECISION * 5
EARTH_RADIUS_M = 6_371_008.8


@dataclass(frozen=True)
class BoundingBox:
    """`west > east` crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @property
    def width(self) -> float:
        return self.east - self.west + (360 if self.west > self.east else 0)


@dataclass(frozen=True)
class Grid:
    """The cells that the first `bit_count` bits of a geohash define."""

    bit_count: int

    @property
    def column_count(self) -> int:
        return 1 << ((self.bit_count + 1) // 2)

    @property
    def row_count(self) -> int:
        return 1 << (self.bit_count // 2)

    @property
    def cell_range_length(self) -> int:
        """The number of consecutive geohashes in one cell."""
        return 1 << (GEOHASH_BIT_COUNT - self.bit_count)

    def find_column(self, lng: float) -> int:
        return min(int((lng + 180) / 360 * self.column_count), self.column_count - 1)

    def find_row(self, lat: float) -> int:
        return min(int((lat + 90) / 180 * self.row_count), self.row_count - 1)

    def list_cells(self, box: BoundingBox) -> list[int]:
        """Return the first geohash of each cell that intersects `box`, in ascending order."""
        last_column = self.find_column(box.east) + (self.column_count if box.west > box.east else 0)
        columns = range(self.find_column(box.west), last_column + 1)
        rows = range(self.find_row(box.south), self.find_row(box.north) + 1)
        # A geohash interleaves the bits of column and row, starting with the column.
        column_bits = {
            align_bits(column % self.column_count, self.column_count) for column in columns
        }
        row_bits = [align_bits(row, self.row_count) >> 1 for row in rows]
        return sorted(column | row for column in column_bits for row in row_bits)


def align_bits(index: int, index_count: int) -> int:
    """Move the bits of `index` to every second bit of a geohash, from its highest bit down."""
    spread_bits = int(f"{index:b}", base=4)
    return (spread_bits << (GEOHASH_BIT_COUNT + 1)) // index_count**2


def encode_integer_geohash(lat: float, lng: float) -> int:
    return Grid(GEOHASH_BIT_COUNT).list_cells(BoundingBox(lng, lat, lng, lat))[0]


def choose_grid(box: BoundingBox, max_cell_count: int) -> Grid:
    """Return the finest grid that covers a box of this size, at any position, within the limit."""
    for bit_count in range(1, GEOHASH_BIT_COUNT + 1):
        grid = Grid(bit_count)
        column_count = min(int(box.width / 360 * grid.column_count) + 2, grid.column_count)
        row_count = min(int((box.north - box.south) / 180 * grid.row_count) + 2, grid.row_count)
        if column_count * row_count > max_cell_count:
            return Grid(bit_count - 1)
    return Grid(GEOHASH_BIT_COUNT)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def enclose_circle(lat: float, lng: float, radius_m: float) -> BoundingBox:
    angle = radius_m / EARTH_RADIUS_M
    south, north = lat - math.degrees(angle), lat + math.degrees(angle)
    if south <= -90 or north >= 90:
        return BoundingBox(-180, max(south, -90), 180, min(north, 90))
    half_width = math.degrees(math.asin(min(math.sin(angle) / math.cos(math.radians(lat)), 1)))
    return BoundingBox(
        wrap_longitude(lng - half_width), south, wrap_longitude(lng + half_width), north
    )
