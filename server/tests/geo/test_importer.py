from sqlalchemy import func, select

from standpoint.geo.dataset import write_dataset
from standpoint.geo.importer import copy_dataset, import_settlements_if_missing
from standpoint.geo.models import Settlement
from standpoint.geo.rows import AdminArea, select_region_names
from tests.factories.geo import create_settlement

WINDHOEK = {
    "geonameid": 3352136,
    "name": "Windhoek",
    "latitude": -22.55941,
    "longitude": 17.08323,
    "countrycode": "NA",
    "admin1code": "21",
    "population": 386_219,
    "alternatenames": ["", 'Windhuk, "Stadt"'],
}


async def test_dataset_is_searchable_after_copy(client, database, tmp_path):
    write_dataset([WINDHOEK], {}, tmp_path)
    async with database.open_session() as session:
        await copy_dataset(session, tmp_path)

    (item,) = (await client.get("/geo/search", params={"q": "windhuk"})).json()["items"]

    assert (item["name"], item["region"], item["countryCode"]) == ("Windhoek", "", "NA")
    assert item["match"]["text"] == 'Windhuk, "Stadt"'


async def test_import_keeps_existing_settlements(database):
    await create_settlement(database)

    async with database.open_session() as session:
        await import_settlements_if_missing(session)

        assert await session.scalar(select(func.count(Settlement.id))) == 1


def test_admin_area_gets_its_most_frequent_name():
    area = AdminArea("DE", "02")

    names = select_region_names([(area, "Hesse"), (area, "Bavaria"), (area, "Bavaria")])

    assert names == {area: "Bavaria"}
