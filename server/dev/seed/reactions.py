from sqlalchemy.ext.asyncio import AsyncSession


async def seed_reactions(session: AsyncSession) -> None:
    pass
