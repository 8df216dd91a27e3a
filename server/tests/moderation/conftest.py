import pytest

from standpoint.core.targets import TargetType
from standpoint.users.models import UserRole
from tests.factories.collections import create_collection
from tests.factories.comments import create_comment
from tests.factories.dynamics import create_dynamic
from tests.factories.spots import create_spot
from tests.factories.users import create_user
from tests.factories.works import create_work


@pytest.fixture
async def moderator(database):
    return await create_user(database, role=UserRole.MODERATOR)


@pytest.fixture
async def moderator_headers(sign_in, moderator):
    return await sign_in(moderator)


@pytest.fixture(params=list(TargetType))
async def content(request, database, author):
    """Content of each target type in turn, with the text "Reported"."""
    match request.param:
        case TargetType.SPOT:
            return await create_spot(database, author, tips="Reported")
        case TargetType.WORK:
            spot = await create_spot(database)
            return await create_work(database, author, spot, caption="Reported")
        case TargetType.COLLECTION:
            return await create_collection(database, author, description="Reported")
        case TargetType.DYNAMIC:
            return await create_dynamic(database, author, body="Reported")
        case TargetType.COMMENT:
            spot = await create_spot(database)
            return await create_comment(database, spot, author, body="Reported")


@pytest.fixture
def read_status(database):
    async def read(content):
        async with database.open_session() as session:
            return (await session.get(type(content), content.id)).status

    return read


@pytest.fixture
def list_author_notifications(client, sign_in, author):
    async def list_codes():
        params, headers = {"category": "system"}, await sign_in(author)
        response = await client.get("/notifications", params=params, headers=headers)
        return [item["code"] for item in response.json()["items"]]

    return list_codes
