import pytest

from tests.factories.geo import create_settlement


async def reverse_geocode(client, lat, lng):
    return (await client.get("/geo/reverse", params={"lat": lat, "lng": lng})).json()


async def test_returns_region_of_nearest_settlement(client, database):
    await create_settlement(database)
    await create_settlement(database, name="Cardiff", region="Wales", lat=51.48, lng=-3.18)

    body = await reverse_geocode(client, 51.88, -3.44)

    assert body == {"countryCode": "GB", "region": "Wales", "timeZone": "Europe/London"}


async def test_ignores_nearer_settlement_across_border(client, database):
    await create_settlement(database, region="Grand Est", country_code="FR", lat=48.58, lng=7.75)
    await create_settlement(database, region="Berlin", country_code="DE", lat=52.52, lng=13.41)

    body = await reverse_geocode(client, 48.57, 7.82)

    assert body["countryCode"] == "DE"


async def test_measures_distance_across_antimeridian(client, database):
    await create_settlement(database, region="Northern", country_code="FJ", lat=-16.8, lng=179.3)
    await create_settlement(database, region="Eastern", country_code="FJ", lat=-18.2, lng=-178.8)

    body = await reverse_geocode(client, -16.8, -179.95)

    assert body["region"] == "Northern"


async def test_tells_apart_countries_that_share_time_zone(client, database):
    await create_settlement(database, region="Bangkok", country_code="TH", lat=13.75, lng=100.5)
    await create_settlement(database, region="Hanoi", country_code="VN", lat=21.02, lng=105.84)

    body = await reverse_geocode(client, 21.03, 105.85)

    assert body["countryCode"] == "VN"


async def test_country_without_settlements_has_empty_region(client):
    body = await reverse_geocode(client, 64.15, -21.94)

    assert body == {"countryCode": "IS", "region": "", "timeZone": "Atlantic/Reykjavik"}


async def test_antarctic_peninsula_is_antarctica_despite_argentine_time_zone(client):
    body = await reverse_geocode(client, -64.84, -62.53)

    assert body["countryCode"] == "AQ"


async def test_open_sea_has_only_time_zone(client, database):
    await create_settlement(database)

    body = await reverse_geocode(client, 40, -45)

    assert body == {"countryCode": None, "region": None, "timeZone": "Etc/GMT+3"}


@pytest.mark.parametrize(("lat", "lng"), [(90, 0), (-90, 0), (0, 180), (0, -180)])
async def test_accepts_extreme_coordinates(client, lat, lng):
    assert (await reverse_geocode(client, lat, lng))["timeZone"]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_field"), [(91, 0, "lat"), (0, -181, "lng"), ("nan", 0, "lat")]
)
async def test_invalid_coordinate_names_field(client, lat, lng, expected_field):
    response = await client.get("/geo/reverse", params={"lat": lat, "lng": lng})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]
