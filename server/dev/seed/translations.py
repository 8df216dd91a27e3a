from sqlalchemy.ext.asyncio import AsyncSession


async def seed_translations(session: AsyncSession) -> None:
    pass
