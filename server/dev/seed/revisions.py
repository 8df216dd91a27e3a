from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.spot_data import get_seed_spot_id
from dev.seed.users import MEMBER_EMAIL, USER_EMAIL, load_users_by_email
from standpoint.spots.models import Spot
from standpoint.spots.revision_models import SpotRevision

# Spot key, editor, field, and the text that the edit replaced with the seeded one.
SEED_EDITS = [
    ("vernazza", USER_EMAIL, "transport", "Regional train to Vernazza."),
    ("vernazza", MEMBER_EMAIL, "best_time", "Sunset."),
    ("glacier-point", MEMBER_EMAIL, "gear_advice", "Tripod and a wide lens."),
    ("tower-bridge", USER_EMAIL, "transport", "Tube to London Bridge."),
    ("landwasser-viaduct", USER_EMAIL, "best_time", ""),
]


async def seed_revisions(session: AsyncSession) -> None:
    users = await load_users_by_email(session)
    for key, editor_email, field_name, earlier_text in SEED_EDITS:
        spot = await session.get_one(Spot, get_seed_spot_id(key))
        spot.revision += 1
        spot.updated_at += timedelta(days=3)
        revision = SpotRevision(
            spot_id=spot.id,
            number=spot.revision,
            editor_id=users[editor_email].id,
            before={field_name: earlier_text},
            after={field_name: getattr(spot, field_name)},
            created_at=spot.updated_at,
        )
        session.add(revision)
