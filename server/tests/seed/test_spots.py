from sqlalchemy import select

from dev.seed.spot_data import load_seed_spots
from dev.seed.spots import seed_spots
from dev.seed.users import seed_users
from standpoint.spots.models import Spot, SpotType


def test_sample_spots_cover_every_type():
    assert {spot.type for spot in load_seed_spots()} == set(SpotType)


def test_spots_with_photos_are_the_newest():
    has_photos = [bool(spot.photos) for spot in load_seed_spots()]

    assert has_photos == sorted(has_photos, reverse=True)


def test_each_photo_belongs_to_one_spot():
    file_names = [photo.file for spot in load_seed_spots() for photo in spot.photos]

    assert len(file_names) == len(set(file_names))


async def test_seed_stores_spots_with_stable_ids_in_rank_order(database):
    async with database.open_session() as session:
        await seed_users(session)

        await seed_spots(session)

        stored_ids = await session.scalars(select(Spot.id).order_by(Spot.created_at.desc()))
    assert list(stored_ids) == [spot.id for spot in load_seed_spots()]
