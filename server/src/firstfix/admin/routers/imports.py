from heapq import nsmallest
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response, UploadFile

from firstfix.admin.context import AdminDatabaseSession
from firstfix.admin.pages import redirect_with_message, render_page
from firstfix.admin.staging import load_staged_files, stage_files
from firstfix.exports.workbook import XLSX_MIME
from firstfix.imports.errors import InvalidFileError
from firstfix.imports.limits import MAX_DISPLAYED_WARNING_COUNT, MEGABYTE
from firstfix.imports.results import RowStatus
from firstfix.imports.samples import build_sample_csv, build_sample_workbook
from firstfix.imports.service import IMPORTERS, ImportKind, import_file
from firstfix.media.limits import MAX_DOCUMENT_BYTES
from firstfix.media.responses import build_download_headers

PREVIEW_ROW_COUNT = 50

_PREVIEW_PRIORITIES = {RowStatus.CHANGED: 0, RowStatus.NEW: 1, RowStatus.UNCHANGED: 2}
_STAGED_PATH = "import"
_LIST_URLS = {
    ImportKind.DEVICES: "/admin/device/list",
    ImportKind.ORDERS: "/admin/work-order/list",
}

router = APIRouter(prefix="/imports")


@router.get("/{kind}")
async def show_upload_form(request: Request, kind: ImportKind) -> Response:
    return await _render_upload_form(request, kind)


@router.get("/{kind}/sample.xlsx")
def download_sample_workbook(kind: ImportKind) -> Response:
    content = build_sample_workbook(IMPORTERS[kind].columns)
    return Response(content, media_type=XLSX_MIME, headers=build_download_headers(f"{kind}.xlsx"))


@router.get("/{kind}/sample.csv")
def download_sample_csv(kind: ImportKind) -> Response:
    content = build_sample_csv(IMPORTERS[kind].columns)
    return Response(content, media_type="text/csv", headers=build_download_headers(f"{kind}.csv"))


@router.post("/{kind}")
async def preview_import(
    request: Request, session: AdminDatabaseSession, kind: ImportKind, file: UploadFile
) -> Response:
    content = await file.read()
    try:
        result = await import_file(session, kind, content, is_dry_run=True)
    except InvalidFileError as error:
        return await _render_upload_form(request, kind, error, file.filename)
    rows = nsmallest(PREVIEW_ROW_COUNT, result.rows, lambda row: _PREVIEW_PRIORITIES[row.status])
    columns = IMPORTERS[kind].columns
    return await render_page(
        request,
        "imports/preview.html",
        kind=kind,
        list_url=_LIST_URLS[kind],
        file_name=file.filename,
        result=result,
        rows=rows,
        columns=[column for column in columns if any(getattr(row, column.name) for row in rows)],
        warnings=result.warnings[:MAX_DISPLAYED_WARNING_COUNT],
        upload_id=await stage_files(session, {_STAGED_PATH: content}),
    )


@router.post("/{kind}/{upload_id}")
async def confirm_import(
    request: Request, session: AdminDatabaseSession, kind: ImportKind, upload_id: UUID
) -> Response:
    contents_by_path = await load_staged_files(session, upload_id)
    try:
        result = await import_file(session, kind, contents_by_path.get(_STAGED_PATH, b""))
    except InvalidFileError as error:
        # A record that the file names has changed since the preview.
        return await _render_upload_form(request, kind, error)
    message = f"Imported {kind}: {result.format_counts()}. Phones get them at their next sync."
    return redirect_with_message(request, _LIST_URLS[kind], message)


async def _render_upload_form(
    request: Request,
    kind: ImportKind,
    error: InvalidFileError | None = None,
    file_name: str | None = None,
) -> Response:
    return await render_page(
        request,
        "imports/upload.html",
        status_code=HTTPStatus.BAD_REQUEST if error else HTTPStatus.OK,
        kind=kind,
        list_url=_LIST_URLS[kind],
        importer=IMPORTERS[kind],
        max_megabytes=MAX_DOCUMENT_BYTES // MEGABYTE,
        error=error,
        file_name=file_name,
    )
