"""Everything that a copy leaves out is removed here, so the layout cannot print it."""

from collections.abc import Callable
from dataclasses import replace

from firstfix.orders.models import NoteKind, OrderNote
from firstfix.reports.data import ReportData
from firstfix.templates.schemas import RequirementSchema


def build_archive_data(data: ReportData) -> ReportData:
    return _remove_inputs(data, lambda requirement: requirement.credential)


def build_customer_data(data: ReportData) -> ReportData:
    public_data = _remove_inputs(build_archive_data(data), lambda requirement: requirement.internal)
    return replace(public_data, notes=_list_customer_notes(data), archive_record=None)


def _list_customer_notes(data: ReportData) -> list[OrderNote]:
    """A relink note names the previous vehicle and its owner, which can be another customer."""
    return [note for note in data.applicable_notes if note.kind != NoteKind.RELINK]


def _remove_inputs(data: ReportData, is_omitted: Callable[[RequirementSchema], bool]) -> ReportData:
    omitted_ids = {item.id for step in data.steps for item in step.requirements if is_omitted(item)}
    steps = [
        step.model_copy(
            update={"requirements": [item for item in step.requirements if not is_omitted(item)]}
        )
        for step in data.steps
    ]
    return replace(
        data,
        steps=steps,
        values={key: value for key, value in data.values.items() if key not in omitted_ids},
        photos=[item for item in data.photos if item.attachment.requirement_id not in omitted_ids],
        has_omitted_inputs=data.has_omitted_inputs or bool(omitted_ids),
    )
