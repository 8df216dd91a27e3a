from sqlalchemy.ext.asyncio import AsyncSession


async def import_settlements_if_missing(session: AsyncSession) -> None:
    pass
