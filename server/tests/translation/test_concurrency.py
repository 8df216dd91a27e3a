import asyncio

import pytest

from standpoint.core.coalescing import RequestCoalescer
from standpoint.core.errors import UnavailableError
from standpoint.spots.service import erase_spots_of_author
from standpoint.translation.provider import FailureCode
from tests.factories.spots import change_spot
from tests.factories.users import create_user

pytestmark = pytest.mark.commits


@pytest.fixture
def start_suspended_request(translate_spot, spot, translation_provider):
    """Return a function that starts a request, and returns once the provider is working on it."""

    async def start_request(headers=None):
        translation_provider.can_reply.clear()
        request = asyncio.create_task(translate_spot(spot, "en", headers))
        await translation_provider.is_called.wait()
        return request

    return start_request


async def test_twenty_simultaneous_requests_make_one_provider_call(
    translate_spot, spot, translation_provider
):
    responses = await asyncio.gather(*(translate_spot(spot, "en") for _ in range(20)))

    assert [response.json()["name"] for response in responses] == ["en: Faro de Formentor"] * 20
    assert len(translation_provider.calls) == 1


async def test_no_connection_is_held_while_the_provider_works(
    engine, database, sign_in, start_suspended_request, translation_provider
):
    request = await start_suspended_request(await sign_in(await create_user(database)))

    connection_count = engine.pool.checkedout()

    translation_provider.can_reply.set()
    assert (connection_count, (await request).status_code) == (0, 200)


async def test_rename_during_a_translation_leaves_nothing_stale(
    database, spot, translate_spot, search_spots, start_suspended_request, translation_provider
):
    request = await start_suspended_request()
    await change_spot(database, spot, name="Cala Figuera")
    translation_provider.can_reply.set()
    await request

    assert await search_spots("Faro") == []
    assert (await translate_spot(spot, "en")).json()["name"] == "en: Cala Figuera"


async def test_erasure_during_a_translation_is_not_an_error(
    database, spot, start_suspended_request, translation_provider
):
    request = await start_suspended_request()
    async with database.open_session() as session:
        await erase_spots_of_author(session, spot.author_id)

    translation_provider.can_reply.set()

    assert (await request).status_code == 200


async def test_cancelled_request_does_not_cancel_the_translation(
    spot, translate_spot, start_suspended_request, translation_provider
):
    (await start_suspended_request()).cancel()
    translation_provider.can_reply.set()

    response = await translate_spot(spot, "en")

    assert (response.status_code, len(translation_provider.calls)) == (200, 1)


async def test_every_caller_of_a_failed_run_gets_its_error():
    coalescer = RequestCoalescer()

    async def raise_error():
        raise UnavailableError(FailureCode.BUSY, "status 429")

    first_error, second_error = await asyncio.gather(
        *(coalescer.run_once("key", raise_error) for _ in range(2)), return_exceptions=True
    )

    assert first_error.code == FailureCode.BUSY
    assert second_error is first_error
