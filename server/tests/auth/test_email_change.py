import pytest

from tests.factories.auth import create_wrong_code, read_code
from tests.factories.users import create_user

OLD_EMAIL = "old@example.com"
NEW_EMAIL = "new@example.com"


@pytest.fixture
async def user(database):
    return await create_user(database, email=OLD_EMAIL)


@pytest.fixture
async def change(client, mailer, headers):
    await client.post("/me/email/code", json={"newEmail": NEW_EMAIL}, headers=headers)
    return {
        "newEmail": NEW_EMAIL,
        "currentEmailCode": read_code(mailer, OLD_EMAIL),
        "newEmailCode": read_code(mailer, NEW_EMAIL),
    }


async def test_both_codes_change_the_address(client, headers, change):
    await client.put("/me/email", json=change, headers=headers)

    assert (await client.get("/me", headers=headers)).json()["email"] == NEW_EMAIL


@pytest.mark.parametrize("field_name", ["currentEmailCode", "newEmailCode"])
async def test_wrong_code_names_its_field_and_consumes_neither(client, headers, change, field_name):
    wrong_change = change | {field_name: create_wrong_code(change[field_name])}

    response = await client.put("/me/email", json=wrong_change, headers=headers)

    assert response.json()["fields"] == {field_name: "wrong_code"}
    assert (await client.put("/me/email", json=change, headers=headers)).status_code == 200


async def test_codes_do_not_confirm_a_third_address(client, headers, change):
    body = change | {"newEmail": "third@example.com"}

    response = await client.put("/me/email", json=body, headers=headers)

    assert response.json()["fields"] == {"newEmailCode": "expired_code"}


async def test_change_revokes_the_other_sessions(client, sign_in, user, headers, change):
    other_device_headers = await sign_in(user)

    await client.put("/me/email", json=change, headers=headers)

    assert (await client.get("/me", headers=other_device_headers)).status_code == 401


async def test_request_does_not_reveal_a_taken_address(client, database, headers):
    await create_user(database, email=NEW_EMAIL)

    response = await client.post("/me/email/code", json={"newEmail": NEW_EMAIL}, headers=headers)

    assert response.status_code == 204


async def test_taken_address_is_refused_after_both_codes(client, database, headers, change):
    await create_user(database, email=NEW_EMAIL)

    response = await client.put("/me/email", json=change, headers=headers)

    assert response.json()["fields"] == {"newEmail": "email_taken"}


async def test_current_address_is_refused(client, headers):
    response = await client.post("/me/email/code", json={"newEmail": OLD_EMAIL}, headers=headers)

    assert response.json()["fields"] == {"newEmail": "same_email"}
