"""Creates the sample comments in data/comments.toml."""

import tomllib
from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.collections import get_seed_collection_id
from dev.seed.spot_data import get_seed_spot_id
from dev.seed.users import load_users_by_local_part
from standpoint.comments.counters import recount_comments
from standpoint.comments.models import Comment
from standpoint.content.queries import get_visible_target
from standpoint.core.clock import get_current_time
from standpoint.core.targets import Target, TargetType
from standpoint.works.models import Work

DATA_PATH = Path(__file__).parent / "data" / "comments.toml"

# A comment and its replies, each as the local part of the author's email address and the body.
SampleThread = Sequence[Sequence[str]]


async def insert_comment_threads(
    session: AsyncSession, target: Target, threads: Sequence[SampleThread]
) -> None:
    """Spread the comments, in order, between the target's creation and now."""
    users = await load_users_by_local_part(session)
    created_at: datetime = (await get_visible_target(session, target, None)).created_at
    for thread in threads:
        parent_id: UUID | None = None
        for author, body in thread:
            created_at += (get_current_time() - created_at) / 2
            comment = Comment(
                author_id=users[author].id,
                parent_id=parent_id,
                body=body,
                created_at=created_at,
                **target.column_values,
            )
            session.add(comment)
            await session.flush()
            parent_id = parent_id or comment.id
    await recount_comments(session, target.type, [target.id])


async def seed_comments(session: AsyncSession) -> None:
    samples = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    for key, threads in samples["spot"].items():
        target = Target(TargetType.SPOT, get_seed_spot_id(key))
        await insert_comment_threads(session, target, threads)
    for key, threads in samples["collection"].items():
        target = Target(TargetType.COLLECTION, get_seed_collection_id(key))
        await insert_comment_threads(session, target, threads)
    for key, threads in samples["work"].items():
        work_id = await session.scalar(
            select(Work.id)
            .where(Work.spot_id == get_seed_spot_id(key))
            .order_by(Work.like_count.desc())
            .limit(1)
        )
        if work_id is not None:
            await insert_comment_threads(session, Target(TargetType.WORK, work_id), threads)
