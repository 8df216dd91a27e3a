from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, select

from standpoint.core.clock import get_current_time
from standpoint.core.database import Database
from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.media.models import Media
from standpoint.media.store import delete_media_files
from standpoint.providers import Providers

RETENTION_PERIOD = timedelta(days=7)
BATCH_SIZE = 200


def match_unreferenced_media() -> ColumnElement[bool]:
    """Derived from the schema's foreign keys, so that a new referencing table is included."""
    referencing_columns = [
        foreign_key.parent
        for table in Media.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    return and_(*(~exists().where(column == Media.id) for column in referencing_columns))


async def delete_unreferenced_media(database: Database, providers: Providers) -> None:
    is_unreferenced = match_unreferenced_media()
    select_batch = (
        select(Media.id)
        .where(Media.created_at < get_current_time() - RETENTION_PERIOD, is_unreferenced)
        .order_by(Media.id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = select_batch
    while True:
        async with database.open_session() as session:
            media_ids = (await session.scalars(statement)).all()
            if not media_ids:
                return
            # Checked again under the lock: a reference may have been committed during the scan.
            deleted_rows = await session.scalars(
                delete(Media).where(Media.id.in_(media_ids), is_unreferenced).returning(Media)
            )
            await delete_media_files(providers.media_store, deleted_rows.all())
        statement = select_batch.where(Media.id > media_ids[-1])


PERIODIC_TASKS = [PeriodicTask(delete_unreferenced_media, timedelta(hours=6))]
