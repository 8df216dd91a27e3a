from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.spot_data import load_seed_spots
from dev.seed.users import load_users_by_email
from standpoint.core.clock import get_current_time
from standpoint.spots.models import Spot
from standpoint.spots.service import insert_spot

# Leaves a time range in which later steps can backdate works, comments and revisions.
NEWEST_SPOT_AGE = timedelta(days=14)
CREATION_INTERVAL = timedelta(hours=31)


async def seed_spots(session: AsyncSession) -> None:
    users = await load_users_by_email(session)
    newest_created_at = get_current_time() - NEWEST_SPOT_AGE
    for index, seed_spot in enumerate(load_seed_spots()):
        created_at = newest_created_at - index * CREATION_INTERVAL
        spot = Spot(
            id=seed_spot.id,
            author_id=users[seed_spot.author_email].id,
            created_at=created_at,
            updated_at=created_at,
            **seed_spot.model_dump(exclude={"key", "rank", "author_email", "photos"}),
        )
        await insert_spot(session, spot)
