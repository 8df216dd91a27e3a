"""Creates the sample posts in data/dynamics.toml."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.comments import insert_comment_threads
from dev.seed.spot_data import load_seed_spots
from dev.seed.users import load_users_by_local_part
from dev.seed.works import CREDIT_FORMATS, store_photos
from standpoint.core.clock import get_current_time
from standpoint.core.targets import Target, TargetType
from standpoint.dynamics.models import Dynamic, DynamicCategory
from standpoint.dynamics.service import insert_dynamic
from standpoint.media.store import MediaStore

DATA_PATH = Path(__file__).parent / "data" / "dynamics.toml"


def get_seed_dynamic_id(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"standpoint://dynamics/{key}")


async def seed_dynamics(session: AsyncSession, media_store: MediaStore) -> None:
    users = await load_users_by_local_part(session)
    spots = {spot.key: spot for spot in load_seed_spots()}
    now = get_current_time()
    for key, sample in tomllib.loads(DATA_PATH.read_text(encoding="utf-8")).items():
        author = users[sample["author"]]
        photos = tuple(spots[spot_key].photos[0] for spot_key in sample.get("photo_spots", []))
        dynamic = Dynamic(
            id=get_seed_dynamic_id(key),
            author_id=author.id,
            category=DynamicCategory(sample["category"]),
            body=sample["body"],
            created_at=now - timedelta(hours=sample["hours_ago"]),
        )
        if photos:
            photographers = ", ".join(photo.photographer for photo in photos)
            dynamic.body += "\n" + CREDIT_FORMATS[author.language].format(photographers)
        if event := sample.get("event"):
            event_date = now.date() + timedelta(days=event["days_ahead"])
            dynamic.event_start = datetime.combine(event_date, event["time"])
            dynamic.event_lat, dynamic.event_lng = event["lat"], event["lng"]
        images = await store_photos(session, media_store, author.id, photos)
        await insert_dynamic(session, dynamic, [image.id for image in images])
        target = Target(TargetType.DYNAMIC, dynamic.id)
        await insert_comment_threads(session, target, sample.get("comments", []))
