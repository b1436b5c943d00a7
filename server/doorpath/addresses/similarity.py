"""The cost of reading typed words as a stored street name. One typo costs 1."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz.distance import OSA

from doorpath.addresses.normalization import (
    CACHE_SIZE,
    SPELLINGS,
    Word,
    build_name_key,
    is_abbreviation,
    split_compound,
)
from doorpath.addresses.number_words import ORDINALS
from doorpath.addresses.parser import has_street_type
from doorpath.addresses.terms import MIN_TYPO_LENGTH
from doorpath.addresses.vocabulary import COMPOUND_ENDINGS, DIRECTIONS

TYPO_COST = 1.0
UNFINISHED_WORD_COST = 0.45
SHORTENED_WORD_COST = 0.7
MISSING_LETTER_COST = 0.005
RESPACING_COST = 0.05
REORDERING_COST = 0.1
PARTICLE_COST = 0.1
OMITTED_STREET_TYPE_COST = 0.25
OMITTED_WORD_COST = 0.6
UNTYPED_ENDING_COST = 0.3
OTHER_STREET_TYPE_COST = 1.7


@lru_cache(maxsize=CACHE_SIZE)
def _list_spellings(word: Word) -> tuple[str, ...]:
    """Return `word` with its abbreviated and unabbreviated forms."""
    stem, street_type = split_compound(word.folded)
    compounds = (stem + ending for ending in COMPOUND_ENDINGS.get(street_type, ()))
    return (word.folded, *SPELLINGS.get(word.canonical, ()), *compounds)


def _differs_by_typo(typed: str, stored: str) -> bool:
    return (
        abs(len(typed) - len(stored)) <= 1
        and max(len(typed), len(stored)) >= MIN_TYPO_LENGTH
        and OSA.distance(typed, stored) <= 1
    )


def _is_contraction(typed: Word, stored: Word, is_last: bool) -> bool:
    """Recognize "Storgt" for "Storgata", and "Gt" in "Gt Portland St"."""
    return (
        stored.folded.startswith(typed.folded[:-1])
        and typed.folded[-1] not in "aeiouy"
        and not stored.is_street_type
        and not (is_last and typed.is_street_type)
        and is_abbreviation(typed.folded, stored.folded)
    )


@lru_cache(maxsize=CACHE_SIZE)
def _compare_words(typed: Word, stored: Word, is_last: bool) -> float | None:
    """Compare words whose canonical forms differ. Numbers have no typos: 12th is not 13th."""
    if typed.canonical.isdigit() and stored.canonical.isdigit() and not typed.folded.isdigit():
        return None
    if typed.folded[0].isdigit():
        is_unfinished_year = (
            is_last and len(typed.folded) == 3 and stored.folded[:-1] == typed.folded
        )
        return UNFINISHED_WORD_COST if is_unfinished_year else None
    spellings = _list_spellings(stored)
    if len(typed.folded) >= MIN_TYPO_LENGTH:  # "D Street" is not the start of "Deuxième".
        spellings += ORDINALS.get(stored.canonical, ())
    is_prefix = any(spelling.startswith(typed.folded) for spelling in spellings) or (
        typed.canonical not in SPELLINGS and stored.canonical.startswith(typed.canonical)
    )
    if is_prefix:
        missing_count = max(len(stored.folded) - len(typed.folded), 0)
        cost = UNFINISHED_WORD_COST if is_last else SHORTENED_WORD_COST
        return cost + MISSING_LETTER_COST * missing_count
    if any(_differs_by_typo(typed.folded, spelling) for spelling in spellings):
        return TYPO_COST
    is_typo = _differs_by_typo(typed.canonical, stored.canonical)
    return TYPO_COST if is_typo or _is_contraction(typed, stored, is_last) else None


def _pair_words(
    typed: Sequence[Word], stored: Sequence[Word]
) -> dict[int, tuple[int, float]] | None:
    """Map indexes of `typed` to (index in `stored`, cost). Equal words pair first.

    Returns None when a word other than a street type or particle has no counterpart.
    """
    pairs = {}
    unpaired = dict(enumerate(stored))
    for typed_index, word in enumerate(typed):
        for index, other in unpaired.items():
            if word.canonical == other.canonical:
                pairs[typed_index] = (index, 0.0)
                del unpaired[index]
                break
    for typed_index, word in enumerate(typed):
        if typed_index in pairs:
            continue
        is_last = typed_index == len(typed) - 1
        costs = [
            (cost, index)
            for index, other in unpaired.items()
            if (cost := _compare_words(word, other, is_last)) is not None
        ]
        if costs:
            cost, index = min(costs)
            pairs[typed_index] = (index, cost)
            del unpaired[index]
        elif not word.is_generic:
            return None
    return pairs


def _rate_omitted_word(word: Word) -> float:
    if word.is_street_type:
        return OMITTED_STREET_TYPE_COST
    return PARTICLE_COST if word.is_generic else OMITTED_WORD_COST


def _rate_extra_word(word: Word, stored: Sequence[Word]) -> float:
    if not word.is_street_type:
        return PARTICLE_COST
    has_other_type = any(map(has_street_type, stored))
    return OTHER_STREET_TYPE_COST if has_other_type else OMITTED_STREET_TYPE_COST


def _compare_by_word(typed: Sequence[Word], stored: Sequence[Word]) -> float | None:
    pairs = _pair_words(typed, stored)
    if pairs is None:
        return None
    extra_words = [word for index, word in enumerate(typed) if index not in pairs]
    indexes = [pairs[typed_index][0] for typed_index in sorted(pairs)]
    starts_name = indexes == list(range(len(typed)))
    if not starts_name and all(stored[index].is_generic for index in indexes):
        return None
    omitted_cost = sum(
        _rate_omitted_word(word) for index, word in enumerate(stored) if index not in indexes
    )
    if starts_name and omitted_cost > UNTYPED_ENDING_COST:
        omitted_cost = UNTYPED_ENDING_COST + omitted_cost / 10
    return (
        sum(cost for _, cost in pairs.values())
        + sum(_rate_extra_word(word, stored) for word in extra_words)
        + omitted_cost
        + REORDERING_COST * (indexes != sorted(indexes))
    )


class _JoinedName(NamedTuple):
    folded: str
    key: str
    exact_words: list[str]
    """The words in which one edit makes another street: numbers and directions."""


@lru_cache(maxsize=CACHE_SIZE)
def _join_name(words: tuple[Word, ...]) -> _JoinedName:
    exact_words = [word for _, word in words if word.isdigit() or word in DIRECTIONS]
    return _JoinedName("".join(word.folded for word in words), build_name_key(words), exact_words)


def _compare_joined(typed: tuple[Word, ...], stored: tuple[Word, ...]) -> float | None:
    """Compare without spaces, for names that are joined or split differently."""
    first, second = _join_name(typed), _join_name(stored)
    if first.folded == second.folded or first.key == second.key:
        return RESPACING_COST
    if first.exact_words != second.exact_words:
        return None
    if second.folded.startswith(first.folded):
        return RESPACING_COST + UNFINISHED_WORD_COST + UNTYPED_ENDING_COST
    if len(typed) != len(stored) and (
        _differs_by_typo(first.folded, second.folded) or _differs_by_typo(first.key, second.key)
    ):
        return RESPACING_COST + TYPO_COST
    return None


def compare_street_names(typed: tuple[Word, ...], stored: tuple[Word, ...]) -> float | None:
    """Return the cost of reading `typed` as `stored`, or None when it is another name."""
    costs = (_compare_by_word(typed, stored), _compare_joined(typed, stored))
    return min((cost for cost in costs if cost is not None), default=None)
