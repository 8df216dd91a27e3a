from standpoint.messages.schemas import MessageCreate
from standpoint.messages.service import open_thread, send_message


async def create_thread(database, user, peer):
    """Return the id of the two users' thread."""
    async with database.open_session() as session:
        return await open_thread(session, user.id, peer.id)


async def create_message(database, sender, recipient, text="Hello", image=None):
    """Send a message in the two users' thread, and return that thread's id."""
    thread_id = await create_thread(database, sender, recipient)
    body = MessageCreate(text=text, image_id=image.id if image else None)
    async with database.open_session() as session:
        await send_message(session, thread_id, sender, body)
    return thread_id
