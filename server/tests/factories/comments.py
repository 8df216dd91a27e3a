from standpoint.comments.counters import recount_comments
from standpoint.comments.models import Comment
from standpoint.core.targets import TargetType
from tests.factories.users import create_user


async def create_comment(database, content, author=None, parent=None, **overrides):
    """`content` is a spot, work, collection or dynamic."""
    author = author or await create_user(database)
    target_type = TargetType(type(content).__name__.lower())
    values = {"body": "Worth the climb.", f"{target_type}_id": content.id, **overrides}
    comment = Comment(author_id=author.id, parent_id=parent and parent.id, **values)
    async with database.open_session() as session:
        session.add(comment)
        await session.flush()
        await recount_comments(session, target_type, [content.id])
    return comment
