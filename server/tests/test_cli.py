import asyncio

import pytest
from typer.testing import CliRunner

from standpoint.cli import cli
from tests.factories.users import create_user

pytestmark = pytest.mark.commits


@pytest.fixture
def run_command(database_url):
    async def invoke_cli(*arguments):
        # A command starts its own event loop.
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return invoke_cli


@pytest.fixture
async def get_account(client, database, sign_in):
    headers = await sign_in(await create_user(database, email="ana@example.com"))

    async def request_account():
        return (await client.get("/me", headers=headers)).json()

    return request_account


async def test_membership_is_granted_and_revoked(run_command, get_account):
    await run_command("grant-membership", "Ana@Example.com", "--until", "2999-01-01")
    assert (await get_account())["hasActiveMembership"] is True

    await run_command("revoke-membership", "ana@example.com")
    assert (await get_account())["hasActiveMembership"] is False


async def test_moderator_role_is_granted_and_revoked(run_command, get_account):
    await run_command("grant-moderator", "ana@example.com")
    assert (await get_account())["role"] == "moderator"

    await run_command("revoke-moderator", "ana@example.com")
    assert (await get_account())["role"] == "user"


async def test_past_expiry_date_is_refused(run_command, get_account):
    result = await run_command("grant-membership", "ana@example.com", "--until", "2020-01-01")

    assert result.exit_code == 2
    assert (await get_account())["memberUntil"] is None


async def test_unknown_address_is_an_error(run_command):
    result = await run_command("grant-moderator", "nobody@example.com")

    assert result.exit_code == 2
    assert "nobody@example.com" in result.output
