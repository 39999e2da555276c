from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import StringConstraints

from firstfix.schemas import Schema

# A SHA-256 and a file extension.
ContentKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}\.[a-z0-9]{1,8}$")]


class UploadFormSchema(Schema):
    attachment_id: UUID
    file: UploadFile


class UploadResultSchema(Schema):
    remote_key: str
