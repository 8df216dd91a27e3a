"""Sends every operation valid and invalid requests that Schemathesis derives from its schema."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

import hypothesis
import pytest
import schemathesis
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.core.control import SkipTest
from schemathesis.specs.openapi import checks

from dev.weather import FakeWeatherProvider
from standpoint.app import create_api
from standpoint.core.database import Database
from standpoint.core.settings import Settings
from standpoint.users.models import UserRole
from tests.factories.owned_content import create_owned_content
from tests.factories.users import create_user
from tests.fakes.translation import FakeTranslationProvider
from tests.servers import serve_app


def check_no_concurrent_change(_context, response, _case):
    """No requests overlap here, so this code reveals a missing check of the input."""
    assert b'"code":"concurrent_change"' not in response.content


CHECKS = [
    not_a_server_error,
    check_no_concurrent_change,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# The parameters whose name differs from that of the resource they identify.
ID_ALIASES = {
    "author_id": "user_id",
    "owner_id": "user_id",
    "item_id": "spot_id",
    "item_ids": "spot_id",
    "parent_id": "comment_id",
    "media_ids": "media_id",
    "avatar_media_id": "media_id",
}
# One case in this many keeps its generated ids, which identify nothing.
UNKNOWN_ID_INTERVAL = 5


def generate_cases(operation, mode, case_count):
    cases = []

    @hypothesis.settings(
        max_examples=case_count,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    # An operation without parameters has no invalid request.
    with suppress(hypothesis.errors.Unsatisfiable, SkipTest):
        collect_case()
    return cases


def insert_existing_ids(values, ids):
    """Replace generated ids, which would all end in a 404, with those of existing resources."""
    if not isinstance(values, dict):
        return values
    target_type = values.get("targetType") or values.get("target_type")
    aliases = ID_ALIASES | {"target_id": f"{target_type}_id"}
    replaced_values = dict(values)
    for name, value in values.items():
        if existing_id := ids.get(aliases.get(to_snake(name), to_snake(name))):
            replaced_values[name] = [existing_id] if isinstance(value, list) else existing_id
    return replaced_values


def send_cases(cases, ids, url, headers):
    for index, case in enumerate(cases, start=1):
        if index % UNKNOWN_ID_INTERVAL:
            case.path_parameters = insert_existing_ids(case.path_parameters, ids)
            case.query = insert_existing_ids(case.query, ids)
            case.body = insert_existing_ids(case.body, ids)
        # Schemathesis generates a token, which would end every request in a 401.
        case.headers.pop("Authorization", None)
        case.call_and_validate(url, headers=headers, checks=CHECKS, timeout=60)


@pytest.fixture(scope="module")
def cases_by_operation(pytestconfig):
    schema = schemathesis.openapi.from_dict(create_api().openapi())
    case_count = pytestconfig.getoption("fuzz_cases")
    return [
        [
            case
            for mode in schemathesis.GenerationMode
            for case in generate_cases(result.ok(), mode, case_count)
        ]
        for result in schema.get_all_operations()
    ]


@pytest.fixture
async def connection(engine):
    async with engine.connect() as connection, connection.begin() as transaction:
        yield connection
        await transaction.rollback()


@pytest.fixture
def database(connection):
    return Database(connection)


@pytest.fixture
def settings(settings):
    limit_names = [name for name in Settings.model_fields if name.startswith("client_")]
    return settings.model_copy(update=dict.fromkeys(limit_names, 1_000_000))


@pytest.fixture
def translation_provider():
    return FakeTranslationProvider()


@pytest.fixture
def weather_provider():
    return FakeWeatherProvider()


@pytest.mark.parametrize("is_signed_in", [False, True], ids=["signed out", "signed in"])
async def test_every_reply_is_documented_and_no_server_error(
    app, connection, database, sign_in, cases_by_operation, is_signed_in
):
    owner = await create_user(
        database,
        role=UserRole.MODERATOR,
        is_member=True,
        member_until=datetime(2100, 1, 1, tzinfo=UTC),
    )
    ids = await create_owned_content(database, owner)
    headers = await sign_in(owner) if is_signed_in else {}

    async with serve_app(app) as url:
        for cases in cases_by_operation:
            # Each operation starts from the same rows, whatever the previous one deleted.
            async with connection.begin_nested() as savepoint:
                await asyncio.to_thread(send_cases, cases, ids, url, headers)
                await savepoint.rollback()
