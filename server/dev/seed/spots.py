from sqlalchemy.ext.asyncio import AsyncSession


async def seed_spots(session: AsyncSession) -> None:
    pass
