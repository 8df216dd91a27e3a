from sqlalchemy import update


async def update_row(database, row, **values):
    model = type(row)
    async with database.open_session() as session:
        await session.execute(update(model).where(model.id == row.id).values(**values))
