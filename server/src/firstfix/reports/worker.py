"""Lays out PDFs in a child process. In a thread, ReportLab would hold the GIL against requests."""

from anyio import CapacityLimiter, to_process
from sqlalchemy.orm import configure_mappers

from firstfix.reports.data import ReportData
from firstfix.reports.images import ReportImages
from firstfix.reports.pdf.document import render_pdf

_process_limiter = CapacityLimiter(1)


async def start_report_worker() -> None:
    """Start the process ahead of the first report, which would otherwise wait for its imports."""
    await to_process.run_sync(_prepare_worker, limiter=_process_limiter)


async def render_pdf_in_worker(data: ReportData, images: ReportImages) -> bytes:
    return await to_process.run_sync(render_pdf, data, images, limiter=_process_limiter)


def _prepare_worker() -> None:
    configure_mappers()
