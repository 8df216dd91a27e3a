from uuid import UUID

from standpoint.core.request_context import base_url


def build_media_url(media_id: UUID, file_name: str) -> str:
    return f"{base_url.get()}/media/{media_id}/{file_name}"
