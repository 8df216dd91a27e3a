"""Loads content for review, whatever its status and whoever the moderator has blocked."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from standpoint.collections.models import Collection
from standpoint.content.queries import CONTENT_MODELS, Content
from standpoint.core.targets import Target, TargetType
from standpoint.dynamics.models import Dynamic
from standpoint.media.models import Media
from standpoint.media.schemas import MediaDetail
from standpoint.moderation.schemas import ContentPreview
from standpoint.spots.models import Spot
from standpoint.users.models import User
from standpoint.users.schemas import UserSummary
from standpoint.works.models import Work

MEDIA_RELATIONSHIPS = {TargetType.WORK: Work.media, TargetType.DYNAMIC: Dynamic.images}


async def load_previews(
    session: AsyncSession, targets: Sequence[Target]
) -> dict[Target, ContentPreview]:
    previews = {}
    for target_type in {target.type for target in targets}:
        model = CONTENT_MODELS[target_type]
        statement = (
            select(model, User)
            .join(User, User.id == model.author_id)
            .where(model.id.in_([target.id for target in targets if target.type == target_type]))
        )
        if target_type in MEDIA_RELATIONSHIPS:
            statement = statement.options(selectinload(MEDIA_RELATIONSHIPS[target_type]))
        for content, author in await session.execute(statement):
            assert isinstance(content, Content)
            previews[Target(target_type, content.id)] = build_preview(content, author)
    return previews


def build_preview(content: Content, author: User) -> ContentPreview:
    title = ""
    texts: list[str | None]
    media: list[Media] = []
    match content:
        case Spot():
            title = content.name
            texts = [content.description, content.transport, content.gear_advice]
            texts += [content.best_time, content.tips, content.notes]
        case Work():
            texts = [content.caption, content.processing, content.camera, content.lens]
            media = content.media
        case Collection():
            title, texts = content.title, [content.description]
        case Dynamic():
            texts, media = [content.body], content.images
        case _:
            texts = [content.body]
    return ContentPreview(
        author=UserSummary.model_validate(author),
        title=title,
        text="\n".join(filter(None, texts)),
        media=[MediaDetail.model_validate(item) for item in media],
        status=content.status,
        created_at=content.created_at,
    )
