import pytest

from standpoint.auth.passwords import hash_password
from standpoint.users.models import User
from tests.factories.auth import create_wrong_code, read_code
from tests.factories.users import create_user

PASSWORD = "caf\u00e9 at golden hour"


async def sign_in_with_password(client, user, password):
    return await client.post("/auth/password", json={"email": user.email, "password": password})


async def set_password(client, mailer, user, headers, password=PASSWORD):
    await client.post("/me/password/code", headers=headers)
    body = {"password": password, "code": read_code(mailer, user.email)}
    return await client.put("/me/password", json=body, headers=headers)


async def test_password_signs_in_after_it_is_set(client, database, mailer, sign_in):
    user = await create_user(database)
    account = (await set_password(client, mailer, user, await sign_in(user))).json()

    response = await sign_in_with_password(client, user, PASSWORD)

    assert account["hasPassword"] is True
    assert response.json()["user"] == account


async def test_password_is_stored_as_an_argon2_hash(client, database, mailer, sign_in):
    user = await create_user(database)

    await set_password(client, mailer, user, await sign_in(user))

    async with database.open_session() as session:
        assert (await session.get(User, user.id)).password_hash.startswith("$argon2id$")


async def test_decomposed_accent_matches_the_composed_password(client, database):
    user = await create_user(database, password_hash=await hash_password(PASSWORD))

    response = await sign_in_with_password(client, user, "cafe\u0301 at golden hour")

    assert response.status_code == 200


async def test_wrong_password_is_a_field_error(client, database):
    user = await create_user(database, password_hash=await hash_password(PASSWORD))

    response = await sign_in_with_password(client, user, "another password")

    assert (response.status_code, response.json()["fields"]) == (
        422,
        {"password": "wrong_password"},
    )


@pytest.mark.parametrize("password", ["1234567", "x" * 129])
async def test_password_length_is_bounded(client, database, mailer, sign_in, password):
    user = await create_user(database)

    response = await set_password(client, mailer, user, await sign_in(user), password)

    assert list(response.json()["fields"]) == ["password"]


async def test_wrong_code_does_not_set_the_password(client, database, mailer, sign_in):
    user = await create_user(database)
    headers = await sign_in(user)
    await client.post("/me/password/code", headers=headers)
    body = {"password": PASSWORD, "code": create_wrong_code(read_code(mailer, user.email))}

    response = await client.put("/me/password", json=body, headers=headers)

    assert response.json()["code"] == "wrong_code"
    assert (await client.get("/me", headers=headers)).json()["hasPassword"] is False


async def test_password_change_revokes_only_the_other_sessions(client, database, mailer, sign_in):
    user = await create_user(database)
    headers, other_device_headers = await sign_in(user), await sign_in(user)
    other_user_headers = await sign_in(await create_user(database))

    await set_password(client, mailer, user, headers)

    assert (await client.get("/me", headers=headers)).status_code == 200
    assert (await client.get("/me", headers=other_device_headers)).status_code == 401
    assert (await client.get("/me", headers=other_user_headers)).status_code == 200
