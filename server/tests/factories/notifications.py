from standpoint.core.targets import Target
from standpoint.notifications.service import create_notification


async def notify_user(database, user, code, actor=None, target_type=None, target=None, params=None):
    async with database.open_session() as session:
        await create_notification(
            session,
            user_id=user.id,
            code=code,
            actor_id=actor.id if actor else None,
            target=Target(target_type, target.id) if target else None,
            params=params,
        )
