"""Fills an empty development database with model-written sample data."""

from sqlalchemy import select

from dev.seed.collections import seed_collections
from dev.seed.comments import seed_comments
from dev.seed.dynamics import seed_dynamics
from dev.seed.messages import seed_messages
from dev.seed.moderation import seed_moderation
from dev.seed.reactions import seed_reactions
from dev.seed.revisions import seed_revisions
from dev.seed.spots import seed_spots
from dev.seed.translations import seed_translations
from dev.seed.users import seed_users
from dev.seed.works import seed_works
from standpoint.core.database import Database
from standpoint.media.store import MediaStore
from standpoint.users.models import User


async def seed_database_if_empty(database: Database, media_store: MediaStore) -> None:
    async with database.open_session() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        print("Seeding sample data...", flush=True)
        await seed_users(session)
        await seed_spots(session)
        await seed_revisions(session)
        await seed_translations(session)
        await seed_works(session, media_store)
        await seed_collections(session)
        await seed_dynamics(session, media_store)
        await seed_reactions(session)
        await seed_comments(session)
        await seed_messages(session)
        await seed_moderation(session)
