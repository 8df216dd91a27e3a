from io import StringIO
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from standpoint.core.migrations import ALEMBIC_CONFIG_PATH, upgrade_database


@pytest.fixture
def empty_database_url(database_url):
    url = replace_database_name(database_url, f"standpoint_test_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


def test_migrations_from_empty_to_head_match_the_models(empty_database_url):
    output = StringIO()
    attributes = {"database_url": empty_database_url}

    upgrade_database(empty_database_url)
    command.check(Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes=attributes))

    assert output.getvalue() == "No new upgrade operations detected.\n"
