import re


def read_code(mailer, recipient):
    """Return the code in the latest mail to `recipient`."""
    mail = next(mail for mail in reversed(mailer.sent_mail) if mail.recipient == recipient)
    return re.search(r"\d{6}", mail.text)[0]


def create_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


async def request_sign_in_code(client, mailer, email):
    response = await client.post("/auth/code", json={"email": email})
    assert response.status_code == 204
    return read_code(mailer, email)
