"""Address search. The street is first looked up as typed, and by similarity only if needed."""

from typing import NamedTuple

from doorpath.addresses.address import Position
from doorpath.addresses.candidates import (
    Preferences,
    StreetLookup,
    fetch_buildings,
    fetch_known_cities,
)
from doorpath.addresses.comparison import Boundary, Comparison, NumberFit, compare_record
from doorpath.addresses.locality import (
    LocalityFit,
    TypedLocality,
    list_leading_city_lookups,
    read_locality,
)
from doorpath.addresses.normalization import get_base_number
from doorpath.addresses.parser import Layout, ParsedAddress, Reading, parse_address
from doorpath.addresses.parts import extract_parts
from doorpath.addresses.postcode_search import search_postcode
from doorpath.addresses.results import build_building_result, build_typed_result
from doorpath.addresses.schemas import SearchResult
from doorpath.addresses.sql import AnyRow
from doorpath.addresses.street_matches import (
    StreetMatch,
    find_similar_streets,
    list_exact_matches,
)
from doorpath.auth.identity import Member

MAX_RESULTS = 10

# Costs are in the unit of `similarity.py`, where one typo costs 1.
NUMBER_COSTS = {
    NumberFit.EXACT: 0.0,
    NumberFit.WITH_UNIT: 0.3,
    NumberFit.UNLISTED_UNIT: 2.0,
    NumberFit.DIFFERENT: 3.0,
}
LOCALITY_COSTS = {
    LocalityFit.CONFIRMED: 0.0,
    LocalityFit.COMPATIBLE: 0.3,
    LocalityFit.APPROXIMATE: 0.5,
    LocalityFit.DIFFERENT: 3.0,
}
BOUNDARY_COSTS = {Boundary.CLEAR: 0.0, Boundary.UNCLEAR: 0.6, Boundary.INSIDE_NAME: 1.7}
COST_PER_PLAUSIBILITY = 0.15
MAX_LAYOUT_COST = 0.6
LEADING_TEXT_COST = 0.1
# A layout this much less plausible than the best does not decide which localities to prefer.
PLAUSIBILITY_MARGIN = 4.0
# A record whose street costs more than this is listed after the address as typed.
MAX_LIKELY_STREET_COST = 1.65
# The distance cost of about 15 km. Beyond it, a similar name nearby can beat an exact match.
MAX_CONCLUSIVE_DISTANCE_COST = 0.3


class Candidate(NamedTuple):
    row: AnyRow
    comparison: Comparison
    street_cost: float
    is_street_as_typed: bool
    layout: Layout

    @property
    def is_exact(self) -> bool:
        return self.is_street_as_typed and self.comparison.is_exact

    @property
    def is_likely(self) -> bool:
        """Whether the courier probably means this record and not an address without one."""
        return (
            self.comparison.is_same_number
            and self.comparison.locality is not LocalityFit.DIFFERENT
            and self.street_cost <= MAX_LIKELY_STREET_COST
        )

    @property
    def has_typed_number(self) -> bool:
        """Whether the text has a house number. "Seven Sisters Road" may be a street alone."""
        return bool(self.layout.numbers) and not self.layout.has_number_word and self.is_likely

    @property
    def is_conclusive(self) -> bool:
        is_near: bool = self.row.distance_cost <= MAX_CONCLUSIVE_DISTANCE_COST
        return self.is_exact and (is_near or self.comparison.locality is LocalityFit.CONFIRMED)

    @property
    def rank(self) -> tuple[bool, bool, float]:
        cost = (
            self.street_cost
            + NUMBER_COSTS[self.comparison.number]
            + LOCALITY_COSTS[self.comparison.locality]
            + self.row.distance_cost
        )
        return not self.is_likely, self.comparison.locality is not LocalityFit.CONFIRMED, cost


class _StreetSearch:
    """The lookups for one parsed query."""

    def __init__(self, member: Member, parsed: ParsedAddress, origin: Position) -> None:
        self.member = member
        self.parsed = parsed
        self.origin = origin
        self.known_cities = fetch_known_cities(member, list_leading_city_lookups([parsed]))
        self.localities: dict[Reading, TypedLocality] = {}

    def find_candidates(self) -> list[Candidate]:
        """Return the candidates, best first."""
        numbered = [reading for reading in self.parsed.readings if reading.layout.numbers]
        numberless = [reading for reading in self.parsed.readings if not reading.layout.numbers]
        candidates = self._fetch_candidates(list_exact_matches(numbered))
        if numbered and not any(candidate.is_conclusive for candidate in candidates):
            similar = find_similar_streets(self.member, numbered, self.origin)
            candidates += self._fetch_candidates(similar)
        if numberless and not any(candidate.has_typed_number for candidate in candidates):
            similar = find_similar_streets(self.member, numberless, self.origin)
            candidates += self._fetch_candidates(list_exact_matches(numberless) + similar)
        return sorted(candidates, key=lambda candidate: candidate.rank)

    def _get_locality(self, reading: Reading) -> TypedLocality:
        if reading not in self.localities:
            self.localities[reading] = read_locality(self.parsed, reading, self.known_cities)
        return self.localities[reading]

    def _rate_street(self, match: StreetMatch) -> float:
        best_plausibility = self.parsed.readings[0].layout.plausibility
        shortfall = best_plausibility - match.reading.layout.plausibility
        layout_cost = min(COST_PER_PLAUSIBILITY * shortfall, MAX_LAYOUT_COST)
        return match.cost + layout_cost + LEADING_TEXT_COST * bool(match.reading.leading)

    def _build_lookups(self, matches: list[StreetMatch]) -> list[tuple[StreetLookup, StreetMatch]]:
        lookups = []
        for match in matches:
            layout = match.reading.layout
            dropped_count = len(layout.street_range) - len(match.reading.street)
            cost = self._rate_street(match) + BOUNDARY_COSTS[Boundary.UNCLEAR] * (dropped_count > 0)
            for base_number in {get_base_number(number.key) for number in layout.numbers} or {""}:
                lookups.append((StreetLookup(match.street_key, base_number, cost), match))
        return lookups

    def _build_preferences(self, matches: list[StreetMatch]) -> Preferences:
        readings = {match.reading for match in matches}
        min_plausibility = max(item.layout.plausibility for item in readings) - PLAUSIBILITY_MARGIN
        localities = [
            self._get_locality(reading)
            for reading in readings
            if reading.layout.plausibility >= min_plausibility
        ]
        return Preferences(
            origin=self.origin,
            number_keys=list({n.key for reading in readings for n in reading.layout.numbers}),
            city_keys=list({phrase for locality in localities for phrase in locality.phrases}),
            postcode_keys=list({item.postcode_key for item in localities if item.postcode}),
        )

    def _fetch_candidates(self, matches: list[StreetMatch]) -> list[Candidate]:
        if not matches:
            return []
        lookups = self._build_lookups(matches)
        rows = fetch_buildings(
            self.member, [lookup for lookup, _ in lookups], self._build_preferences(matches)
        )
        return [self._build_candidate(lookups[row.lookup_index][1], row) for row in rows]

    def _build_candidate(self, match: StreetMatch, row: AnyRow) -> Candidate:
        reading = match.reading
        comparison = compare_record(self.parsed, reading, self._get_locality(reading), row)
        street_cost = self._rate_street(match) + BOUNDARY_COSTS[comparison.boundary]
        is_as_typed = match.street_key == reading.street_key
        return Candidate(row, comparison, street_cost, is_as_typed, reading.layout)


def search_addresses(member: Member, text: str, position: Position | None) -> list[SearchResult]:
    """Return the buildings that `text` can mean, and `text` itself unless one matches exactly.

    Without `position`, results rank by their distance from the organization's default centre.
    """
    origin = position or Position(member.default_lat, member.default_lng)
    parsed = parse_address(text, member.country)
    candidates = _StreetSearch(member, parsed, origin).find_candidates()
    is_street_address = any(item.is_exact or item.has_typed_number for item in candidates)
    if not is_street_address and (rows := search_postcode(member, parsed, origin)):
        return [build_building_result(member, row, parsed.unit, position) for row in rows]

    unique: dict[object, Candidate] = {}
    for candidate in candidates:
        unique.setdefault(candidate.row.id, candidate)
    best = list(unique.values())[:MAX_RESULTS]
    results = [
        build_building_result(member, candidate.row, candidate.comparison.unit, position)
        for candidate in best
    ]
    if not any(candidate.is_exact for candidate in best):
        likely_count = sum(candidate.is_likely for candidate in best)
        results.insert(likely_count, build_typed_result(text, extract_parts(parsed).unit))
    return results
