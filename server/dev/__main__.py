"""Development entry point: prepares the database, then serves the API and the mail sink."""

import asyncio
import shutil
import sys
from typing import Annotated

import psycopg
import typer
import uvicorn

from dev import map_labels
from dev.configuration import API_PORT, SMTP_PORT, create_dev_providers, create_dev_settings
from dev.databases import create_database_if_missing, drop_database
from dev.mail_sink import MailSink
from dev.seed.runner import seed_database_if_empty
from dev.seed.users import SEED_LOGINS, SEED_PASSWORD
from standpoint.app import create_app
from standpoint.core.database import Database, create_engine
from standpoint.core.logging import configure_logging
from standpoint.core.migrations import upgrade_database
from standpoint.core.settings import Settings
from standpoint.geo.importer import import_settlements_if_missing


def prepare_database(database_url: str, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL and run `createuser --createdb $USER` as its administrator, "
            f"or set DATABASE_URL ({reason})."
        )
    upgrade_database(database_url)


async def serve_api(settings: Settings, host: str, *, seed: bool) -> None:
    providers = create_dev_providers(settings)
    database = Database(create_engine(settings.database_url))
    async with database.open_session() as session:
        await import_settlements_if_missing(session)
    if seed:
        await seed_database_if_empty(database, providers.media_store)
        print(f"Test logins (password {SEED_PASSWORD}): {', '.join(SEED_LOGINS)}", flush=True)
    if providers.translation is None:
        print("To translate new spots, install Apertium or see docs/translation.md.", flush=True)

    mail_sink = MailSink()
    mail_sink.start_server(SMTP_PORT)
    app = create_app(settings, database, providers)
    app.include_router(mail_sink.create_router())
    app.include_router(map_labels.router)
    await uvicorn.Server(uvicorn.Config(app, host=host, port=API_PORT, log_config=None)).serve()


def run_dev_server(
    seed: Annotated[bool, typer.Option(help="Fill an empty database with sample data.")] = True,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    host: Annotated[str, typer.Option(help="The default lets a phone connect.")] = "0.0.0.0",
) -> None:
    if shutil.which("ffmpeg") is None:
        sys.exit("Install ffmpeg, which the server needs for video, and put it on PATH.")
    configure_logging()
    settings = create_dev_settings()
    prepare_database(settings.database_url, reset=reset)
    asyncio.run(serve_api(settings, host, seed=seed))


typer.run(run_dev_server)
