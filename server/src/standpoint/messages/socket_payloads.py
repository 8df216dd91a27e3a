from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.request_context import base_url
from standpoint.core.schemas import ApiModel
from standpoint.messages.queries import get_message_detail
from standpoint.messages.schemas import MessageDetail

Payload = dict[str, object]


def encode_payload(model: ApiModel) -> Payload:
    return model.model_dump(mode="json", by_alias=True)


async def get_socket_message(
    session: AsyncSession, message_id: UUID, secret: SecretStr
) -> MessageDetail:
    """Return the message with URLs relative to the API root.

    One payload goes to clients that reach this server by different hosts, so each adds its own.
    """
    reset_token = base_url.set("")
    try:
        return await get_message_detail(session, message_id, secret)
    finally:
        base_url.reset(reset_token)
