import pytest

from tests.factories.spots import create_spot
from tests.factories.users import create_user


@pytest.fixture
async def spot(database):
    return await create_spot(database)


@pytest.fixture
def post_comment(client, headers, spot):
    async def post(**overrides):
        body = {"targetType": "spot", "targetId": str(spot.id), "body": "Great light", **overrides}
        return await client.post("/comments", json=body, headers=headers)

    return post


@pytest.fixture
def get_comments(client, spot):
    async def get(headers=None, **params):
        params = {"targetType": "spot", "targetId": str(spot.id), **params}
        return (await client.get("/comments", params=params, headers=headers)).json()

    return get


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
async def headers(sign_in, user):
    return await sign_in(user)
