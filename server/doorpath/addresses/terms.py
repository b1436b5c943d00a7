"""Search terms: the strings under which a street name is stored and looked up.

Every lookup is a bounded prefix scan of `StreetTerm.term`. There are four kinds of term:

- `jardinexotique`: the name from one of its words onward, for unfinished and partial names.
- `218,37:jardinexotique`: the same within one grid cell, so that a short prefix finds the
  streets near the courier and not the first ones in the alphabet.
- `~jardne.`: the first letters with one deleted. Two spellings that differ by one edit share
  such a term.
- `=kennedy:ln.`: the last word or the initials with the street type, from `variants.py`.
"""

import math
from collections.abc import Sequence

from doorpath.addresses.address import Position
from doorpath.addresses.normalization import Word, build_name_key

CELLS_PER_DEGREE = 5
TYPO_WINDOW_LENGTH = 7
MIN_TYPO_LENGTH = 4
MAX_TERM_LENGTH = 30


def get_cell(lat: float | None, lng: float | None) -> str:
    if lat is None or lng is None:
        return ""
    return f"{math.floor(lat * CELLS_PER_DEGREE)},{math.floor(lng * CELLS_PER_DEGREE)}"


def list_nearest_cells(position: Position) -> list[str]:
    offsets = (-0.5 / CELLS_PER_DEGREE, 0.5 / CELLS_PER_DEGREE)
    return [
        get_cell(position.lat + lat_offset, position.lng + lng_offset)
        for lat_offset in offsets
        for lng_offset in offsets
    ]


def _list_name_indexes(words: Sequence[Word]) -> list[int]:
    """Return the indexes of the words that are neither street types nor particles."""
    indexes = [index for index, word in enumerate(words) if not word.is_generic]
    return indexes or list(range(len(words)))


def _spell_words(words: Sequence[Word]) -> set[str]:
    spellings = ("".join(word.folded for word in words), build_name_key(words))
    return {spelling[:MAX_TERM_LENGTH] for spelling in spellings if spelling}


def build_prefix_terms(words: Sequence[Word]) -> set[str]:
    starts = {0, *_list_name_indexes(words)}
    return {term for start in starts for term in _spell_words(words[start:])}


def build_word_prefixes(words: Sequence[Word]) -> set[str]:
    """Return the prefixes that find a name whose other words are different or misspelled."""
    name_words = (words[index] for index in _list_name_indexes(words))
    return {word.folded[:MAX_TERM_LENGTH] for word in name_words if len(word.folded) > 1}


def build_cell_terms(cell: str, prefix_terms: set[str]) -> set[str]:
    return {f"{cell}:{term}" for term in prefix_terms}


def build_typo_terms(words: Sequence[Word]) -> set[str]:
    variants = set()
    for start in _list_name_indexes(words):
        for spelling in _spell_words(words[start:]):
            window = spelling[:TYPO_WINDOW_LENGTH]
            if len(window) < TYPO_WINDOW_LENGTH:
                variants.add(window)
            if len(window) >= MIN_TYPO_LENGTH:
                variants.update(window[:i] + window[i + 1 :] for i in range(len(window)))
    return {f"~{variant}." for variant in variants}
