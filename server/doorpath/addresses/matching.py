"""Links lines of text to buildings. A line links only when it names exactly one building."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from doorpath.addresses.address import Position
from doorpath.addresses.candidates import fetch_exact_buildings, fetch_known_cities
from doorpath.addresses.comparison import Comparison, compare_record
from doorpath.addresses.locality import list_leading_phrases, read_locality
from doorpath.addresses.parser import ParsedAddress, Reading, parse_address
from doorpath.addresses.parts import extract_parts
from doorpath.addresses.results import build_building_result, build_typed_result
from doorpath.addresses.schemas import AddressParts, ResolvedAddress
from doorpath.addresses.sql import AnyRow
from doorpath.auth.identity import Member

RowsByKey = dict[tuple[str, str], list[AnyRow]]


class Match(NamedTuple):
    row: AnyRow
    reading: Reading
    comparison: Comparison

    @property
    def rank(self) -> tuple[int, ...]:
        """Prefer the reading that explains most of the text: "52 B" before unit B of "52"."""
        return self.comparison.number, -len(self.reading.street), self.comparison.locality


def _list_keys(reading: Reading) -> list[tuple[str, str]]:
    return [(reading.street_key, number.key) for number in reading.layout.numbers]


def _find_best_matches(
    parsed: ParsedAddress, rows_by_key: RowsByKey, known_cities: frozenset[str]
) -> list[Match]:
    """Return the buildings that fit `parsed` best, once each."""
    matches = []
    for reading in parsed.readings:
        rows = [row for key in _list_keys(reading) for row in rows_by_key.get(key, ())]
        if not rows:
            continue
        locality = read_locality(parsed, reading, known_cities)
        for row in rows:
            comparison = compare_record(parsed, reading, locality, row)
            if comparison.is_exact:
                matches.append(Match(row, reading, comparison))
    best_rank = min((match.rank for match in matches), default=None)
    return list({match.row.id: match for match in matches if match.rank == best_rank}.values())


def _resolve_line(
    member: Member,
    text: str,
    parsed: ParsedAddress,
    matches: list[Match],
    position: Position | None,
) -> ResolvedAddress:
    parts = extract_parts(parsed, matches[0].reading if matches else None)
    if len(matches) == 1:
        result = build_building_result(member, matches[0].row, matches[0].comparison.unit, position)
    else:
        result = build_typed_result(text, parts.unit)
    return ResolvedAddress(
        text=text,
        result=result,
        is_ambiguous=len(matches) > 1,
        parts=AddressParts.model_validate(parts),
    )


def resolve_addresses(
    member: Member, lines: Sequence[str], position: Position | None = None
) -> list[ResolvedAddress]:
    """Resolve `lines` in two queries. `position` gives distances and never decides a match."""
    addresses = [parse_address(line, member.country) for line in lines]
    keys = {
        key for parsed in addresses for reading in parsed.readings for key in _list_keys(reading)
    }
    rows_by_key: RowsByKey = defaultdict(list)
    for row in fetch_exact_buildings(member, keys):
        rows_by_key[row.street_key, row.number_key].append(row)
    phrases = {phrase for parsed in addresses for phrase in list_leading_phrases(parsed)}
    known_cities = fetch_known_cities(member, phrases)
    return [
        _resolve_line(
            member, line, parsed, _find_best_matches(parsed, rows_by_key, known_cities), position
        )
        for line, parsed in zip(lines, addresses, strict=True)
    ]
