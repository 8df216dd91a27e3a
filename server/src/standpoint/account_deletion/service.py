from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.auth.models import AuthSession
from standpoint.auth.service import erase_address_records
from standpoint.auth.tokens import revoke_auth_sessions
from standpoint.comments.service import erase_comments_of_author
from standpoint.media.service import delete_media_of_owner
from standpoint.media.store import MediaStore
from standpoint.messages.models import Thread
from standpoint.reactions.service import erase_reactions_of_user
from standpoint.spots.models import Spot
from standpoint.spots.service import erase_spots_of_author
from standpoint.users.models import User
from standpoint.works.service import erase_works_of_author, unlink_spot_works


async def delete_account(session: AsyncSession, store: MediaStore, user: User) -> None:
    """Erase `user`. Foreign keys remove or anonymise the rows that no counter depends on."""
    # The lock blocks every insert that references the user, so none escapes the steps below.
    await session.execute(select(User.id).where(User.id == user.id).with_for_update())
    await revoke_auth_sessions(session, AuthSession.user_id == user.id)
    await erase_address_records(session, user.email)
    await erase_reactions_of_user(session, user.id)
    await erase_comments_of_author(session, user.id)
    await erase_works_of_author(session, user.id)
    for spot_id in await session.scalars(select(Spot.id).where(Spot.author_id == user.id)):
        await unlink_spot_works(session, spot_id)
    await erase_spots_of_author(session, user.id)
    await session.execute(
        delete(Thread).where(
            ((Thread.first_user_id == user.id) & Thread.second_user_id.is_(None))
            | ((Thread.second_user_id == user.id) & Thread.first_user_id.is_(None))
        )
    )
    await delete_media_of_owner(session, store, user.id)
    await session.execute(delete(User).where(User.id == user.id))
