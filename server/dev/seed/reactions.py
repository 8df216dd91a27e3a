"""Adds likes and saves from the sample users, the same ones on every run."""

from datetime import datetime
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.models import Collection
from standpoint.core.clock import get_current_time
from standpoint.reactions.models import Like, Save
from standpoint.spots.models import Spot
from standpoint.users.models import User
from standpoint.works.models import Work, WorkMedia


async def seed_reactions(session: AsyncSession) -> None:
    random = Random(0)
    user_ids = list(await session.scalars(select(User.id).order_by(User.email)))

    def sample_reactions(
        content: Spot | Work | Collection, min_count: int, max_count: int
    ) -> list[dict[str, UUID | datetime]]:
        other_ids = [user_id for user_id in user_ids if user_id != content.author_id]
        age = get_current_time() - content.created_at
        return [
            {"user_id": user_id, "created_at": content.created_at + age * random.random()}
            for user_id in random.sample(other_ids, random.randint(min_count, max_count))
        ]

    cover_work_ids = set(
        await session.scalars(
            select(WorkMedia.work_id).join(Spot, Spot.cover_media_id == WorkMedia.media_id)
        )
    )
    for work in await session.scalars(select(Work).order_by(Work.created_at)):
        # The most liked work supplies its spot's cover, so these ranges keep the covers.
        likes = sample_reactions(work, *((3, 6) if work.id in cover_work_ids else (1, 2)))
        saves = sample_reactions(work, 0, 2)
        session.add_all(Like(work_id=work.id, **values) for values in likes)
        session.add_all(Save(work_id=work.id, **values) for values in saves)
        work.like_count, work.save_count = len(likes), len(saves)

    for spot in await session.scalars(select(Spot).order_by(Spot.id)):
        saves = sample_reactions(spot, *((1, 3) if spot.cover_media_id else (0, 1)))
        session.add_all(Save(spot_id=spot.id, **values) for values in saves)
        spot.save_count = len(saves)

    for collection in await session.scalars(select(Collection).order_by(Collection.id)):
        saves = sample_reactions(collection, 1, 4)
        session.add_all(Save(collection_id=collection.id, **values) for values in saves)
        collection.save_count = len(saves)
    await session.flush()
