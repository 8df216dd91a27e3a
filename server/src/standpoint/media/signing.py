"""Short-lived URLs for message images."""

import hmac
from uuid import UUID

from pydantic import SecretStr

from standpoint.core.clock import get_current_time
from standpoint.core.errors import ForbiddenError
from standpoint.media.models import Media
from standpoint.media.schemas import MediaDetail

# URLs issued within one window are equal, so that clients can cache the image. Each stays valid
# until the end of the following window.
SIGNING_WINDOW_SECONDS = 30 * 60


def compute_signature(media_id: UUID, expires: int, secret: SecretStr) -> str:
    message = f"media:{media_id}:{expires}".encode()
    return hmac.new(secret.get_secret_value().encode(), message, "sha256").hexdigest()


def build_private_media_detail(media: Media, secret: SecretStr) -> MediaDetail:
    window_index = int(get_current_time().timestamp()) // SIGNING_WINDOW_SECONDS
    expires = (window_index + 2) * SIGNING_WINDOW_SECONDS
    query = f"?expires={expires}&signature={compute_signature(media.id, expires, secret)}"
    detail = MediaDetail.model_validate(media)
    detail.url += query
    detail.card_url += query
    detail.thumbnail_url += query
    return detail


def verify_signature(media_id: UUID, expires: int, signature: str, secret: SecretStr) -> int:
    """Return the seconds for which the URL remains valid."""
    expected_signature = compute_signature(media_id, expires, secret)
    remaining_seconds = expires - int(get_current_time().timestamp())
    is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
    if not is_authentic or remaining_seconds <= 0:
        raise ForbiddenError("invalid_signature", "signature is invalid or has expired")
    return remaining_seconds
