MAX_PHOTO_COUNT = 20
MAX_PHOTO_BYTES = 2_000_000
MAX_DOCUMENT_BYTES = 25 * 1024 * 1024
# The margin is for the multipart boundaries and the attachmentId field.
MAX_UPLOAD_BODY_BYTES = MAX_DOCUMENT_BYTES + 64 * 1024
