from sqlalchemy.ext.asyncio import AsyncSession


async def seed_messages(session: AsyncSession) -> None:
    pass
