from obstore.store import ObjectStore, from_url

from standpoint.core.settings import Settings

MediaStore = ObjectStore


def create_media_store(settings: Settings) -> MediaStore:
    return from_url(settings.media_store_url)
