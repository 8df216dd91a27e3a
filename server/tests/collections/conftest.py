import pytest

from tests.factories.users import create_user


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
async def headers(sign_in, user):
    return await sign_in(user)
