from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base


class WeatherSnapshot(Base):
    __tablename__ = "weather_snapshots"

    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    # The position of the report. The snapshot is ignored once the spot's differs.
    lat: Mapped[float]
    lng: Mapped[float]
    # A serialized `WeatherReport`.
    report: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    fetched_at: Mapped[datetime]
    viewed_at: Mapped[datetime] = mapped_column(index=True)
