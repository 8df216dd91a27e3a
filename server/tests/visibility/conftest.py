from datetime import timedelta

import pytest

from dev.weather import FakeWeatherProvider
from standpoint.core.clock import get_current_time
from standpoint.core.targets import TargetType
from standpoint.notifications.models import NotificationCode
from tests.factories.collections import create_collection
from tests.factories.comments import create_comment
from tests.factories.dynamics import create_event
from tests.factories.media import create_media
from tests.factories.messages import create_message
from tests.factories.notifications import notify_user
from tests.factories.reactions import create_like, create_save
from tests.factories.spots import create_spot
from tests.factories.users import create_user
from tests.factories.works import create_work
from tests.visibility.cases import CONTENT_SUBJECTS


class Dataset:
    """One subject of each kind by `author`, and the rows of other users that refer to them."""

    def __init__(self, database, viewer):
        self.database = database
        self.viewer = viewer
        self.rows = {}
        self.ids = {}
        # The strings that reveal each subject in a response.
        self.markers = {}

    def add_row(self, name, row, *markers):
        self.rows[name] = row
        self.ids[f"{name}_id"] = row.id
        self.markers[name] = [f'"id":"{row.id}"', f'"itemId":"{row.id}"', *map(str, markers)]
        return row

    async def insert_content(self):
        database = self.database
        author = self.add_row("author", await create_user(database))
        # The most saved spot supplies the cover of its type.
        other_spot = await create_spot(database, name="Viewpoint B", save_count=10)
        self.add_row("other_spot", other_spot)
        self.add_row("third_spot", await create_spot(database))
        spot = await create_spot(database, author, name="Viewpoint A")
        self.add_row("spot", spot, spot.name)
        self.add_row("other_work", await create_work(database, spot=spot))
        cover, image = [await create_media(database, author) for _ in range(2)]
        work = await create_work(database, author, other_spot, [cover], caption="Caption A")
        self.add_row("work", work, work.caption, cover.id)
        collection = await create_collection(database, author, title="Title A")
        self.add_row("collection", collection, collection.title)
        dynamic = await create_event(database, author, images=[image], body="Body A")
        self.add_row("dynamic", dynamic, dynamic.body, image.id)
        comment = await create_comment(database, other_spot, author, body="Comment A")
        self.add_row("comment", comment, comment.body)
        self.ids["thread_id"] = await create_message(database, author, self.viewer, "Message A")
        self.markers["message"] = ["Message A"]

    async def insert_viewer_activity(self):
        database, viewer, rows = self.database, self.viewer, self.rows
        spots = [rows["other_spot"], rows["spot"]]
        self.add_row("spot_collection", await create_collection(database, viewer, spots))
        self.add_row("work_collection", await create_collection(database, viewer, [rows["work"]]))
        await create_like(database, viewer, rows["work"])
        for content in [*spots, rows["work"], rows["collection"]]:
            await create_save(database, viewer, content)

        own_comment = await create_comment(database, rows["other_spot"], viewer)
        self.add_row("own_comment", own_comment)
        reply = await self._reply_to_viewer(rows["other_spot"], own_comment, rows["author"], "Re A")
        self.add_row("reply", reply, reply.body)
        other_user = await create_user(database)
        for name in CONTENT_SUBJECTS:
            comment = await create_comment(database, rows[name], viewer)
            self.add_row(f"comment_on_{name}", comment)
            await self._reply_to_viewer(rows[name], comment, other_user, "Agreed")

    async def _reply_to_viewer(self, content, parent, author, body):
        reply = await create_comment(self.database, content, author, parent, body=body)
        code = NotificationCode.COMMENT_REPLIED
        await notify_user(self.database, self.viewer, code, author, TargetType.COMMENT, reply)
        return reply


@pytest.fixture
def weather_provider():
    return FakeWeatherProvider()


@pytest.fixture
async def user(database):
    """The viewer, who is a member so that the forecast route answers."""
    member_until = get_current_time() + timedelta(days=1)
    return await create_user(database, is_member=True, member_until=member_until)


@pytest.fixture
async def dataset(database, user):
    dataset = Dataset(database, user)
    await dataset.insert_content()
    await dataset.insert_viewer_activity()
    return dataset
