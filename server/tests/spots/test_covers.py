import pytest

from tests.factories.media import create_media
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user


@pytest.mark.parametrize("path", ["/spots", "/spots/{spot_id}", "/spot-types"])
async def test_blocked_users_photo_is_not_a_cover(client, database, sign_in, path):
    viewer, photographer = await create_user(database), await create_user(database)
    await create_block(database, viewer, photographer)
    cover = await create_media(database, photographer)
    spot = await create_spot(database, cover_media_id=cover.id)
    url = path.format(spot_id=spot.id)

    visitor_response = await client.get(url)
    viewer_response = await client.get(url, headers=await sign_in(viewer))

    assert str(cover.id) in visitor_response.text
    assert str(cover.id) not in viewer_response.raise_for_status().text
