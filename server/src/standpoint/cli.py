"""The `standpoint` command: schema migration and the entitlements that no API request can set."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from typing import Annotated

import typer
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

import standpoint.metadata  # noqa: F401 - registers every table before a mapper is configured.
from standpoint.core.clock import get_current_time
from standpoint.core.database import Database, create_engine
from standpoint.core.migrations import upgrade_database
from standpoint.geo.importer import import_settlements_if_missing
from standpoint.users.models import User, UserRole

cli = typer.Typer(help="Operate a Standpoint server.", no_args_is_help=True, add_completion=False)

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL", help="PostgreSQL URL.")]
Email = Annotated[str, typer.Argument(help="Email address of the account.")]


def run_in_transaction(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[None]]
) -> None:
    async def run_operation() -> None:
        engine = create_engine(database_url)
        try:
            async with Database(engine).open_session() as session:
                await operation(session)
        finally:
            await engine.dispose()

    asyncio.run(run_operation())


def update_user(database_url: str, email: str, **values: object) -> None:
    async def execute_update(session: AsyncSession) -> None:
        statement = update(User).where(User.email == email.strip().lower()).values(**values)
        if await session.scalar(statement.returning(User.id)) is None:
            raise typer.BadParameter(f"no account has the address {email}", param_hint="EMAIL")

    run_in_transaction(database_url, execute_update)


@cli.command("migrate")
def migrate_database(database_url: DatabaseUrl) -> None:
    """Upgrade the schema, and import the geographic data if it is missing."""
    upgrade_database(database_url)
    run_in_transaction(database_url, import_settlements_if_missing)
    typer.echo("The database is up to date.")


@cli.command()
def grant_membership(
    email: Email,
    until: Annotated[
        datetime, typer.Option(formats=["%Y-%m-%d"], help="Expiry date, at 00:00 UTC.")
    ],
    database_url: DatabaseUrl,
) -> None:
    """Make an account a member until a date."""
    member_until = until.replace(tzinfo=UTC)
    if member_until <= get_current_time():
        raise typer.BadParameter(
            f"must be in the future, got {until:%Y-%m-%d}", param_hint="--until"
        )
    update_user(database_url, email, is_member=True, member_until=member_until)
    typer.echo(f"{email} is a member until {member_until.isoformat()}.")


@cli.command()
def revoke_membership(email: Email, database_url: DatabaseUrl) -> None:
    """End an account's membership now."""
    update_user(database_url, email, is_member=False, member_until=None)
    typer.echo(f"{email} is not a member.")


@cli.command()
def grant_moderator(email: Email, database_url: DatabaseUrl) -> None:
    """Give an account the moderator role."""
    update_user(database_url, email, role=UserRole.MODERATOR)
    typer.echo(f"{email} is a moderator.")


@cli.command()
def revoke_moderator(email: Email, database_url: DatabaseUrl) -> None:
    """Remove the moderator role from an account."""
    update_user(database_url, email, role=UserRole.USER)
    typer.echo(f"{email} is not a moderator.")
