import os
from uuid import uuid4

import httpx
import hypothesis
import pytest
import structlog
from sqlalchemy import text

from dev.databases import (
    DEFAULT_DATABASE_URL,
    create_database_if_missing,
    drop_database,
    replace_database_name,
)
from standpoint.app import create_app
from standpoint.auth.tokens import issue_token
from standpoint.core.database import Database, create_engine
from standpoint.core.migrations import upgrade_database
from standpoint.core.settings import Settings
from standpoint.media.store import create_media_store
from standpoint.metadata import metadata
from standpoint.providers import Providers
from tests.factories.spots import create_spot
from tests.factories.users import create_user
from tests.fakes.mailer import FakeMailer

hypothesis.settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None)
hypothesis.settings.load_profile("seeded")
# The default traceback renderer takes seconds for each logged exception.
structlog.configure(
    processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
)


def pytest_addoption(parser):
    help_text = "valid requests, and invalid requests, that the fuzzing test sends to an operation"
    parser.addoption("--fuzz-cases", type=int, default=5, help=help_text)


@pytest.fixture(scope="session")
def database_url():
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    url = replace_database_name(server_url, f"standpoint_test_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    try:
        upgrade_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def database(request, engine):
    """A database that rolls back after the test, or is truncated if the test `commits`."""
    if request.node.get_closest_marker("commits"):
        yield Database(engine)
        async with engine.begin() as connection:
            await connection.execute(text(f"TRUNCATE {', '.join(metadata.tables)}"))
    else:
        async with engine.connect() as connection, connection.begin() as transaction:
            yield Database(connection)
            await transaction.rollback()


@pytest.fixture
def settings(database_url, tmp_path):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-that-is-longer-than-32-bytes",
        media_store_url=media_directory.as_uri(),
        redis_url=None,
        smtp_host="127.0.0.1",
        mail_from="Standpoint <mail@standpoint.example>",
    )


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def translation_provider():
    return None


@pytest.fixture
def weather_provider():
    return None


@pytest.fixture
def providers(settings, mailer, translation_provider, weather_provider):
    return Providers(mailer, create_media_store(settings), translation_provider, weather_provider)


@pytest.fixture
def app(settings, database, providers):
    return create_app(settings, database, providers)


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        yield client


@pytest.fixture
def sign_in(database, settings):
    """Return a function that creates an auth session for a user and returns request headers."""

    async def create_headers(user):
        async with database.open_session() as session:
            token = await issue_token(session, user.id, settings.jwt_secret)
        return {"Authorization": f"Bearer {token}"}

    return create_headers


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
async def headers(sign_in, user):
    return await sign_in(user)


@pytest.fixture
async def author(database):
    """A user other than the signed-in one."""
    return await create_user(database)


@pytest.fixture
async def spot(database):
    return await create_spot(database)
