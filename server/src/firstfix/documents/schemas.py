from uuid import UUID

from firstfix.schemas import Schema


class LibraryDocumentSchema(Schema):
    id: UUID
    title: str
    device_models: list[str]
    file_name: str
    mime: str
    size_bytes: int
    sha256: str
    remote_key: str
