from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.clock import get_current_time
from firstfix.database import Base
from firstfix.diagnostics.schemas import RemediationKey
from firstfix.input_tests.states import ACTIVE_STATES, EXPECTED_STATES, InputState
from firstfix.templates.schemas import InputName

InputTestStatus = Literal["running", "passed", "failed"]


class InputTest(Base):
    """Its status is derived when read, so it fails at the deadline with no process running."""

    __tablename__ = "input_tests"
    __table_args__ = (Index(None, "device_id", "deadline_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    # No foreign key: the test stays as evidence when a mistaken link is deleted.
    device_link_id: Mapped[UUID]
    input: Mapped[InputName] = mapped_column(Text)
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    observed_count: Mapped[int] = mapped_column(default=0)
    has_reading: Mapped[bool] = mapped_column(default=False)
    # Older records do not count. It is the tracker's time, so a clock offset has no effect.
    first_record_at: Mapped[datetime | None]
    # Set instead of first_record_at if the test could not start.
    start_failure: Mapped[RemediationKey | None]

    @property
    def expected_states(self) -> tuple[InputState, ...]:
        return EXPECTED_STATES[self.input]

    @property
    def status(self) -> InputTestStatus:
        if self.observed_count == len(self.expected_states):
            return "passed"
        return "running" if get_current_time() < self.deadline_at else "failed"

    @property
    def remediation_key(self) -> RemediationKey | None:
        return self.get_failure_cause() if self.status == "failed" else None

    def get_failure_cause(self) -> RemediationKey:
        """Tell why a test that has not passed lacks its next state."""
        if not self.has_reading:
            return self.start_failure or RemediationKey.NOT_REPORTED
        if self.expected_states[self.observed_count] in ACTIVE_STATES:
            return RemediationKey.INPUT_STUCK_INACTIVE
        return RemediationKey.INPUT_STUCK_ACTIVE
