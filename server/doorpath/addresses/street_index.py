"""Keeps street sections and search terms in step with the buildings."""

from collections.abc import Iterator, Sequence
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from doorpath.addresses.address import Address
from doorpath.addresses.bulk_insert import copy_rows
from doorpath.addresses.models import StreetSection, StreetTerm
from doorpath.addresses.normalization import (
    normalize_city,
    normalize_postcode,
    normalize_street,
    split_words,
)
from doorpath.addresses.sql import is_any_of
from doorpath.addresses.terms import (
    build_cell_terms,
    build_prefix_terms,
    build_typo_terms,
    get_cell,
)
from doorpath.addresses.variants import build_variant_terms
from doorpath.database import db


class SectionKey(NamedTuple):
    street_key: str
    cell: str
    postcode_key: str
    city_key: str


_KEY_COLUMNS = [getattr(StreetSection, name) for name in SectionKey._fields]


def _build_section_key(street: str, cell: str, postcode: str, city: str) -> SectionKey:
    return SectionKey(
        normalize_street(street), cell, normalize_postcode(postcode), normalize_city(city)
    )


def _load_section_ids(organization_id: UUID, street_keys: set[str]) -> dict[SectionKey, int]:
    query = select(StreetSection.id, *_KEY_COLUMNS).where(
        StreetSection.organization_id == organization_id,
        is_any_of(StreetSection.street_key, street_keys),
    )
    return {SectionKey(*key): section_id for section_id, *key in db.session.execute(query)}


def _list_new_terms(
    stored_keys: list[SectionKey], new_sections: dict[SectionKey, Address]
) -> Iterator[tuple[str, str]]:
    """Yield (term, street) for each street name and cell that has no section yet."""
    indexed_streets = {key.street_key for key in stored_keys}
    indexed_cells = {(key.street_key, key.cell) for key in stored_keys}
    for key, address in new_sections.items():
        if (key.street_key, key.cell) in indexed_cells:
            continue
        words = split_words(address.street)
        prefix_terms = build_prefix_terms(words)
        terms = build_cell_terms(key.cell, prefix_terms) if key.cell else set()
        if key.street_key not in indexed_streets:
            terms |= prefix_terms | build_typo_terms(words) | build_variant_terms(words)
        indexed_streets.add(key.street_key)
        indexed_cells.add((key.street_key, key.cell))
        yield from ((term, address.street) for term in terms)


def _insert_sections(
    organization_id: UUID, stored_keys: list[SectionKey], new_sections: dict[SectionKey, Address]
) -> None:
    owner = organization_id.bytes
    # In index order, which PostgreSQL inserts faster.
    terms = sorted(_list_new_terms(stored_keys, new_sections), key=itemgetter(0))
    copy_rows(
        StreetTerm,
        ("organization_id", "term", "street"),
        ((owner, term, street) for term, street in terms),
    )
    copy_rows(
        StreetSection,
        ("organization_id", "lat", "lng", *SectionKey._fields),
        ((owner, first.lat, first.lng, *key) for key, first in new_sections.items()),
    )


def index_streets(organization_id: UUID, addresses: Sequence[Address]) -> list[int]:
    """Return the section id of each address, after adding the missing sections and terms.

    The caller must hold `identity.lock_addresses`.
    """
    spellings = [
        (street, get_cell(lat, lng), postcode, city)
        for street, _, postcode, city, lat, lng in addresses
    ]
    keys: dict[tuple[str, str, str, str], SectionKey] = {}
    first_addresses: dict[SectionKey, Address] = {}
    for spelling, address in zip(spellings, addresses, strict=True):
        if spelling not in keys:
            keys[spelling] = key = _build_section_key(*spelling)
            first_addresses.setdefault(key, address)
    street_keys = {key.street_key for key in first_addresses}
    section_ids = _load_section_ids(organization_id, street_keys)
    new_sections = {key: first for key, first in first_addresses.items() if key not in section_ids}
    if new_sections:
        _insert_sections(organization_id, list(section_ids), new_sections)
        section_ids = _load_section_ids(organization_id, street_keys)
    return [section_ids[keys[spelling]] for spelling in spellings]
