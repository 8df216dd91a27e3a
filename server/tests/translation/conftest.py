import pytest

from tests.factories.spots import create_spot
from tests.fakes.translation import FakeTranslationProvider


@pytest.fixture
def translation_provider():
    return FakeTranslationProvider()


@pytest.fixture
async def spot(database):
    return await create_spot(
        database,
        name="Faro de Formentor",
        description="Sobre el acantilado",
        gear_advice="Trípode",
        source_lang="es",
    )


@pytest.fixture
def translate_spot(client):
    def send_request(spot, lang, headers=None):
        return client.post(f"/spots/{spot.id}/translate", json={"lang": lang}, headers=headers)

    return send_request


@pytest.fixture
def search_spots(client):
    async def list_results(query):
        return (await client.get("/spots", params={"q": query})).json()["items"]

    return list_results
