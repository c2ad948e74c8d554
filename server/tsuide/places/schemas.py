from tsuide.places.models import PlaceKind
from tsuide.schemas import ResponseModel

MAX_QUERY_LENGTH = 200


class PlaceResponse(ResponseModel):
    name: str
    lat: float
    lng: float
    kind: PlaceKind
    # The enclosing areas, and a station's lines.
    context: str
