import io
from functools import partial

import pytest
from PIL import Image

from tests.factories.media_files import upload_file


@pytest.fixture
def upload(client, headers):
    return partial(upload_file, client, headers)


@pytest.fixture
def download_image(client):
    async def open_image(url):
        return Image.open(io.BytesIO((await client.get(url)).content))

    return open_image


@pytest.fixture
def list_stored_keys(providers):
    return lambda: [entry["path"] for entry in providers.media_store.list().collect()]
