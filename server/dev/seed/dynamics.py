from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.media.store import MediaStore


async def seed_dynamics(session: AsyncSession, media_store: MediaStore) -> None:
    pass
