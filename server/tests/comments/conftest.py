import pytest


@pytest.fixture
def post_comment(client, headers, spot):
    async def send_request(**overrides):
        body = {"targetType": "spot", "targetId": str(spot.id), "body": "Great light", **overrides}
        return await client.post("/comments", json=body, headers=headers)

    return send_request


@pytest.fixture
def get_comments(client, spot):
    async def fetch_page(headers=None, **params):
        params = {"targetType": "spot", "targetId": str(spot.id), **params}
        return (await client.get("/comments", params=params, headers=headers)).json()

    return fetch_page
