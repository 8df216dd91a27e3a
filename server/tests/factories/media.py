from standpoint.media.models import Media, MediaKind
from tests.factories.rows import insert_row


async def create_media(database, owner, **overrides):
    """Insert a media row with no stored files."""
    values = {"kind": MediaKind.IMAGE, "width": 1500, "height": 1000, "blurhash": "00Hx$$"}
    return await insert_row(database, Media(owner_id=owner.id, **values | overrides))
