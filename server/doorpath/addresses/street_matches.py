"""Finds the stored street names that typed words can mean."""

from typing import NamedTuple

from rapidfuzz import fuzz, process

from doorpath.addresses.address import Position
from doorpath.addresses.candidates import fetch_street_names
from doorpath.addresses.normalization import Word, normalize_street, split_words
from doorpath.addresses.parser import Reading
from doorpath.addresses.similarity import compare_street_names
from doorpath.addresses.terms import (
    build_cell_terms,
    build_prefix_terms,
    build_typo_terms,
    build_word_prefixes,
    list_nearest_cells,
)
from doorpath.auth.identity import Member

MAX_FUZZY_READINGS = 6
MAX_COMPARED_NAMES = 14
MAX_MATCHES = 16
MAX_COST = 2.5
# A street that exists nearby as typed is not taken for a typo or for the start of a longer name.
OTHER_STREET_COST = 2.0
# Among equally good names, those near the courier are kept.
DISTANT_NAME_COST = 0.2


class StreetMatch(NamedTuple):
    reading: Reading
    street_key: str
    cost: float


def list_exact_matches(readings: list[Reading]) -> list[StreetMatch]:
    return [StreetMatch(reading, reading.street_key, 0.0) for reading in readings]


def _get_words(reading: Reading) -> list[Word]:
    return [token.word for token in reading.street]


def _is_distinctive(word: Word) -> bool:
    return len(word.folded) > 1 and not word.is_generic


def _join_words(words: list[Word] | tuple[Word, ...]) -> str:
    return "".join(word.folded for word in words)


def _fetch_names(member: Member, readings: list[Reading], origin: Position) -> dict[str, bool]:
    prefixes: set[str] = set()
    typo_terms: set[str] = set()
    for words in map(_get_words, readings):
        prefixes |= build_prefix_terms(words) | build_word_prefixes(words)
        typo_terms |= build_typo_terms(words)
    best_words = _get_words(readings[0])
    best_prefixes = {_join_words(best_words), readings[0].street_key}
    best_prefixes |= build_word_prefixes(best_words)
    nearby_prefixes = {
        term
        for cell in list_nearest_cells(origin)
        for term in build_cell_terms(cell, best_prefixes)
    }
    return fetch_street_names(member, prefixes | typo_terms, nearby_prefixes)


def _preselect_names(readings: list[Reading], names: dict[str, bool]) -> list[str]:
    """Keep the names that share most letters with a reading, since comparing words is slow."""
    if len(names) <= MAX_COMPARED_NAMES:
        return list(names)
    texts = {name: _join_words(split_words(name)) for name in names}
    scores = dict.fromkeys(names, 0.0)
    for reading in readings:
        typed = _join_words(_get_words(reading))
        for text, score, name in process.extract_iter(typed, texts, scorer=fuzz.ratio):
            shared_count = score * (len(typed) + len(text)) / 200
            # Untyped letters count little, because the name may be unfinished.
            scores[name] = max(scores[name], 2 * shared_count - len(typed) / 2 - len(text) / 20)
    ranked = sorted(names, key=lambda name: (-scores[name] - names[name], name))
    return ranked[:MAX_COMPARED_NAMES]


def find_similar_streets(
    member: Member, readings: list[Reading], origin: Position
) -> list[StreetMatch]:
    """Return the best matches that are not spelled as typed. `readings` are best first."""
    readings = [
        reading
        for reading in readings
        if reading is readings[0] or any(map(_is_distinctive, _get_words(reading)))
    ][:MAX_FUZZY_READINGS]
    names = _fetch_names(member, readings, origin)
    is_known_nearby = bool(readings[0].layout.numbers) and any(
        is_nearby and normalize_street(name) == readings[0].street_key
        for name, is_nearby in names.items()
    )
    ranked_matches = []
    for name in _preselect_names(readings, names):
        street_key = normalize_street(name)
        for reading in readings:
            cost = compare_street_names(_get_words(reading), split_words(name))
            if cost is None or cost > MAX_COST or street_key == reading.street_key:
                continue
            match = StreetMatch(reading, street_key, cost + OTHER_STREET_COST * is_known_nearby)
            untyped_count = len(reading.leading) + len(reading.trailing)
            ranked_matches.append(
                (untyped_count + cost + DISTANT_NAME_COST * (not names[name]), match)
            )
    ranked_matches.sort(key=lambda ranked_match: ranked_match[0])
    return [match for _, match in ranked_matches[:MAX_MATCHES]]
