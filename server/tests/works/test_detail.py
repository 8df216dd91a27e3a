import pytest

from standpoint.core.models import ContentStatus
from standpoint.reactions.models import Like, Save
from tests.factories.rows import insert_row
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user
from tests.factories.works import create_work


@pytest.mark.parametrize(
    ("model", "expected_flags"), [(Like, (True, False)), (Save, (False, True))]
)
async def test_reports_the_reaction_of_the_viewer(client, database, sign_in, model, expected_flags):
    work, viewer = await create_work(database), await create_user(database)
    await insert_row(database, model(user_id=viewer.id, work_id=work.id))

    detail = (await client.get(f"/works/{work.id}", headers=await sign_in(viewer))).json()

    assert (detail["isLiked"], detail["isSaved"]) == expected_flags


async def test_hidden_work_is_visible_to_its_author_only(client, database, sign_in):
    author = await create_user(database)
    work = await create_work(database, author, status=ContentStatus.HIDDEN)

    own_response = await client.get(f"/works/{work.id}", headers=await sign_in(author))
    visitor_response = await client.get(f"/works/{work.id}")

    assert (own_response.json()["status"], visitor_response.status_code) == ("hidden", 404)


async def test_spot_of_a_blocked_author_is_omitted(client, database, sign_in):
    viewer, spot_author = await create_user(database), await create_user(database)
    work = await create_work(database, spot=await create_spot(database, spot_author))
    await create_block(database, viewer, spot_author)

    response = await client.get(f"/works/{work.id}", headers=await sign_in(viewer))

    assert response.json()["spot"] is None
