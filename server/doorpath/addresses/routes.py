from doorpath.addresses import matching, search
from doorpath.addresses.address import create_position
from doorpath.addresses.schemas import ResolveRequest, ResolveResponse, SearchQuery, SearchResponse
from doorpath.auth.access import get_current_member
from doorpath.routing import Access, create_blueprint, read_only, requires

blueprint = create_blueprint("addresses", __name__)


@blueprint.get("/buildings/search", responses={200: SearchResponse})
@requires(Access.MEMBER)
@read_only
def search_buildings(query: SearchQuery) -> SearchResponse:
    """Search the organization's addresses, best match first."""
    position = create_position(query.lat, query.lng)
    return SearchResponse(results=search.search_addresses(get_current_member(), query.q, position))


@blueprint.post("/addresses/resolve", responses={200: ResolveResponse})
@requires(Access.MEMBER)
@read_only
def resolve_addresses(body: ResolveRequest) -> ResolveResponse:
    """Link each line of text to the one building that it names."""
    position = create_position(body.lat, body.lng)
    results = matching.resolve_addresses(get_current_member(), body.lines, position)
    return ResolveResponse(results=results)
