from uuid import UUID

from pydantic import Field

from firstfix.schemas import RequiredText, Schema

# The title and an extension become the file name of an attachment, which is a ShortText.
MAX_TITLE_LENGTH = 200


class LibraryDocumentPayload(Schema):
    title: RequiredText = Field(max_length=MAX_TITLE_LENGTH)
    device_models: list[RequiredText] = Field(min_length=1)
    is_active: bool = True


class LibraryDocumentSchema(Schema):
    id: UUID
    title: str
    device_models: list[str]
    file_name: str
    mime: str
    size_bytes: int
    sha256: str
    remote_key: str
