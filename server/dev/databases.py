"""Creates and drops the databases of development, tests and benchmarks."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///standpoint_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def run_database_command(database_url: str, command: sql.SQL) -> None:
    """Run `command`, whose placeholder is the database name, on the maintenance database."""
    database_name = sql.Identifier(make_url(database_url).database or "")
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(command.format(database_name))


def create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        command = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        run_database_command(database_url, command)


def drop_database(database_url: str) -> None:
    run_database_command(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
