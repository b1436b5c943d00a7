"""Finds the stored street names that typed words can mean."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import LCSseq

from doorpath.addresses.address import Position
from doorpath.addresses.candidates import MAX_NAMES_PER_TERM, fetch_street_names
from doorpath.addresses.normalization import Word, fold_text, normalize_street, split_words
from doorpath.addresses.parser import Reading
from doorpath.addresses.similarity import compare_street_names
from doorpath.addresses.terms import (
    build_cell_terms,
    build_prefix_terms,
    build_typo_terms,
    build_word_prefixes,
    list_nearest_cells,
)
from doorpath.addresses.variants import (
    build_variant_lookups,
    build_variant_terms,
    is_street_variant,
)
from doorpath.addresses.vocabulary import DIRECTIONS
from doorpath.auth.identity import Member

MAX_FUZZY_READINGS = 6
MAX_COMPARED_NAMES = 14
MAX_MATCHES = 16
MAX_COST = 2.5
# A street that exists nearby as typed is not taken for a typo or for the start of a longer name.
OTHER_STREET_COST = 2.0
# Among equally good names, those near the courier are kept.
DISTANT_NAME_COST = 0.2
VARIANT_COST = 0.3

# The kinds of term under which a name was found.
NEARBY_FLAG = 1
VARIANT_FLAG = 2

_SEPARATOR_PATTERN = re.compile(r"[ .,'’-]")


class StreetMatch(NamedTuple):
    reading: Reading
    street_key: str
    cost: float


def list_exact_matches(readings: list[Reading]) -> list[StreetMatch]:
    return [StreetMatch(reading, reading.street_key, 0.0) for reading in readings]


def _is_distinctive(word: Word) -> bool:
    return len(word.folded) > 1 and not word.is_generic


def _join_words(words: tuple[Word, ...]) -> str:
    return "".join(word.folded for word in words)


def _fetch_names(member: Member, readings: list[Reading], origin: Position) -> dict[str, int]:
    """Map the names that share a term with a reading to their flags."""
    flags_by_prefix: dict[str, int] = {}
    for words in (reading.words for reading in readings):
        prefixes = build_prefix_terms(words) | build_word_prefixes(words) | build_typo_terms(words)
        flags_by_prefix |= dict.fromkeys(prefixes, 0)
        flags_by_prefix |= dict.fromkeys(build_variant_lookups(words), VARIANT_FLAG)
    best = readings[0]
    best_prefixes = {_join_words(best.words), best.street_key} | build_word_prefixes(best.words)
    for cell in list_nearest_cells(origin):
        flags_by_prefix |= dict.fromkeys(build_cell_terms(cell, best_prefixes), NEARBY_FLAG)
    return fetch_street_names(member, flags_by_prefix)


def _preselect_names(readings: list[Reading], names: dict[str, int]) -> list[str]:
    """Keep the names that share most letters with a reading, since comparing words is slow."""
    if len(names) <= MAX_COMPARED_NAMES:
        return list(names)
    texts = {name: _SEPARATOR_PATTERN.sub("", fold_text(name)) for name in names}
    scores = dict.fromkeys(names, 0.0)
    for reading in readings:
        typed = _join_words(reading.words)
        for text, shared_count, name in process.extract_iter(
            typed, texts, scorer=LCSseq.similarity
        ):
            # Untyped letters count little, because the name may be unfinished.
            scores[name] = max(scores[name], 2 * shared_count - len(typed) / 2 - len(text) / 20)
    ranked = sorted(names, key=lambda name: (-scores[name] - bool(names[name] & NEARBY_FLAG), name))
    return ranked[:MAX_COMPARED_NAMES]


def _starts_with_number_suffix(reading: Reading) -> bool:
    """Return whether the first word can belong to the house number, as in "12 B Mill Lane"."""
    first, second, *_ = reading.street
    is_initial = "." in second.separator or len(second.word.folded) == 1
    follows_number = bool(reading.layout.numbers) and not reading.layout.is_street_first
    is_letter = len(first.word.folded) == 1 and first.word.canonical not in DIRECTIONS
    return follows_number and is_letter and not is_initial


def _list_variants(readings: list[Reading], names: Iterable[str]) -> Iterator[tuple[Reading, str]]:
    """Yield each reading with each of `names` that is a variant of its street."""
    names_by_term = defaultdict(list)
    for name in names:
        for term in build_variant_terms(split_words(name)):
            names_by_term[term].append(name)
    for reading in readings if names_by_term else ():
        for term in build_variant_lookups(reading.words):
            if len(names_by_term[term]) >= MAX_NAMES_PER_TERM:
                continue  # The query may have left out a name that fits as well.
            for name in names_by_term[term]:
                is_variant = is_street_variant(reading.words, split_words(name))
                if is_variant and not _starts_with_number_suffix(reading):
                    yield reading, name


def find_variant_streets(member: Member, readings: list[Reading]) -> list[StreetMatch]:
    """Return a match for each reading that is no stored street and a variant of exactly one."""
    terms = {term for reading in readings for term in build_variant_lookups(reading.words)}
    names = fetch_street_names(member, dict.fromkeys(terms, VARIANT_FLAG))
    stored_keys = set(map(normalize_street, names))
    unknown_readings = [reading for reading in readings if reading.street_key not in stored_keys]
    keys_by_reading = defaultdict(set)
    for reading, name in _list_variants(unknown_readings, names):
        keys_by_reading[reading].add(normalize_street(name))
    return [
        StreetMatch(reading, street_keys.pop(), VARIANT_COST)
        for reading, street_keys in keys_by_reading.items()
        if len(street_keys) == 1
    ]


def find_similar_streets(
    member: Member, readings: list[Reading], origin: Position
) -> list[StreetMatch]:
    """Return the best matches that are not spelled as typed. `readings` are best first."""
    readings = [
        reading
        for reading in readings
        if reading is readings[0] or any(map(_is_distinctive, reading.words))
    ][:MAX_FUZZY_READINGS]
    names = _fetch_names(member, readings, origin)
    similar_names = _preselect_names(readings, names)
    variant_names = [name for name, flags in names.items() if flags & VARIANT_FLAG]
    is_known_nearby = bool(readings[0].layout.numbers) and any(
        names[name] & NEARBY_FLAG and normalize_street(name) == readings[0].street_key
        for name in similar_names + variant_names
    )
    costs = dict.fromkeys(_list_variants(readings, variant_names), VARIANT_COST)
    for name in similar_names:
        for reading in readings:
            cost = compare_street_names(reading.words, split_words(name))
            if cost is not None and cost <= costs.get((reading, name), MAX_COST):
                costs[reading, name] = cost
    ranked_matches = []
    for (reading, name), cost in costs.items():
        street_key = normalize_street(name)
        if street_key != reading.street_key:
            match = StreetMatch(reading, street_key, cost + OTHER_STREET_COST * is_known_nearby)
            untyped_count = len(reading.leading) + len(reading.trailing)
            distance_cost = DISTANT_NAME_COST * (not names[name] & NEARBY_FLAG)
            ranked_matches.append((untyped_count + cost + distance_cost, match))
    ranked_matches.sort(key=lambda ranked_match: ranked_match[0])
    return [match for _, match in ranked_matches[:MAX_MATCHES]]
