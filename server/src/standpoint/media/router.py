from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.responses import StreamingResponse
from sqlalchemy.exc import IntegrityError

from standpoint.auth.dependencies import CurrentUser
from standpoint.core.dependencies import AppRateLimiter, AppSettings, ClientAddress, Session
from standpoint.core.error_handlers import ErrorBody
from standpoint.core.errors import NotFoundError, UnauthenticatedError
from standpoint.media.downloads import create_file_response
from standpoint.media.models import MediaFile, MediaPurpose
from standpoint.media.schemas import MediaDetail
from standpoint.media.service import store_media_file
from standpoint.media.signing import build_private_media_detail, verify_signature
from standpoint.media.store import MediaStore, build_object_key
from standpoint.media.uploads import UPLOAD_BODY_SCHEMA, receive_upload

PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"
MAX_UNIX_TIME = 2**40
FILE_CONTENT: dict[str, object] = {"image/webp": {}, "video/mp4": {}}

router = APIRouter(tags=["media"])


async def get_media_store(request: Request) -> MediaStore:
    store: MediaStore = request.app.state.providers.media_store
    return store


AppMediaStore = Annotated[MediaStore, Depends(get_media_store)]


@router.post(
    "/media",
    status_code=201,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_BODY_SCHEMA}},
        }
    },
)
async def upload_media(
    request: Request,
    user: CurrentUser,
    session: Session,
    store: AppMediaStore,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> MediaDetail:
    limit = f"{settings.client_uploads_per_hour}/hour"
    await rate_limiter.consume(limit, "uploads", client_address)
    # Ends the transaction of the token check, so that a slow upload holds no connection.
    await session.commit()
    with TemporaryDirectory() as directory_name:
        path = Path(directory_name) / "upload"
        purpose = await receive_upload(request, path)
        try:
            media = await store_media_file(session, store, user.id, path, purpose)
        except IntegrityError as error:
            raise UnauthenticatedError("account was deleted during the upload") from error
    if purpose == MediaPurpose.MESSAGE:
        return build_private_media_detail(media, settings.jwt_secret)
    return MediaDetail.model_validate(media)


@router.get(
    "/media/{media_id}/{media_file}",
    response_class=StreamingResponse,
    responses={
        200: {"content": FILE_CONTENT},
        206: {"content": FILE_CONTENT},
        416: {"model": ErrorBody},
    },
)
async def get_media_file(
    media_id: UUID,
    media_file: MediaFile,
    store: AppMediaStore,
    settings: AppSettings,
    expires: Annotated[int, Query(ge=0, le=MAX_UNIX_TIME)] = 0,
    signature: Annotated[str | None, Query(max_length=64)] = None,
    range_header: Annotated[str | None, Header(alias="Range")] = None,
) -> StreamingResponse:
    if signature is None:
        purpose, cache_control = MediaPurpose.PUBLIC, PUBLIC_CACHE_CONTROL
    else:
        max_age = verify_signature(media_id, expires, signature, settings.jwt_secret)
        purpose, cache_control = MediaPurpose.MESSAGE, f"private, max-age={max_age}"
    key = build_object_key(purpose, media_id, media_file)
    try:
        return await create_file_response(store, key, range_header, cache_control)
    except FileNotFoundError as error:
        raise NotFoundError("media", media_id) from error
