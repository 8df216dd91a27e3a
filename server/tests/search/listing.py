async def list_names(client, headers=None, **params):
    response = await client.get("/spots", params=params, headers=headers)
    return [item["name"] for item in response.raise_for_status().json()["items"]]


async def list_all_ids(client, **params):
    """Follow `nextCursor` to the last page."""
    spot_ids = []
    while True:
        page = (await client.get("/spots", params=params)).raise_for_status().json()
        spot_ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return spot_ids
        params["cursor"] = page["nextCursor"]


def get_ids(rows):
    return [str(row.id) for row in rows]
