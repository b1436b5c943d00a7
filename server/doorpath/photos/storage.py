"""Photo files in the media directory. A storage key is the full-size file's relative path."""

import os
from pathlib import Path
from uuid import UUID, uuid4

from doorpath.config import get_settings
from doorpath.photos.images import EncodedImage, ImageFormat
from doorpath.photos.schemas import PhotoSize

EXTENSION_BY_FORMAT: dict[ImageFormat, str] = {"JPEG": "jpg", "PNG": "png"}


def create_storage_key(organization_id: UUID, image_format: ImageFormat) -> str:
    """Return a key that no other upload has, even one with the same photo id."""
    name = uuid4().hex
    return f"{organization_id}/{name[:2]}/{name}.{EXTENSION_BY_FORMAT[image_format]}"


def get_photo_path(storage_key: str, size: PhotoSize) -> Path:
    path = Path(get_settings().media_directory, storage_key).absolute()
    return path if size is PhotoSize.FULL else path.with_stem(f"{path.stem}-thumbnail")


def write_photo_files(storage_key: str, image: EncodedImage) -> None:
    """Write both sizes, or raise `OSError` and leave neither."""
    try:
        _write_file_atomically(get_photo_path(storage_key, PhotoSize.FULL), image.full)
        _write_file_atomically(get_photo_path(storage_key, PhotoSize.THUMBNAIL), image.thumbnail)
    except OSError:
        delete_photo_files(storage_key)
        raise


def delete_photo_files(storage_key: str) -> None:
    for size in PhotoSize:
        get_photo_path(storage_key, size).unlink(missing_ok=True)


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
