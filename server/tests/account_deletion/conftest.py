from types import SimpleNamespace

import pytest

from tests.factories.auth import read_code
from tests.factories.users import create_user


@pytest.fixture
def create_actor(client, database, sign_in):
    """Return a function that creates a user whose `request` calls the API and expects success."""

    async def create(**overrides):
        user = await create_user(database, **overrides)
        headers = await sign_in(user)

        async def request(method, url, **options):
            response = await client.request(method, url, headers=headers, **options)
            assert response.is_success, response.text
            return response.json() if response.content else None

        return SimpleNamespace(user=user, headers=headers, request=request)

    return create


@pytest.fixture
async def deleted_actor(create_actor):
    return await create_actor(email="erased@example.com", display_name="Erased", bio="Erased")


@pytest.fixture
async def other_actor(create_actor):
    return await create_actor()


@pytest.fixture
def delete_account(mailer):
    async def confirm_deletion(actor):
        await actor.request("POST", "/me/deletion/code")
        await actor.request("DELETE", "/me", json={"code": read_code(mailer, actor.user.email)})

    return confirm_deletion
