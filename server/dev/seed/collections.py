"""Creates the sample collections in data/collections.toml."""

import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.spot_data import get_seed_spot_id
from dev.seed.users import load_users_by_email
from standpoint.collections.models import Collection, ItemKind
from standpoint.collections.service import insert_collection
from standpoint.core.clock import get_current_time
from standpoint.works.models import Work

DATA_PATH = Path(__file__).parent / "data" / "collections.toml"


def get_seed_collection_id(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"standpoint://collections/{key}")


async def list_work_ids(session: AsyncSession, spot_ids: list[UUID]) -> list[UUID]:
    """Return the works of `spot_ids`, in the order of the spots."""
    works = await session.scalars(
        select(Work).where(Work.spot_id.in_(spot_ids)).order_by(Work.created_at.desc())
    )
    all_works = works.all()
    return [work.id for spot_id in spot_ids for work in all_works if work.spot_id == spot_id]


async def seed_collections(session: AsyncSession) -> None:
    users = await load_users_by_email(session)
    samples = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    for index, (key, sample) in enumerate(samples.items()):
        collection = Collection(
            id=get_seed_collection_id(key),
            owner_id=users[sample["owner_email"]].id,
            title=sample["title"],
            description=sample.get("description", ""),
            item_kind=ItemKind(sample["item_kind"]),
            created_at=get_current_time() - timedelta(days=2 + index),
        )
        item_ids = [get_seed_spot_id(spot_key) for spot_key in sample["spots"]]
        if collection.item_kind == ItemKind.WORK:
            item_ids = await list_work_ids(session, item_ids)
        await insert_collection(session, collection, item_ids)
