"""Reads every GET route before and after its subject is hidden, or its author is blocked."""

import re
from collections import defaultdict

import pytest

from tests.factories.reports import report_until_hidden
from tests.factories.users import create_block
from tests.visibility.cases import (
    COUNT_CASES,
    DETAIL_CASES,
    EXEMPT_ROUTES,
    LIST_CASES,
    MESSAGE_CASES,
)


def group_by_subject(cases, *removals):
    """Return one test per subject and removal, so that its cases share one dataset."""
    cases_by_subject = defaultdict(list)
    for case in cases:
        cases_by_subject[case.subject].append(case)
    return [
        pytest.param(subject, subject_cases, removal, id=f"{removal} {subject}")
        for subject, subject_cases in cases_by_subject.items()
        for removal in removals
    ]


def normalize_path(url):
    return re.sub(r"{\w+}", "{}", url.partition("?")[0])


def sum_counts(response, count_key):
    return sum(map(int, re.findall(rf'"{count_key}":(\d+)', response.text)))


@pytest.fixture
def read_around_removal(client, database, user, headers, dataset):
    """Return a function that gives each case with its responses before and after the removal."""

    async def read_cases(cases):
        return [await client.get(case.url.format(**dataset.ids), headers=headers) for case in cases]

    async def read(subject, cases, removal):
        responses_before = await read_cases(cases)
        if removal == "hidden":
            await report_until_hidden(database, dataset.rows[subject])
        else:
            await create_block(database, user, dataset.rows["author"])
        return list(zip(cases, responses_before, await read_cases(cases), strict=True))

    return read


def test_table_lists_every_read_route(app):
    routes = [path for path, operations in app.openapi()["paths"].items() if "get" in operations]
    urls = [case.url for case in DETAIL_CASES + LIST_CASES + MESSAGE_CASES + COUNT_CASES]

    assert set(map(normalize_path, routes)) == set(map(normalize_path, [*urls, *EXEMPT_ROUTES]))


@pytest.mark.parametrize(
    ("subject", "cases", "removal"), group_by_subject(DETAIL_CASES, "hidden", "blocked")
)
async def test_detail_is_not_found(read_around_removal, subject, cases, removal):
    results = await read_around_removal(subject, cases, removal)

    assert [case.url for case, before, _ in results if before.status_code != 200] == []
    assert [case.url for case, _, after in results if after.status_code != 404] == []


@pytest.mark.parametrize(
    ("subject", "cases", "removal"),
    group_by_subject(LIST_CASES, "hidden", "blocked") + group_by_subject(MESSAGE_CASES, "blocked"),
)
async def test_response_omits_the_subject(read_around_removal, dataset, subject, cases, removal):
    def has_subject(response):
        return any(marker in response.text for marker in dataset.markers[subject])

    results = await read_around_removal(subject, cases, removal)

    assert [case.url for case, before, _ in results if not has_subject(before)] == []
    assert [case.url for case, _, after in results if has_subject(after)] == []


@pytest.mark.parametrize(("subject", "cases", "removal"), group_by_subject(COUNT_CASES, "hidden"))
async def test_count_drops_by_one(read_around_removal, subject, cases, removal):
    results = await read_around_removal(subject, cases, removal)

    differences = {
        case.url: sum_counts(before, case.count_key) - sum_counts(after, case.count_key)
        for case, before, after in results
    }
    assert differences == {case.url: 1 for case in cases}
