from uuid import uuid4

from firstfix.media.limits import MAX_UPLOAD_BODY_BYTES

CHUNK_BYTES = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}


class OversizedBody:
    """A streamed multipart body that counts the bytes which the server has read."""

    size_bytes = 2 * MAX_UPLOAD_BODY_BYTES
    consumed_bytes = 0

    async def __aiter__(self):
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        while self.consumed_bytes < self.size_bytes:
            self.consumed_bytes += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)


async def test_oversized_content_length_is_refused_before_reading(client):
    body = OversizedBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str(body.size_bytes)}

    response = await client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.consumed_bytes) == (413, 0)


async def test_chunked_body_is_refused_at_the_limit(client):
    body = OversizedBody()

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert response.json()["code"] == "file_too_large"
    assert body.consumed_bytes <= MAX_UPLOAD_BODY_BYTES + CHUNK_BYTES


async def test_anonymous_upload_is_refused_before_reading(anonymous_client):
    body = OversizedBody()

    response = await anonymous_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.consumed_bytes) == (401, 0)


async def test_form_without_a_file_names_the_field(client):
    response = await client.post("/media", data={"attachmentId": str(uuid4())})

    assert response.json() == {"code": "invalid_request", "message": "file: Field required"}


async def test_malformed_multipart_body_returns_400(client):
    response = await client.post("/media", content=b"not multipart", headers=MULTIPART_HEADERS)

    assert response.status_code == 400
