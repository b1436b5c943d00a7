from enum import StrEnum
from uuid import UUID, uuid4

from flask_openapi import FileStorage
from pydantic import Field, field_validator
from werkzeug.datastructures import FileStorage as UploadedFile

from doorpath.photos.images import MAX_SIDE_PIXELS
from doorpath.photos.models import PhotoPurpose
from doorpath.schemas import QueryModel, ResponseModel

MAX_PHOTO_BYTES = 3 * 1024 * 1024


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoUpload(QueryModel):
    file: FileStorage = Field(
        description="A JPEG or PNG image. `maxLength` is in bytes.",
        json_schema_extra={"maxLength": MAX_PHOTO_BYTES},
    )
    id: UUID = Field(
        default_factory=uuid4, description="Repeating an upload with its id stores nothing new."
    )
    purpose: PhotoPurpose = PhotoPurpose.PHOTO

    @field_validator("file")
    @classmethod
    def require_file(cls, value: object) -> object:
        # flask-openapi also passes a text field of this name.
        if not isinstance(value, UploadedFile):
            raise ValueError("Attach a JPEG or PNG image")
        return value


class PhotoQuery(QueryModel):
    size: PhotoSize = PhotoSize.FULL


class Photo(ResponseModel):
    id: UUID
    width: int = Field(le=MAX_SIDE_PIXELS)
    height: int = Field(le=MAX_SIDE_PIXELS)
