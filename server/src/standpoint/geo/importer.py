"""Loads the settlement tables from the GeoNames packages."""

import asyncio
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
from sqlalchemy import exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.geo.models import Settlement, SettlementTerm
from standpoint.geo.rows import SettlementRow, TermRow

COLUMNS_BY_TABLE = {
    Settlement.__tablename__: SettlementRow._fields,
    SettlementTerm.__tablename__: TermRow._fields,
}

logger = structlog.get_logger()


async def import_settlements_if_missing(session: AsyncSession) -> None:
    """Fill the settlement tables if they are empty. Concurrent callers import once."""
    await session.execute(text(f"LOCK TABLE {Settlement.__tablename__} IN EXCLUSIVE MODE"))
    if await session.scalar(select(exists(Settlement))):
        return
    logger.info("settlement_import_started")
    with TemporaryDirectory() as dataset_directory:
        command = [sys.executable, "-m", "standpoint.geo.dataset", dataset_directory]
        await asyncio.to_thread(subprocess.run, command, check=True)
        await copy_dataset(session, Path(dataset_directory))


async def copy_dataset(session: AsyncSession, dataset_directory: Path) -> None:
    """Copy the CSV file that is named after each table into that table."""
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    for table_name, columns in COLUMNS_BY_TABLE.items():
        await connection.driver_connection.copy_to_table(
            table_name, source=dataset_directory / table_name, columns=columns, format="csv"
        )
        await session.execute(text(f"ANALYZE {table_name}"))
