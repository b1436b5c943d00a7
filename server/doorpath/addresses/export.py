"""Writes an organization's buildings, markers, steps and photos as GeoJSON with image files."""

import json
import shutil
from collections.abc import Iterator
from pathlib import Path
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from doorpath.buildings import schemas
from doorpath.buildings.models import Building
from doorpath.database import db, disable_statement_timeout
from doorpath.organizations.models import Organization
from doorpath.photos.models import Photo
from doorpath.photos.schemas import PhotoSize
from doorpath.photos.storage import get_photo_path

BUILDINGS_FILE_NAME = "buildings.geojson"
PHOTOS_DIRECTORY_NAME = "photos"
BATCH_SIZE = 500


class ExportSummary(NamedTuple):
    building_count: int
    photo_count: int
    missing_photo_ids: list[UUID]


class _PhotoCopier:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory
        self.paths: dict[UUID, str | None] = {}

    def copy_photo(self, photo_id: UUID | None) -> str | None:
        """Return the relative path of the copy, or None when there is no photo or file."""
        if photo_id is None:
            return None
        if photo_id not in self.paths:
            source = get_photo_path(db.session.get_one(Photo, photo_id).storage_key, PhotoSize.FULL)
            path = f"{PHOTOS_DIRECTORY_NAME}/{photo_id}{source.suffix}" if source.exists() else None
            if path:
                shutil.copyfile(source, self.output_directory / path)
            self.paths[photo_id] = path
        return self.paths[photo_id]

    def dump_with_photo(self, item: schemas.Marker | schemas.Step) -> dict[str, Any]:
        values = item.model_dump(mode="json", by_alias=True)
        return values | {"photo": self.copy_photo(item.photo_id)}


def _build_feature(building: Building, photos: _PhotoCopier) -> dict[str, Any]:
    point = {"type": "Point", "coordinates": [building.lng, building.lat]}
    verified_at = building.last_verified_at
    return {
        "type": "Feature",
        "id": str(building.id),
        "geometry": None if building.lat is None else point,
        "properties": {
            "formattedAddress": building.formatted_address,
            "street": building.street,
            "houseNumber": building.house_number,
            "postcode": building.postcode,
            "city": building.city,
            "sourceId": building.geocoder_id,
            "status": building.status,
            "version": building.version,
            "lastVerifiedAt": verified_at and verified_at.isoformat(),
            "markers": [
                photos.dump_with_photo(schemas.Marker.model_validate(marker))
                for marker in building.markers
            ],
            "steps": [
                photos.dump_with_photo(schemas.Step.model_validate(step)) for step in building.steps
            ],
        },
    }


def _stream_buildings(organization_id: UUID) -> Iterator[Building]:
    query = (
        select(Building)
        .where(Building.organization_id == organization_id)
        .options(selectinload(Building.markers), selectinload(Building.steps))
        .order_by(Building.street_section_id, Building.number_key, Building.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    return iter(db.session.scalars(query))


def export_organization(organization: Organization, output_directory: Path) -> ExportSummary:
    """Write one snapshot. The GeoJSON file gets its name only when it is complete."""
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    disable_statement_timeout()
    (output_directory / PHOTOS_DIRECTORY_NAME).mkdir(parents=True, exist_ok=True)
    photos = _PhotoCopier(output_directory)
    details = {"name": organization.name, "logo": photos.copy_photo(organization.logo_photo_id)}
    partial_path = output_directory / f"{BUILDINGS_FILE_NAME}.partial"
    building_count = 0
    with partial_path.open("w", encoding="utf-8") as file:
        file.write(f'{{"type": "FeatureCollection", "organization": {json.dumps(details)},')
        file.write(' "features": [')
        for building in _stream_buildings(organization.id):
            file.write(",\n" if building_count else "\n")
            file.write(json.dumps(_build_feature(building, photos), ensure_ascii=False))
            building_count += 1
        file.write("\n]}\n")
    partial_path.replace(output_directory / BUILDINGS_FILE_NAME)
    missing_ids = [photo_id for photo_id, path in photos.paths.items() if path is None]
    return ExportSummary(building_count, len(photos.paths) - len(missing_ids), missing_ids)
