"""Files in the storage directory, named by generated keys and never by a client's text."""

import asyncio
import hashlib
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote
from uuid import uuid4

import aiofiles
import aiofiles.os
import filetype
from fastapi import UploadFile
from filetype.types import archive, image

from trialside.documents.models import MimeType
from trialside.errors import InvalidFieldsError, TooLargeError

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 255
CHUNK_BYTES = 256 * 1024
ACCEPTED_TYPES = (archive.Pdf(), image.Png(), image.Jpeg())


@dataclass
class StoredFile:
    key: str
    name: str
    mime_type: MimeType
    size_bytes: int
    sha256: str


def decode_file_name(upload: UploadFile) -> str:
    """React Native percent-encodes a multipart filename, as RFC 7578 allows."""
    return unquote(upload.filename or "").replace("\x00", "")[:MAX_FILE_NAME_LENGTH] or "document"


async def detect_mime_type(upload: UploadFile) -> MimeType:
    file_type = filetype.match(await upload.read(CHUNK_BYTES), matchers=ACCEPTED_TYPES)
    if file_type is None:
        raise InvalidFieldsError({"file": "unsupported_type"})
    await upload.seek(0)
    mime_type: MimeType = file_type.mime
    return mime_type


async def write_upload(upload: UploadFile, path: Path) -> StoredFile:
    mime_type = await detect_mime_type(upload)
    digest, size_bytes = hashlib.sha256(), 0
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "xb") as output:
        while chunk := await upload.read(CHUNK_BYTES):
            size_bytes += len(chunk)
            if size_bytes > MAX_FILE_BYTES:
                raise TooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes")
            digest.update(chunk)
            await output.write(chunk)
        # The file must be durable before the row that refers to it is.
        await output.flush()
        await asyncio.to_thread(os.fsync, output.fileno())
    name = decode_file_name(upload)
    return StoredFile(path.name, name, mime_type, size_bytes, digest.hexdigest())


@asynccontextmanager
async def store_upload(directory: Path, upload: UploadFile) -> AsyncIterator[StoredFile]:
    """Yield the stored file. It is deleted if the block raises, and otherwise moved to its key."""
    path = directory / uuid4().hex
    try:
        stored_file = await write_upload(upload, path)
        yield stored_file
    except BaseException:
        # Synchronous, so that it also runs in a cancelled task.
        path.unlink(missing_ok=True)
        raise
    await aiofiles.os.replace(path, directory / stored_file.key)
