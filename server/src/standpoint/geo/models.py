"""GeoNames settlements. `importer` fills both tables once, and nothing else writes to them."""

from sqlalchemy import SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base

# Lower weight bounds of the size classes, largest first. The index is the class.
SIZE_CLASS_MIN_WEIGHTS = (500_000, 50_000, 5_000, 0)


class Settlement(Base):
    __tablename__ = "settlements"

    # The GeoNames id.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]


class SettlementTerm(Base):
    """A normalised name by which search finds a settlement.

    The key starts with `size_class`, so a short query reads only the largest settlements.
    `settlement_id` has no foreign key, whose row checks would dominate the import time.
    """

    __tablename__ = "settlement_terms"

    size_class: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    settlement_id: Mapped[int] = mapped_column(primary_key=True)
    # The population, reduced for an alternate name. Search ranks by it.
    weight: Mapped[int]
    is_alternate: Mapped[bool]
    # The names from which `term` derives, such as "Roma" and "Róma", separated by newlines.
    spellings: Mapped[str]
