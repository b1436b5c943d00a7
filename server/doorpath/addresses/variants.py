"""Spellings of one street name that have different keys and still name it beyond doubt.

- Initials: "J.F. Kennedylaan" for "John F. Kennedylaan", "MLK Blvd" for "Martin Luther King Blvd".
- A title that only one has, beside a full name: "Dr Martin Luther King Jr Blvd".
- Particles after a leading street type: "Calle Alcalá" for "Calle de Alcalá".
- The position of a Russian street type: "Мира проспект" for "проспект Мира".
"""

import re
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from doorpath.addresses.normalization import (
    CACHE_SIZE,
    SPELLINGS,
    Word,
    is_abbreviation,
    normalize_word,
    split_compound,
)
from doorpath.addresses.parser import has_street_type
from doorpath.addresses.vocabulary import (
    DIRECTIONS,
    MOVABLE_STREET_TYPES,
    OPTIONAL_STREET_TYPES,
    PARTICLES,
    TITLES,
)

MAX_STEM_LENGTH = 30
# Shorter names are not looked up by their initials, which too many streets share.
MIN_ACRONYM_LOOKUP_LENGTH = 3

_CONSONANTS_PATTERN = re.compile(r"[b-df-hj-np-tv-xz]{2,4}")


class _Name(NamedTuple):
    words: tuple[Word, ...]
    """The words besides street types and titles. The last one has no compound ending."""
    street_types: tuple[str, ...]
    type_positions: tuple[tuple[bool, bool], ...]
    """Whether words precede and follow each fixed type: "Park Grove" is not "Grove Park"."""
    titles: frozenset[str]
    starts_with_type: bool
    may_have_direction: bool
    """Whether "W" can mean "West", which it does not in "W. Barentszstraat" or "Via W. Tell"."""


def _is_initial(word: Word) -> bool:
    return len(word.folded) == 1 and word.folded.isalpha()


def _is_acronym(word: Word) -> bool:
    """Only a word without vowels counts: "Elm" is not "Edward Lee Morgan"."""
    return word.canonical not in SPELLINGS and bool(_CONSONANTS_PATTERN.fullmatch(word.folded))


@lru_cache(maxsize=CACHE_SIZE)
def _split_name(street: tuple[Word, ...]) -> _Name:
    words, street_types, titles = [], [], set()
    type_indexes = []
    type_count = sum(map(has_street_type, street))
    for index, word in enumerate(street):
        # "Dr" and "R" are street types only in a name that has no other.
        is_doubtful_type = type_count > 1 and (_is_initial(word) or word.canonical == "dr")
        if word.canonical in TITLES or (is_doubtful_type and index == 0 and not _is_initial(word)):
            titles.add(word.canonical)
        elif not word.is_street_type or (is_doubtful_type and _is_initial(word)):
            words.append(word)
        elif word.canonical not in OPTIONAL_STREET_TYPES:
            street_types.append(word.canonical)
            if word.canonical not in MOVABLE_STREET_TYPES:
                type_indexes.append(len(words))
    starts_with_type = bool(street) and street[0].is_street_type and not titles & {"dr"}
    ends_in_compound = bool(words) and not _is_initial(words[-1]) and has_street_type(words[-1])
    if ends_in_compound:
        stem, ending = split_compound(words[-1].folded)
        if ending:
            words[-1] = normalize_word(stem)
            street_types.append(ending)
            type_indexes.append(len(words))
    may_have_direction = not starts_with_type and not ends_in_compound
    return _Name(
        words=tuple(words),
        street_types=tuple(street_types),
        type_positions=tuple((index > 0, index < len(words)) for index in type_indexes),
        titles=frozenset(titles),
        starts_with_type=starts_with_type,
        may_have_direction=may_have_direction,
    )


def _expand_acronyms(words: Sequence[Word]) -> list[Word]:
    return [
        part
        for word in words
        for part in (map(normalize_word, word.folded) if _is_acronym(word) else [word])
    ]


def _build_term(stem: str, name: _Name) -> str:
    return f"={stem[:MAX_STEM_LENGTH]}:{''.join(name.street_types)[:MAX_STEM_LENGTH]}."


def _build_terms(street: Sequence[Word], min_acronym_length: int) -> set[str]:
    name = _split_name(tuple(street))
    if not name.words:
        return set()
    words = _expand_acronyms(name.words)
    terms = {_build_term(name.words[-1].canonical, name)}
    is_acronym = len(words) > 1 and all(map(_is_initial, words))
    if is_acronym or len(words) >= min_acronym_length:
        terms.add(_build_term("".join(word.folded[0] for word in words), name))
    return terms


def build_variant_terms(street: Sequence[Word]) -> set[str]:
    """Return the terms of a stored name: its last word and its initials, with its street type."""
    return _build_terms(street, min_acronym_length=2)


def build_variant_lookups(street: Sequence[Word]) -> set[str]:
    """Return the terms under which the variants of a typed name are stored."""
    return _build_terms(street, MIN_ACRONYM_LOOKUP_LENGTH) if len(street) > 1 else set()


def _is_short_form(short: Word, full: Word) -> bool:
    return (_is_initial(short) or _is_acronym(short)) and is_abbreviation(short.folded, full.folded)


def _is_same_direction(first: Word, second: Word) -> bool:
    return first.canonical == second.canonical and first.canonical in DIRECTIONS


def _are_same_words(first: Sequence[Word], second: Sequence[Word], has_directions: bool) -> bool:
    if len(first) != len(second):
        return False
    # A direction is neither a surname nor an initial: "K Street NE" is not "Kearny Street NE".
    pairs = [pair for pair in zip(first, second, strict=True) if not _is_same_direction(*pair)]
    differences = [
        sorted(pair, key=lambda word: len(word.folded))
        for pair in pairs
        if pair[0].canonical != pair[1].canonical
    ]
    if not pairs or not all(_is_short_form(short, full) for short, full in differences):
        return False
    if has_directions and differences and all(word.folded in DIRECTIONS for word, _ in differences):
        return False
    names = zip(*pairs, strict=True)
    is_acronym = len(pairs) > 1 and any(all(map(_is_initial, words)) for words in names)
    first_surname, second_surname = pairs[-1]
    return is_acronym or first_surname.canonical == second_surname.canonical


def _remove_particles(words: Sequence[Word]) -> list[Word]:
    return [word for word in words if word.folded not in PARTICLES]


def _omits_particles(short: Sequence[Word], full: Sequence[Word], has_directions: bool) -> bool:
    """Return whether `short` is `full` without some of its particles."""
    particles = {word.folded for word in full if word.folded in PARTICLES}
    return (
        len(short) < len(full)
        and particles.issuperset(word.folded for word in short if word.folded in PARTICLES)
        and _are_same_words(_remove_particles(short), _remove_particles(full), has_directions)
    )


def is_street_variant(typed: Sequence[Word], stored: Sequence[Word]) -> bool:
    first, second = _split_name(tuple(typed)), _split_name(tuple(stored))
    if first.street_types != second.street_types or first.type_positions != second.type_positions:
        return False
    first_words, second_words = _expand_acronyms(first.words), _expand_acronyms(second.words)
    # "Bosstraat" is not "Burgemeester Bosstraat", and "Gen. Bosstraat" is neither.
    is_full_name = len(_remove_particles(first_words)) > 1 or all(map(_is_initial, first_words))
    is_title_omitted = first.titles <= second.titles or second.titles <= first.titles
    if first.titles != second.titles and not (is_full_name and is_title_omitted):
        return False
    has_directions = first.may_have_direction or second.may_have_direction
    shorter, longer = sorted((first_words, second_words), key=len)
    return (
        _are_same_words(first_words, second_words, has_directions)
        or _are_same_words(first.words, second.words, has_directions)
        or (
            first.starts_with_type
            and second.starts_with_type
            and _omits_particles(shorter, longer, has_directions)
        )
    )
