"""When two spellings name one city. The functions take keys from `normalize_city`."""

from functools import lru_cache

from doorpath.addresses.normalization import CACHE_SIZE, is_abbreviation, normalize_city
from doorpath.addresses.vocabulary import (
    CITY_ALIASES,
    CITY_CONNECTORS,
    CITY_PREFIXES,
    LONG_CITY_NAMES,
    OTHER_CITY_WORDS,
)

_OTHER_CITY_KEYS = frozenset(map(normalize_city, OTHER_CITY_WORDS))
_LONG_CITY_KEYS = tuple(map(normalize_city, LONG_CITY_NAMES))
_PREFIX_KEYS = frozenset(map(normalize_city, CITY_PREFIXES))
_CONNECTOR_KEYS = frozenset(map(normalize_city, CITY_CONNECTORS))
_ALIAS_GROUPS = [frozenset(map(normalize_city, names)) for names in CITY_ALIASES]
_ALIAS_KEYS = {key: group for group in _ALIAS_GROUPS for key in group}


def get_city_aliases(city_key: str) -> frozenset[str]:
    return _ALIAS_KEYS.get(city_key, frozenset())


@lru_cache(maxsize=CACHE_SIZE)
def _split_qualifier(city_key: str) -> tuple[str, tuple[str, ...]]:
    """Split "bad homburg vor der hohe" into "bad homburg" and the qualifier ("hohe",)."""
    words = city_key.split(" ")
    length = 1
    while length < len(words) and words[length - 1] in _PREFIX_KEYS:
        length += 1
    inner_words = [word for word in words[length:-1] if word not in _CONNECTOR_KEYS]
    return " ".join(words[:length]), (*inner_words, *words[length:][-1:])


def get_base_name(city_key: str) -> str | None:
    """Return "frankfurt" for that name alone or with a qualifier that is plainly one."""
    base_name, _ = _split_qualifier(city_key)
    following_words = city_key.removeprefix(base_name).split()
    return base_name if not following_words or following_words[0] in _CONNECTOR_KEYS else None


def _is_same_qualifier_word(first: str, second: str, has_connector: bool) -> bool:
    shorter, longer = sorted((first, second), key=len)
    if shorter == longer:
        return True
    # "Newport NE" has the code of a state and is not "Newport News", unlike "Freiburg i. Br.".
    is_region_code = len(shorter) == 2 and not has_connector
    return not is_region_code and is_abbreviation(shorter, longer)


def has_same_qualifier(first_key: str, second_key: str) -> bool:
    """Return True for "Frankfurt a.M." and "Frankfurt/Main", but not for "Frankfurt a.O."."""
    first_name, first_words = _split_qualifier(first_key)
    second_name, second_words = _split_qualifier(second_key)
    if first_name != second_name or not first_words or len(first_words) != len(second_words):
        return False
    has_connector = bool(get_base_name(first_key) or get_base_name(second_key))
    return all(
        _is_same_qualifier_word(first, second, has_connector)
        for first, second in zip(first_words, second_words, strict=True)
    )


def is_same_city(first_key: str, second_key: str) -> bool:
    """Compare city keys. "Krems" is "Krems an der Donau", but "Miami" is not "Miami Beach"."""
    if first_key == second_key:
        return True
    shorter, longer = sorted((first_key, second_key), key=len)
    if longer.startswith(f"{shorter} "):
        next_word = longer.removeprefix(f"{shorter} ").partition(" ")[0]
        return next_word not in _OTHER_CITY_KEYS or longer.startswith(_LONG_CITY_KEYS)
    is_respaced = shorter.replace(" ", "") == longer.replace(" ", "")
    return is_respaced or has_same_qualifier(shorter, longer)
