from sqlalchemy.ext.asyncio import AsyncSession


async def seed_revisions(session: AsyncSession) -> None:
    pass
