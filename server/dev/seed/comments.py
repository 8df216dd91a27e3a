from sqlalchemy.ext.asyncio import AsyncSession


async def seed_comments(session: AsyncSession) -> None:
    pass
