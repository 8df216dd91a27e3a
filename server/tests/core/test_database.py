from sqlalchemy import func, make_url, select

from standpoint.core.database import create_engine


async def test_database_url_may_set_sslmode(database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_engine(url.render_as_string(hide_password=False))

    async with engine.connect() as connection:
        database_name = await connection.scalar(select(func.current_database()))
    await engine.dispose()

    assert database_name == url.database
