from sqlalchemy.ext.asyncio import AsyncSession


async def seed_moderation(session: AsyncSession) -> None:
    pass
