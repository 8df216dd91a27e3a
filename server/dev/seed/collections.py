from sqlalchemy.ext.asyncio import AsyncSession


async def seed_collections(session: AsyncSession) -> None:
    pass
