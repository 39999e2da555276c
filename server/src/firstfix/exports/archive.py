"""Streams a ZIP with one directory for each order, without holding more than a chunk of a file."""

import hashlib
import re
from collections.abc import AsyncIterable, AsyncIterator, Iterator, Sequence
from io import RawIOBase
from pathlib import PurePosixPath
from typing import TYPE_CHECKING
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from firstfix.clock import get_current_time
from firstfix.database import SessionFactory
from firstfix.exports.queries import load_orders
from firstfix.exports.records import ArchivedFileSchema, OrderRecordSchema, build_order_record
from firstfix.media.storage import MediaStore
from firstfix.orders.models import AttachmentKind
from firstfix.reports.models import Report
from firstfix.reports.service import render_report

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

_MAX_NAME_LENGTH = 60


class ChunkSink(RawIOBase):
    """It cannot seek, so ZipFile writes each entry's size after its content."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: "ReadableBuffer") -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def stream_archive(
    session_factory: SessionFactory, media_store: MediaStore, order_ids: Sequence[UUID]
) -> AsyncIterator[bytes]:
    sink = ChunkSink()
    with ZipFile(sink, "w") as archive:
        for order_id in order_ids:
            record, report = await _load_record(session_factory, media_store, order_id)
            for file, remote_key in _list_files(record, report):
                record.files.append(file)
                chunks = await _open_file(media_store, remote_key)
                if chunks is None:
                    continue
                digest = hashlib.sha256()
                with archive.open(_build_entry(record, file.path), "w") as entry:
                    async for chunk in chunks:
                        digest.update(chunk)
                        entry.write(chunk)
                        yield sink.take_bytes()
                file.sha256 = digest.hexdigest()
            archive.writestr(
                _build_entry(record, "record.json"),
                record.model_dump_json(by_alias=True, indent=2),
                ZIP_DEFLATED,
            )
            yield sink.take_bytes()
    yield sink.take_bytes()


async def _load_record(
    session_factory: SessionFactory, media_store: MediaStore, order_id: UUID
) -> tuple[OrderRecordSchema, Report | None]:
    async with session_factory() as session:
        [item] = await load_orders(session, [order_id])
        if item.report or not item.order.synced_at:
            return await build_order_record(session, item), item.report
    await render_report(session_factory, media_store, order_id)
    return await _load_record(session_factory, media_store, order_id)


def _list_files(
    record: OrderRecordSchema, report: Report | None
) -> Iterator[tuple[ArchivedFileSchema, str | None]]:
    for number, attachment in enumerate(record.order.attachments, start=1):
        # A phone chooses the file name, which could otherwise leave the directory.
        stem = attachment.requirement_id or PurePosixPath(attachment.file_name).stem
        name = re.sub(r"\W+", "-", stem)[:_MAX_NAME_LENGTH]
        extension = PurePosixPath(attachment.remote_key or "").suffix
        path = f"attachments/{number:02}-{name}{extension}"
        if attachment.kind == AttachmentKind.REPORT:
            path = "report.pdf"
        yield ArchivedFileSchema(path=path, attachment_id=attachment.id), attachment.remote_key
    if report:
        yield ArchivedFileSchema(path="report-archive-copy.pdf"), report.archive_copy_key


async def _open_file(
    media_store: MediaStore, remote_key: str | None
) -> AsyncIterable[bytes] | None:
    try:
        return await media_store.stream_file(remote_key) if remote_key else None
    except FileNotFoundError:
        return None


def _build_entry(record: OrderRecordSchema, path: str) -> ZipInfo:
    return ZipInfo(f"{record.order.number}/{path}", get_current_time().timetuple()[:6])
