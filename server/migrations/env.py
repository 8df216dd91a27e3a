import os

from alembic import context
from sqlalchemy import create_engine, make_url

from standpoint.metadata import metadata


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"))
with engine.connect() as connection:
    context.configure(connection, target_metadata=metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
