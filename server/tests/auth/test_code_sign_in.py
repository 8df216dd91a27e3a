from datetime import timedelta

import pytest
from sqlalchemy import select, update

from standpoint.auth.models import OneTimeCode
from standpoint.core.errors import UnavailableError
from tests.factories.auth import create_wrong_code, read_code, request_sign_in_code
from tests.factories.users import create_user

EMAIL = "ana@example.com"


async def verify_code(client, code, email=EMAIL, **fields):
    return await client.post("/auth/verify", json={"email": email, "code": code, **fields})


async def test_first_sign_in_creates_an_account_with_a_working_token(client, mailer):
    code = await request_sign_in_code(client, mailer, EMAIL)

    result = (await verify_code(client, code, language="ja")).json()

    account = await client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})
    assert result["isNewUser"] is True
    assert account.json() == result["user"]
    assert (result["user"]["email"], result["user"]["language"]) == (EMAIL, "ja")


async def test_default_display_name_does_not_contain_the_address(client, mailer):
    code = await request_sign_in_code(client, mailer, "secretname@example.com")

    response = await verify_code(client, code, "secretname@example.com")

    assert "secretname" not in response.json()["user"]["displayName"].lower()


@pytest.mark.parametrize("typed_email", [EMAIL, "Ana@Example.com ", "ａｎａ＠example.com"])
async def test_variants_of_an_address_sign_in_to_one_account(client, database, mailer, typed_email):
    user = await create_user(database, email=EMAIL)
    await client.post("/auth/code", json={"email": typed_email})

    result = (await verify_code(client, read_code(mailer, EMAIL), typed_email)).json()

    assert (result["user"]["id"], result["isNewUser"]) == (str(user.id), False)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@example",
        "a@example.com\nBcc: b@example.com",
        "a" * 300 + "@example.com",
        "=?utf-8?q?tom?=@example.com",
    ],
)
async def test_invalid_address_is_refused_without_mail(client, mailer, email):
    response = await client.post("/auth/code", json={"email": email})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["email"]
    assert mailer.sent_mail == []


async def test_wrong_code_is_a_field_error(client, mailer):
    code = await request_sign_in_code(client, mailer, EMAIL)

    response = await verify_code(client, create_wrong_code(code))

    assert response.status_code == 422
    assert response.json()["fields"] == {"code": "wrong_code"}


async def test_code_works_once(client, mailer):
    code = await request_sign_in_code(client, mailer, EMAIL)
    await verify_code(client, code)

    assert (await verify_code(client, code)).json()["code"] == "expired_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(
    client, database, mailer, age_seconds, expected_status
):
    code = await request_sign_in_code(client, mailer, EMAIL)
    async with database.open_session() as session:
        expires_at = OneTimeCode.expires_at - timedelta(seconds=age_seconds)
        await session.execute(update(OneTimeCode).values(expires_at=expires_at))

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_expires_after_five_failures(client, mailer, failure_count, expected_status):
    code = await request_sign_in_code(client, mailer, EMAIL)
    for _ in range(failure_count):
        await verify_code(client, create_wrong_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(client, mailer, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    previous_code = await request_sign_in_code(client, mailer, EMAIL)
    await request_sign_in_code(client, mailer, EMAIL)

    assert (await verify_code(client, previous_code)).json()["code"] == "wrong_code"


async def test_code_is_bound_to_its_address(client, mailer):
    code = await request_sign_in_code(client, mailer, EMAIL)

    assert (await verify_code(client, code, "tom@example.com")).status_code == 422


async def test_code_is_bound_to_its_purpose(client, database, mailer, sign_in):
    user = await create_user(database, email=EMAIL)
    await client.post("/me/password/code", headers=await sign_in(user))

    assert (await verify_code(client, read_code(mailer, EMAIL))).status_code == 422


async def test_equal_codes_are_stored_as_distinct_digests(client, database, mailer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 123456)
    await request_sign_in_code(client, mailer, EMAIL)
    await request_sign_in_code(client, mailer, "tom@example.com")

    async with database.open_session() as session:
        digests = set(await session.scalars(select(OneTimeCode.digest)))

    assert len(digests) == 2
    assert not any(b"123456" in digest for digest in digests)


async def test_failed_delivery_is_reported_and_keeps_the_previous_code(client, mailer):
    code = await request_sign_in_code(client, mailer, EMAIL)
    mailer.error = UnavailableError("mail_unavailable", "SMTP delivery failed")

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert (await verify_code(client, code)).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_word"),
    [("en", "code"), ("es", "código"), ("ja", "コード"), ("zh-Hans", "验证码"), ("fr", "code")],
)
async def test_mail_is_in_the_requested_language(client, mailer, language, expected_word):
    await client.post("/auth/code", json={"email": EMAIL, "language": language})

    assert expected_word in mailer.sent_mail[0].subject


async def test_replies_do_not_reveal_whether_an_address_has_an_account(client, database, mailer):
    await create_user(database, email=EMAIL)

    async def collect_replies(email):
        responses = [await verify_code(client, "000000", email)]
        responses.append(await client.post("/auth/code", json={"email": email}))
        wrong_code = create_wrong_code(read_code(mailer, email))
        responses.append(await verify_code(client, wrong_code, email))
        responses.append(
            await client.post("/auth/password", json={"email": email, "password": "x"})
        )
        return [(response.status_code, response.text) for response in responses]

    assert await collect_replies(EMAIL) == await collect_replies("nobody@example.com")
