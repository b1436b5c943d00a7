"""Stores drawn pictures as an organization's photos.

Each picture is drawn once. Photos are symbolic links to it, so that an organization is quick to
create and takes no space.
"""

from collections.abc import Iterable
from concurrent.futures import ProcessPoolExecutor
from functools import cache
from hashlib import sha256
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image

from doorpath.database import db
from doorpath.photos.images import encode_image
from doorpath.photos.models import Photo, PhotoPurpose
from doorpath.photos.schemas import PhotoSize
from doorpath.photos.service import FORMAT_BY_PURPOSE
from doorpath.photos.storage import create_storage_key, get_photo_path

from .. import pictures
from ..pictures.logos import Logo, draw_logo
from ..pictures.parts import Picture
from ..settings import STATE_DIRECTORY
from .directions import DemoDirections


@cache
def _get_cache_directory() -> Path:
    """Return a directory that changes with the drawing code."""
    source_paths = sorted(Path(pictures.__file__).parent.glob("*.py"))
    digest = sha256(b"".join(path.read_bytes() for path in source_paths)).hexdigest()
    directory = STATE_DIRECTORY / "pictures" / digest[:12]
    directory.mkdir(parents=True, exist_ok=True)
    return directory


def _get_purpose(picture: Picture | Logo) -> PhotoPurpose:
    return PhotoPurpose.LOGO if isinstance(picture, Logo) else PhotoPurpose.PHOTO


def render_picture(picture: Picture | Logo) -> dict[PhotoSize, Path]:
    """Return the files of `picture`, drawing them if they are not cached."""
    name = sha256(repr(picture).encode()).hexdigest()[:16]
    paths = {size: _get_cache_directory() / f"{name}-{size}" for size in PhotoSize}
    if all(path.exists() for path in paths.values()):
        return paths

    image = draw_logo(picture) if isinstance(picture, Logo) else picture.draw().render_image()
    upload = BytesIO()
    image.save(upload, "PNG", compress_level=0)
    encoded = encode_image(upload.getvalue(), FORMAT_BY_PURPOSE[_get_purpose(picture)])
    for size, content in ((PhotoSize.FULL, encoded.full), (PhotoSize.THUMBNAIL, encoded.thumbnail)):
        # Several servers can share the cache, so a file appears whole or not at all.
        temporary_path = paths[size].with_name(uuid4().hex)
        temporary_path.write_bytes(content)
        temporary_path.replace(paths[size])
    return paths


def render_pictures(all_directions: Iterable[DemoDirections]) -> None:
    """Fill the cache on all processor cores."""
    unique_pictures = {
        step.picture for item in all_directions for step in item.steps if step.picture
    }
    with ProcessPoolExecutor() as executor:
        list(executor.map(render_picture, unique_pictures))


class PhotoLibrary:
    """Adds each picture to one organization at most once."""

    def __init__(self, organization_id: UUID, uploader_id: UUID) -> None:
        self._organization_id = organization_id
        self._uploader_id = uploader_id
        self._photo_ids: dict[Picture | Logo, UUID] = {}

    def get_photo_id(self, picture: Picture | Logo | None) -> UUID | None:
        if picture is None:
            return None
        if picture not in self._photo_ids:
            self._photo_ids[picture] = self._add_photo(picture)
        return self._photo_ids[picture]

    def _add_photo(self, picture: Picture | Logo) -> UUID:
        purpose = _get_purpose(picture)
        storage_key = create_storage_key(self._organization_id, FORMAT_BY_PURPOSE[purpose])
        source_paths = render_picture(picture)
        for size, source_path in source_paths.items():
            path = get_photo_path(storage_key, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            path.symlink_to(source_path)
        with Image.open(source_paths[PhotoSize.FULL]) as image:
            width, height = image.size
        photo = Photo(
            id=uuid4(),
            organization_id=self._organization_id,
            purpose=purpose,
            storage_key=storage_key,
            width=width,
            height=height,
            uploaded_by=self._uploader_id,
        )
        db.session.add(photo)
        return photo.id
