from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.media.store import MediaStore


async def seed_works(session: AsyncSession, media_store: MediaStore) -> None:
    pass
