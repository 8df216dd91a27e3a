async def insert_row(database, row):
    async with database.open_session() as session:
        session.add(row)
    return row
