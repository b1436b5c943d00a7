"""The queries that fetch candidate streets and buildings. Each is built once and is bounded."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Float,
    FromClause,
    Integer,
    SQLColumnExpression,
    Subquery,
    Text,
    TextualSelect,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased

from doorpath.addresses.address import Position
from doorpath.addresses.models import StreetSection, StreetTerm
from doorpath.addresses.sql import (
    MAX_CHARACTER,
    AnyRow,
    AnySelect,
    build_distance,
    build_record_set,
    inline_number,
    precompile_query,
)
from doorpath.auth.identity import Member
from doorpath.buildings.availability import build_member_parameters, select_with_availability
from doorpath.buildings.models import Building, Marker, MarkerType
from doorpath.database import db

MAX_NAMES_PER_TERM = 20
MAX_SECTIONS = 250
MAX_LISTED_SECTIONS = 5
MAX_BUILDINGS = 12

# Costs are in the unit of `similarity.py`, where one typo costs 1.
DISTANCE_COST_PER_DECADE = 0.25
UNKNOWN_DISTANCE_METERS = 20_000
UNNAMED_LOCALITY_COST = 2
OTHER_NUMBER_COST = 4

_ORGANIZATION_ID = bindparam("organization_id", type_=Uuid)
_EMPTY_KEY = literal_column("''", Text)
_END_OF_RANGE = literal_column(f"'{MAX_CHARACTER}'", Text)
_END_OF_NUMBER_RANGE = literal_column("'0'", Text)
# OFFSET keeps a lateral subquery an index lookup per row, whatever the table statistics say.
_NESTED_LOOP_OFFSET = inline_number(0)
_BUILDING = aliased(Building, name="b")


class StreetLookup(NamedTuple):
    """A street to fetch buildings from. Rows carry its list index as `lookup_index`."""

    street_key: str
    base_number: str
    cost: float


class Preferences(NamedTuple):
    """Decides which rows to keep when more match than a query returns."""

    origin: Position
    number_keys: list[str]
    city_keys: list[str]
    postcode_keys: list[str]


def _has_prefix(key: SQLColumnExpression[str], prefix: ColumnElement[str]) -> ColumnElement[bool]:
    return and_(key >= prefix, key < prefix + _END_OF_RANGE)


def _is_in_list(key: SQLColumnExpression[str], name: str) -> ColumnElement[bool]:
    """The parameter `name` holds `_join_keys` of the list, which binds faster than an array."""
    return key == any_(func.string_to_array(bindparam(name), literal_column("'|'")))


def _join_keys(keys: list[str]) -> str:
    return "|".join(keys)


def _add_cost_unless(condition: ColumnElement[bool], cost: int) -> ColumnElement[Any]:
    return case((condition, inline_number(0)), else_=inline_number(cost))


def _build_distance_cost(
    lat: SQLColumnExpression[Any], lng: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    origin = bindparam("lat", type_=Float), bindparam("lng", type_=Float)
    distance = func.coalesce(
        build_distance(lat, lng, *origin), inline_number(UNKNOWN_DISTANCE_METERS)
    )
    decades = func.log(inline_number(1) + distance * inline_number(0.001))
    return decades * inline_number(DISTANCE_COST_PER_DECADE)


def _select_sections(*, by_postcode: bool, limit: int) -> Subquery:
    """Select the best `limit` street sections of the parameter `lookups`."""
    lookups: FromClause = build_record_set(
        "lookups", lookup_index=Integer, key=Text, base_number=Text, cost=Float
    )
    if by_postcode:
        # PostgreSQL otherwise expects 100 prefixes, and at that cost plans each execution anew.
        lookups = select(lookups).limit(inline_number(1)).subquery("lookup")
    section = aliased(StreetSection, name="s")
    is_named = or_(
        _is_in_list(section.city_key, "city_keys"),
        _is_in_list(section.postcode_key, "postcode_keys"),
    )
    matching = select(
        section.id,
        section.street_key,
        section.postcode_key,
        section.city_key,
        (lookups.c.cost + _add_cost_unless(is_named, UNNAMED_LOCALITY_COST)).label("cost"),
        _build_distance_cost(section.lat, section.lng).label("distance_cost"),
    ).where(section.organization_id == _ORGANIZATION_ID)
    if by_postcode:
        matching = (
            matching.where(_has_prefix(section.postcode_key, lookups.c.key))
            .where(section.postcode_key != _EMPTY_KEY)
            .order_by(section.postcode_key)
            .limit(inline_number(MAX_SECTIONS))
        )
    else:
        matching = matching.where(section.street_key == lookups.c.key).offset(_NESTED_LOOP_OFFSET)
    sections = matching.correlate(lookups).lateral("m")
    return (
        select(sections, lookups.c.lookup_index, lookups.c.base_number)
        .select_from(lookups.join(sections, true()))
        .order_by(sections.c.cost + sections.c.distance_cost)
        .limit(inline_number(limit))
        .subquery("best")
    )


def _select_records(sections: FromClause) -> AnySelect:
    """Select the buildings of `sections`, with the columns that `comparison.py` reads."""
    building = _BUILDING
    is_door = Marker.type == literal_column(f"'{MarkerType.DOOR}'")
    unit_ranges = select(func.string_agg(Marker.unit_ranges, literal_column("','"))).where(
        Marker.building_id == building.id, is_door
    )
    return select(
        building.id,
        building.formatted_address,
        building.number_key,
        building.lat,
        building.lng,
        sections.c.street_key,
        sections.c.postcode_key,
        sections.c.city_key,
        case((building.version > inline_number(0), unit_ranges.scalar_subquery())).label(
            "unit_ranges"
        ),
    ).where(building.street_section_id == sections.c.id)


def _build_building_query(*, by_postcode: bool, by_number: bool) -> AnySelect:
    """Keep the SQL under 4,096 bytes: psycopg parses a longer statement on every execution."""
    limit = MAX_SECTIONS if by_number else MAX_LISTED_SECTIONS
    sections = _select_sections(by_postcode=by_postcode, limit=limit)
    distance_cost = _build_distance_cost(_BUILDING.lat, _BUILDING.lng).label("distance_cost")
    in_section = _select_records(sections).add_columns(distance_cost)
    if by_number:
        in_section = in_section.where(
            _BUILDING.number_key >= sections.c.base_number,
            _BUILDING.number_key < sections.c.base_number + _END_OF_NUMBER_RANGE,
        )
    buildings = in_section.offset(_NESTED_LOOP_OFFSET).correlate(sections).lateral("n")
    is_typed_number = _is_in_list(buildings.c.number_key, "number_keys")
    number_cost = _add_cost_unless(is_typed_number, OTHER_NUMBER_COST)
    return select_with_availability(
        select(buildings, sections.c.lookup_index)
        .select_from(sections.join(buildings, true()))
        .order_by(sections.c.cost + buildings.c.distance_cost + number_cost)
        .limit(inline_number(MAX_BUILDINGS))
        .subquery("r")
    )


def _build_exact_query(*, by_postcode: bool) -> AnySelect:
    lookups = build_record_set("lookups", key=Text, number_key=Text)
    sections = StreetSection.__table__.alias("s")
    has_key = (
        and_(sections.c.postcode_key == lookups.c.key, sections.c.postcode_key != _EMPTY_KEY)
        if by_postcode
        else sections.c.street_key == lookups.c.key
    )
    records = (
        _select_records(sections)
        .join_from(sections, _BUILDING)
        .where(
            sections.c.organization_id == _ORGANIZATION_ID,
            has_key,
            _BUILDING.number_key == lookups.c.number_key,
        )
        .offset(_NESTED_LOOP_OFFSET)
        .lateral("matches")
    )
    return select_with_availability(
        select(records).select_from(lookups.join(records, true())).subquery("records")
    )


def _build_street_name_query() -> AnySelect:
    prefixes = build_record_set("prefixes", prefix=Text, flags=Integer)
    terms = (
        select(StreetTerm.street)
        .where(
            StreetTerm.organization_id == _ORGANIZATION_ID,
            _has_prefix(StreetTerm.term, prefixes.c.prefix),
        )
        .order_by(StreetTerm.term)
        .limit(inline_number(MAX_NAMES_PER_TERM))
        .lateral("terms")
    )
    return (
        select(terms.c.street, func.bit_or(prefixes.c.flags).label("flags"))
        .select_from(prefixes.join(terms, true()))
        .group_by(terms.c.street)
    )


def _build_city_query() -> AnySelect:
    lookups = build_record_set("lookups", first_key=Text, last_key=Text)
    sections = (
        select(StreetSection.city_key)
        .where(
            StreetSection.organization_id == _ORGANIZATION_ID,
            StreetSection.city_key.between(lookups.c.first_key, lookups.c.last_key),
        )
        .order_by(StreetSection.city_key)
        .limit(inline_number(1))
        .lateral("sections")
    )
    return select(lookups.c.first_key).select_from(lookups.join(sections, true()))


_BUILDING_QUERIES = {
    (by_postcode, by_number): precompile_query(
        _build_building_query(by_postcode=by_postcode, by_number=by_number)
    )
    for by_postcode in (False, True)
    for by_number in (False, True)
}
_EXACT_QUERIES = {
    by_postcode: precompile_query(_build_exact_query(by_postcode=by_postcode))
    for by_postcode in (False, True)
}
_STREET_NAME_QUERY = precompile_query(_build_street_name_query())
_CITY_QUERY = precompile_query(_build_city_query())


def _fetch_rows(query: TextualSelect, member: Member, **parameters: object) -> Sequence[AnyRow]:
    return (
        db.session.connection().execute(query, build_member_parameters(member) | parameters).all()
    )


def fetch_buildings(
    member: Member, lookups: list[StreetLookup], preferences: Preferences, by_postcode: bool = False
) -> Sequence[AnyRow]:
    """Fetch the best buildings of `lookups`, which either all have a base number or none has.

    With `by_postcode`, there is one lookup, whose `street_key` is the prefix of a postcode key.
    """
    return _fetch_rows(
        _BUILDING_QUERIES[by_postcode, bool(lookups[0].base_number)],
        member,
        lookups=[
            {"lookup_index": index, "key": key, "base_number": base_number, "cost": cost}
            for index, (key, base_number, cost) in enumerate(lookups)
        ],
        lat=preferences.origin.lat,
        lng=preferences.origin.lng,
        number_keys=_join_keys(preferences.number_keys),
        city_keys=_join_keys(preferences.city_keys),
        postcode_keys=_join_keys(preferences.postcode_keys),
    )


def fetch_exact_buildings(
    member: Member, keys: Iterable[tuple[str, str]], by_postcode: bool = False
) -> Sequence[AnyRow]:
    """Fetch every building that has one of the (street key, number key) pairs.

    With `by_postcode`, the first key of each pair is a postcode key instead.
    """
    lookups = [{"key": key, "number_key": number_key} for key, number_key in keys]
    return _fetch_rows(_EXACT_QUERIES[by_postcode], member, lookups=lookups) if lookups else []


def fetch_street_names(member: Member, flags_by_prefix: Mapping[str, int]) -> dict[str, int]:
    """Map each street name under the term prefixes to the bitwise OR of their flags."""
    prefixes = [{"prefix": prefix, "flags": flags} for prefix, flags in flags_by_prefix.items()]
    rows = _fetch_rows(_STREET_NAME_QUERY, member, prefixes=prefixes) if prefixes else ()
    return {row.street: row.flags for row in rows}


def fetch_known_cities(member: Member, city_keys: Iterable[str]) -> frozenset[str]:
    """Return those of `city_keys` in which the organization has addresses.

    A key that ends in a space stands for any longer name that starts with it.
    """
    lookups = [
        {"first_key": key, "last_key": key + MAX_CHARACTER if key.endswith(" ") else key}
        for key in city_keys
    ]
    rows = _fetch_rows(_CITY_QUERY, member, lookups=lookups) if lookups else ()
    return frozenset(key for (key,) in rows)
