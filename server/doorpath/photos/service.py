from collections.abc import Collection
from datetime import timedelta
from functools import partial
from http import HTTPStatus
from uuid import UUID

import structlog
from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from doorpath.auth.identity import Member
from doorpath.buildings.availability import build_member_parameters
from doorpath.database import db, get_current_time, run_after_commit
from doorpath.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from doorpath.photos import images, storage
from doorpath.photos.access import IS_READABLE_BY_ROLE, IS_REFERENCED
from doorpath.photos.models import Photo, PhotoPurpose
from doorpath.photos.schemas import MAX_PHOTO_BYTES, PhotoUpload

UNREFERENCED_PHOTO_LIFETIME = timedelta(days=7)
DELETION_BATCH_SIZE = 500

FORMAT_BY_PURPOSE: dict[PhotoPurpose, images.ImageFormat] = {
    PhotoPurpose.PHOTO: "JPEG",
    PhotoPurpose.LOGO: "PNG",
}

STORAGE_KEY_QUERY_BY_ROLE = {
    role: select(Photo.storage_key).where(Photo.id == bindparam("photo_id"), is_readable)
    for role, is_readable in IS_READABLE_BY_ROLE.items()
}

logger = structlog.get_logger()


class PhotoMissingError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_missing"
    message = "A photo is missing. Add it again."


def store_photo(member: Member, upload: PhotoUpload) -> Photo:
    """Store `upload`, or return the photo that an earlier attempt stored under its id."""
    if upload.purpose is PhotoPurpose.LOGO and not member.is_admin:
        raise ForbiddenError
    image_format = FORMAT_BY_PURPOSE[upload.purpose]
    image = _encode_upload(upload, image_format)
    storage_key = storage.create_storage_key(member.organization_id, image_format)

    db.session.execute(
        insert(Photo)
        .values(
            id=upload.id,
            organization_id=member.organization_id,
            purpose=upload.purpose,
            storage_key=storage_key,
            width=image.width,
            height=image.height,
            uploaded_by=member.user_id,
        )
        .on_conflict_do_nothing(index_elements=[Photo.id])
    )
    photo = db.session.scalar(
        select(Photo).where(
            Photo.id == upload.id,
            Photo.organization_id == member.organization_id,
            Photo.uploaded_by == member.user_id,
        )
    )
    if photo is None:
        raise ConflictError("This photo id is already in use")

    if photo.storage_key == storage_key:
        try:
            storage.write_photo_files(storage_key, image)
        except OSError as error:
            logger.error("photo_write_failed", storage_key=storage_key, exc_info=error)
            raise ServiceUnavailableError("The photo couldn't be saved. Try again.") from error
    return photo


def _encode_upload(upload: PhotoUpload, image_format: images.ImageFormat) -> images.EncodedImage:
    content = upload.file.read()
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"A photo can be at most {MAX_PHOTO_BYTES // 2**20} MB")
    try:
        return images.encode_image(content, image_format)
    except images.ImageDimensionsError as error:
        megapixels = images.MAX_SOURCE_PIXELS // 10**6
        raise ValidationFailedError(f"A photo can have at most {megapixels} megapixels") from error
    except images.InvalidImageError as error:
        raise ValidationFailedError("This file is not a JPEG or PNG image") from error


def get_storage_key(member: Member, photo_id: UUID) -> str:
    """Return the key of a photo that `member` may see. A refusal looks like a missing photo."""
    parameters = {"photo_id": photo_id, **build_member_parameters(member)}
    storage_key = db.session.connection().scalar(STORAGE_KEY_QUERY_BY_ROLE[member.role], parameters)
    if storage_key is None:
        raise NotFoundError
    return storage_key


def lock_readable_photos(member: Member, photo_ids: Collection[UUID]) -> None:
    """Check that `member` may see every photo, and keep the clean-up off them until the commit."""
    found_ids = db.session.scalars(
        select(Photo.id)
        .where(Photo.id.in_(photo_ids), IS_READABLE_BY_ROLE[member.role])
        .with_for_update(read=True, key_share=True),
        build_member_parameters(member),
    ).all()
    if len(found_ids) < len(photo_ids):
        raise PhotoMissingError


def delete_unreferenced_photo_batch() -> int:
    """Delete up to DELETION_BATCH_SIZE expired photos and return their number."""
    is_expired = Photo.created_at < get_current_time() - UNREFERENCED_PHOTO_LIFETIME
    return _delete_unreferenced_photos(
        select(Photo.id).where(is_expired).limit(DELETION_BATCH_SIZE)
    )


def delete_unreferenced_uploads(user_id: UUID) -> None:
    _delete_unreferenced_photos(select(Photo.id).where(Photo.uploaded_by == user_id))


def _delete_unreferenced_photos(id_query: Select[UUID]) -> int:
    candidate_ids = db.session.scalars(
        id_query.where(~IS_REFERENCED).with_for_update(skip_locked=True)
    ).all()
    # A second statement also sees references that were committed while the first one ran.
    storage_keys = db.session.scalars(
        delete(Photo)
        .where(Photo.id.in_(candidate_ids), ~IS_REFERENCED)
        .returning(Photo.storage_key)
    ).all()
    for storage_key in storage_keys:
        run_after_commit(partial(storage.delete_photo_files, storage_key))
    return len(storage_keys)
