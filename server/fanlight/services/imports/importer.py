"""Runs an import. It commits each chunk itself, to release the agency lock between chunks."""

import asyncio
from collections.abc import AsyncIterator
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.import_report import ImportReport, SkippedRow
from fanlight.models.import_run import ImportRun, ImportStatus, ImportTable
from fanlight.services.imports import history
from fanlight.services.imports.duplicates import DuplicateIndex
from fanlight.services.imports.errors import MissingColumnError
from fanlight.services.imports.owners import OwnerIndex
from fanlight.services.imports.parsing import ParsedRow, ReadFields, parse_rows
from fanlight.services.imports.people import read_person
from fanlight.services.imports.properties import read_property
from fanlight.services.imports.records import CHUNK_ROW_COUNT, insert_records, scan_records
from fanlight.services.imports.report import ReportBuilder
from fanlight.services.imports.source import ImportSource
from fanlight.services.members import lock_agency_as_admin
from fanlight.services.sync.pull import OLDEST_CURSOR


class Importer:
    def __init__(
        self, session: AsyncSession, *, agency_id: UUID, author_id: UUID, source: ImportSource
    ) -> None:
        self._session = session
        self._agency_id = agency_id
        self._author_id = author_id
        self._source = source
        self._builder = ReportBuilder(source)
        self._duplicates = DuplicateIndex(source.table)
        self._indexed_version = OLDEST_CURSOR

    async def preview_rows(self) -> ImportReport:
        """Return the report that `import_rows` would give, and write nothing."""
        await self._refresh_duplicates()
        async for chunk in self._parse_chunks():
            self._builder.add_rows(chunk, self._duplicates)
        return self._builder.report

    async def import_rows(self, *, file_name: str) -> ImportReport:
        if not self._source.has_required_column:
            raise MissingColumnError("no column is mapped to a name field or to address_line")
        run = await history.start_run(
            self._session,
            agency_id=self._agency_id,
            author_id=self._author_id,
            source=self._source,
            file_name=file_name,
        )
        await self._session.commit()
        self._builder.report.import_id = run.id

        status = ImportStatus.INTERRUPTED
        try:
            await self._refresh_duplicates()
            async for chunk in self._parse_chunks():
                await self._commit_chunk(run, chunk)
            status = ImportStatus.COMPLETED
        finally:
            await self._session.rollback()
            await history.finish_run(self._session, run, status=status)
            await self._session.commit()
        return self._builder.report

    async def _commit_chunk(self, run: ImportRun, chunk: list[ParsedRow | SkippedRow]) -> None:
        await lock_agency_as_admin(
            self._session, agency_id=self._agency_id, admin_id=self._author_id
        )
        # A concurrent import, such as a retry after a timeout, can have added the same rows.
        await self._refresh_duplicates()
        if records := self._builder.add_rows(chunk, self._duplicates):
            self._indexed_version = await insert_records(self._session, run=run, records=records)
        history.record_progress(run, self._builder.report)
        await self._session.commit()

    async def _refresh_duplicates(self) -> None:
        self._indexed_version = await scan_records(
            self._session,
            agency_id=self._agency_id,
            table_name=self._source.table,
            since=self._indexed_version,
            add_records=self._duplicates.add_records,
        )

    async def _parse_chunks(self) -> AsyncIterator[list[ParsedRow | SkippedRow]]:
        read_fields = await self._create_fields_reader()
        for start_index in range(0, len(self._source.rows), CHUNK_ROW_COUNT):
            rows = self._source.rows[start_index : start_index + CHUNK_ROW_COUNT]
            yield await asyncio.to_thread(parse_rows, self._source, rows, read_fields)

    async def _create_fields_reader(self) -> ReadFields:
        if self._source.table is ImportTable.PEOPLE:
            return partial(read_person, owner_id=self._author_id)
        owners = OwnerIndex()
        await scan_records(
            self._session,
            agency_id=self._agency_id,
            table_name=ImportTable.PEOPLE,
            since=OLDEST_CURSOR,
            add_records=owners.add_records,
        )
        return partial(read_property, owners=owners)
