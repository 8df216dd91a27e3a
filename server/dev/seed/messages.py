"""Model-written conversations and notifications for the test logins."""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.users import (
    MEMBER_EMAIL,
    MODERATOR_EMAIL,
    SEED_LOGINS,
    USER_EMAIL,
    load_users_by_email,
)
from standpoint.comments.models import Comment
from standpoint.core.clock import get_current_time
from standpoint.core.targets import Target, TargetType
from standpoint.messages.models import Message, ThreadMember
from standpoint.messages.schemas import MessageCreate
from standpoint.messages.service import mark_thread_read, open_thread, send_message
from standpoint.notifications.models import Notification, NotificationCategory, NotificationCode
from standpoint.notifications.service import create_notification
from standpoint.reactions.models import Like, Save
from standpoint.spots.models import Spot
from standpoint.users.models import User
from standpoint.works.models import Work

UNREAD_COUNTS = {NotificationCategory.INTERACTIONS: 2, NotificationCategory.SYSTEM: 1}
INTERACTION_COUNT_PER_CODE = 3
INTERACTIONS: list[tuple[NotificationCode, type[Like | Save | Comment], type[Work | Spot]]] = [
    (NotificationCode.WORK_LIKED, Like, Work),
    (NotificationCode.CONTENT_SAVED, Save, Spot),
    (NotificationCode.COMMENT_ADDED, Comment, Work),
]

# Sender, age in minutes and text. A member has read everything up to their own last message.
CONVERSATIONS = [
    [
        (USER_EMAIL, 1620, "Your viaduct shot is wonderful. How early did you get there?"),
        (MEMBER_EMAIL, 1605, "Thank you! About forty minutes before the first train."),
        (MEMBER_EMAIL, 1604, "The platform fits three tripods at most, so it pays to be early."),
        (USER_EMAIL, 1580, "Good to know. Is a 24-70 enough?"),
        (MEMBER_EMAIL, 26, "Plenty. Mine was at 35 mm."),
        (MEMBER_EMAIL, 25, "I'm going again on Saturday if you'd like to join."),
    ],
    [
        ("ana@example.com", 3000, "Is the coast path open again after the storm?"),
        (USER_EMAIL, 2950, "Yes, since Monday. It's muddy, so bring boots."),
        ("ana@example.com", 2940, "Perfect, gracias!"),
        (USER_EMAIL, 2935, "Show me what you get."),
    ],
    [
        (MEMBER_EMAIL, 400, "Which side of the river has the better light in the evening?"),
        ("haruto@example.com", 190, "東側の土手がおすすめです。日没の30分前がいちばんきれいです。"),
    ],
    [
        (MEMBER_EMAIL, 5900, "Thanks for fixing the directions on that spot."),
        (MODERATOR_EMAIL, 5850, "Any time. The old car park closed last spring."),
    ],
    [
        (MODERATOR_EMAIL, 800, "Any luck with the aurora last night?"),
        ("tom@example.com", 75, "Ten clear minutes at two in the morning. Worth the drive."),
    ],
]


async def seed_conversation(
    session: AsyncSession, users: dict[str, User], lines: list[tuple[str, int, str]]
) -> None:
    first_user, second_user = (users[email] for email in {email for email, _, _ in lines})
    thread_id = await open_thread(session, first_user.id, second_user.id)
    for sequence, (email, age_minutes, text) in enumerate(lines, start=1):
        body = MessageCreate(text=text)
        await send_message(session, thread_id, users[email], body)
        await mark_thread_read(session, thread_id, users[email].id, sequence)
        sent_at = get_current_time() - timedelta(minutes=age_minutes)
        await session.execute(update(Message).filter_by(id=body.id).values(sent_at=sent_at))
    await session.execute(
        update(ThreadMember)
        .filter_by(thread_id=thread_id)
        .values(last_message_at=sent_at, mail_due_at=None)
    )


async def notify_of_interactions(session: AsyncSession, user: User) -> None:
    """The likes, saves and comments steps insert rows directly, which notifies nobody."""
    for code, interaction_model, content_model in INTERACTIONS:
        interactions = await session.scalars(
            select(interaction_model)
            .join(content_model)
            .where(content_model.author_id == user.id)
            .order_by(interaction_model.id)
            .limit(INTERACTION_COUNT_PER_CODE)
        )
        for interaction in interactions.all():
            if isinstance(interaction, Comment):
                actor_id, target = interaction.author_id, Target(TargetType.COMMENT, interaction.id)
            elif isinstance(interaction, Like | Save) and interaction.target:
                actor_id, target = interaction.user_id, interaction.target
            await create_notification(
                session, user_id=user.id, code=code, actor_id=actor_id, target=target
            )


async def seed_notifications(session: AsyncSession, user: User) -> None:
    await notify_of_interactions(session, user)
    if spot_id := await session.scalar(select(Spot.id).filter_by(author_id=user.id).limit(1)):
        await create_notification(
            session,
            user_id=user.id,
            code=NotificationCode.CONTENT_RESTORED,
            target=Target(TargetType.SPOT, spot_id),
        )
    for category, unread_count in UNREAD_COUNTS.items():
        notifications = await session.scalars(
            select(Notification)
            .filter_by(user_id=user.id, category=category)
            .order_by(Notification.id)
        )
        for index, notification in enumerate(notifications):
            notification.created_at = get_current_time() - timedelta(minutes=12 + index * 170)
            notification.read = index >= unread_count


async def seed_messages(session: AsyncSession) -> None:
    users = await load_users_by_email(session)
    for lines in CONVERSATIONS:
        await seed_conversation(session, users, lines)
    for email in SEED_LOGINS:
        await seed_notifications(session, users[email])
