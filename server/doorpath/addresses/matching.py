"""Links lines of text to buildings. A line links only when it names exactly one building."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from doorpath.addresses.address import Position
from doorpath.addresses.candidates import fetch_exact_buildings, fetch_known_cities
from doorpath.addresses.comparison import compare_record
from doorpath.addresses.locality import list_leading_city_lookups, read_locality
from doorpath.addresses.normalization import normalize_house_number, normalize_postcode, split_words
from doorpath.addresses.parser import ParsedAddress, Reading, parse_address
from doorpath.addresses.parts import TypedParts, extract_parts
from doorpath.addresses.postcode_search import read_postcode_address
from doorpath.addresses.results import build_building_result, build_typed_result
from doorpath.addresses.schemas import AddressParts, ResolvedAddress
from doorpath.addresses.sql import AnyRow
from doorpath.addresses.street_matches import StreetMatch, find_variant_streets, list_exact_matches
from doorpath.auth.identity import Member


class Match(NamedTuple):
    row: AnyRow
    reading: Reading | None
    """None when a postcode replaces the street."""
    unit: str | None
    rank: tuple[int, ...] = ()
    """Of the matches of one line, only those with the lowest rank count."""


class _Matcher:
    """Matches a batch of addresses. The number of queries does not grow with their count."""

    def __init__(self, member: Member, addresses: list[ParsedAddress]) -> None:
        self.member = member
        self.addresses = addresses
        self.known_cities = fetch_known_cities(member, list_leading_city_lookups(addresses))
        self.address_indexes = {
            reading: index
            for index, parsed in enumerate(addresses)
            for reading in parsed.readings
            if reading.layout.numbers
        }
        self.matches: list[list[Match]] = [[] for _ in addresses]

    def find_matches(self) -> list[list[Match]]:
        """Return the best matches of each address, one for each building."""
        self._match_streets(list_exact_matches(list(self.address_indexes)))
        self._match_postcodes()
        unmatched_readings = [
            reading
            for reading, index in self.address_indexes.items()
            if not self.matches[index] and len(reading.street) <= len(reading.layout.street_range)
        ]
        self._match_streets(find_variant_streets(self.member, unmatched_readings))
        return [_select_best_matches(matches) for matches in self.matches]

    def _match_streets(self, streets: list[StreetMatch]) -> None:
        readings_by_key = defaultdict(list)
        for street in streets:
            for number in street.reading.layout.numbers:
                readings_by_key[street.street_key, number.key].append(street.reading)
        for row in fetch_exact_buildings(self.member, readings_by_key):
            for reading in readings_by_key[row.street_key, row.number_key]:
                self._match_record(reading, row)

    def _match_record(self, reading: Reading, row: AnyRow) -> None:
        index = self.address_indexes[reading]
        parsed = self.addresses[index]
        locality = read_locality(parsed, reading, self.known_cities)
        comparison = compare_record(parsed, reading, locality, row)
        if comparison.is_exact and not _is_number_guessed(parsed, reading, row):
            # Prefer the reading that explains most of the text: "52 B" before unit B of "52".
            rank = comparison.number, -len(reading.street), comparison.locality
            self.matches[index].append(Match(row, reading, comparison.unit, rank))

    def _match_postcodes(self) -> None:
        indexes_by_key = defaultdict(list)
        for index, parsed in enumerate(self.addresses):
            if not self.matches[index] and (address := read_postcode_address(parsed)):
                postcode, number = address
                key = normalize_postcode(postcode), normalize_house_number(number)
                indexes_by_key[key].append(index)
        for row in fetch_exact_buildings(self.member, indexes_by_key, by_postcode=True):
            for index in indexes_by_key[row.postcode_key, row.number_key]:
                self.matches[index].append(Match(row, None, self.addresses[index].unit))


def _is_number_guessed(parsed: ParsedAddress, reading: Reading, row: AnyRow) -> bool:
    """Return True for "Three Oaks Road", which may be a street alone, and "3 Oaks Road"."""
    if not reading.layout.has_number_word:
        return False
    number_word = parsed.tokens[reading.layout.number_range.start].word
    return number_word not in split_words(row.formatted_address)


def _select_best_matches(matches: list[Match]) -> list[Match]:
    best_rank = min((match.rank for match in matches), default=None)
    return list({match.row.id: match for match in matches if match.rank == best_rank}.values())


def _resolve_line(
    member: Member,
    text: str,
    parsed: ParsedAddress,
    matches: list[Match],
    position: Position | None,
) -> ResolvedAddress:
    reading = matches[0].reading if matches else None
    if matches and reading is None and (address := read_postcode_address(parsed)):
        parts = TypedParts(postcode=address[0], house_number=address[1], unit=parsed.unit)
    else:
        parts = extract_parts(parsed, reading)
    if len(matches) == 1:
        result = build_building_result(member, matches[0].row, matches[0].unit, position)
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
    """Resolve `lines` in at most five queries. `position` gives distances and decides no match."""
    addresses = [parse_address(line, member.country) for line in lines]
    all_matches = _Matcher(member, addresses).find_matches()
    return [
        _resolve_line(member, line, parsed, matches, position)
        for line, parsed, matches in zip(lines, addresses, all_matches, strict=True)
    ]
