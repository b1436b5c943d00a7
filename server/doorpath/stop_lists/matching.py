"""Finds the current building and availability of stops, in a fixed number of queries."""

from collections.abc import Sequence
from uuid import UUID

from doorpath.addresses.matching import resolve_addresses
from doorpath.addresses.results import get_building_results
from doorpath.addresses.schemas import SearchResult
from doorpath.auth.identity import Member


def match_addresses(
    member: Member, addresses: Sequence[tuple[str, UUID | None]]
) -> list[SearchResult]:
    """Return a result for each pair of a stop's text and its building id.

    Without a building of the member's organization the text is matched, on every call, so a
    stop gains its building as soon as that exists.
    """
    building_ids = [id_ for _, id_ in addresses if id_ is not None]
    results_by_id = get_building_results(member, building_ids) if building_ids else {}
    texts = [text for text, id_ in addresses if id_ not in results_by_id]
    resolved = resolve_addresses(member, texts) if texts else []
    results_by_text = {address.text: address.result for address in resolved}
    return [
        results_by_id[id_] if id_ in results_by_id else results_by_text[text]
        for text, id_ in addresses
    ]
