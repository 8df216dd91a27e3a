"""Tables derived from `spots` for search, the map and counts. `indexing` keeps them in step."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base, ContentStatus
from standpoint.spots.models import IS_ACTIVE, SpotType, create_list_indexes

# The position on the unit sphere. Euclidean distance between two of these orders as the
# great-circle distance does, also across the antimeridian and the poles.
UNIT_VECTOR_SQL = "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])"


class SpotFilterColumns:
    """Copies of the columns by which lists filter, so that a filter stays inside an index."""

    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    author_id: Mapped[UUID]
    type: Mapped[SpotType]
    country_code: Mapped[str] = mapped_column(Text(collation="C"))
    region: Mapped[str] = mapped_column(Text(collation="C"))
    status: Mapped[ContentStatus]


class SpotTerm(SpotFilterColumns, Base):
    """A name or translated name, normalised, from one word start on."""

    __tablename__ = "spot_terms"
    __table_args__ = tuple(
        create_list_indexes(
            "spot_terms", "rank", "term", "spot_id", include=["min_query_length", "language"]
        )
    )

    # Ends with a tab and the start of the whole name, which sorts equal terms alphabetically.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # 0 at the start of a name, 1 at a later word.
    rank: Mapped[int] = mapped_column(SmallInteger)
    # A shorter query matches a preferred term of this spot, so each query finds a spot once.
    min_query_length: Mapped[int] = mapped_column(SmallInteger)
    # The key in `Spot.translated_names`, or None for the original name.
    language: Mapped[str | None]


def create_geohash_index(*filter_columns: str) -> Index:
    other_columns = [name for name in ("type", "country_code") if name not in filter_columns]
    return Index(
        "_".join(["ix_spot_positions", *filter_columns, "cells"]),
        *filter_columns,
        "geohash",
        postgresql_include=["lat", "lng", "spot_id", "author_id", *other_columns],
        postgresql_where=text(f"{IS_ACTIVE.text} AND geohash IS NOT NULL"),
    )


def create_distance_index(
    name: str, *key_columns: str, where: str = "true", include: Sequence[str] = ()
) -> Index:
    return Index(
        f"ix_spot_positions_nearest{name}",
        *key_columns,
        text(UNIT_VECTOR_SQL),
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id", *include],
        postgresql_where=text(f"{IS_ACTIVE.text} AND {where}"),
    )


class SpotPosition(SpotFilterColumns, Base):
    """Apart from `spots`, so that a changing counter rewrites none of the spatial indexes.

    No column is nullable. An index's `IS NOT NULL` predicate is implied only by a query that
    filters on that column, which keeps the planner from choosing the index for other queries.
    """

    __tablename__ = "spot_positions"
    __table_args__ = (
        create_geohash_index(),
        create_geohash_index("type"),
        create_geohash_index("country_code"),
        create_geohash_index("country_code", "type"),
        create_geohash_index("region"),
        create_distance_index("_in_world"),
        # A scan of one partial index reads a quarter of the pages that a key column would need.
        *(create_distance_index(f"_{name}", where=f"type = '{name}'") for name in SpotType),
        create_distance_index("_in_country", "country_code", where="country_code IS NOT NULL"),
        create_distance_index(
            "_of_type_in_country",
            "country_code",
            "type",
            where="country_code IS NOT NULL AND type IS NOT NULL",
        ),
        create_distance_index(
            "_in_region", "region", where="region IS NOT NULL", include=["country_code", "type"]
        ),
        Index(None, "author_id", postgresql_include=["type", "status", "lat", "lng", "spot_id"]),
    )

    lat: Mapped[float]
    lng: Mapped[float]
    geohash: Mapped[int] = mapped_column(BigInteger)


class SpotCount(Base):
    """The active spots of one type in a region, a country (`region` is empty) or the world."""

    __tablename__ = "spot_counts"
    __table_args__ = (Index(None, "country_code"),)

    region: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    country_code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    type: Mapped[SpotType] = mapped_column(primary_key=True)
    spot_count: Mapped[int]
    south: Mapped[float | None]
    north: Mapped[float | None]
    west: Mapped[float | None]
    east: Mapped[float | None]
    # The same edges with longitudes in [0, 360), which are tighter across the antimeridian.
    shifted_west: Mapped[float | None]
    shifted_east: Mapped[float | None]
