"""Filters as bound parameters.

Building a statement costs more than running it, so each `select_*` function of this package is
cached by the names of the parameters in use, and a request supplies only their values.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY

from standpoint.search.schemas import CountryFilter
from standpoint.spots.index_models import SpotFilterColumns
from standpoint.spots.models import Spot, SpotType
from standpoint.users.viewer import VIEWER_ID
from standpoint.users.visibility import match_visible

FILTER_COLUMN_NAMES = ("country_code", "region", "author_id")

# Any: the columns of a statement depend on the function that builds it.
Statement = Select[*tuple[Any, ...]]
Parameters = dict[str, object]
ParameterNames = frozenset[str]

TYPES = bindparam("types", type_=ARRAY(Text))
# One row per requested type. A lateral join to it reads one sorted index range for each.
REQUESTED_TYPES = func.unnest(TYPES).table_valued("type").render_derived("requested_types")


def create_parameters(spot_filter: CountryFilter, viewer_id: UUID | None) -> Parameters:
    values = {name: getattr(spot_filter, name, None) for name in FILTER_COLUMN_NAMES}
    return {name: value for name, value in values.items() if value} | {
        "types": sorted(set(spot_filter.type or SpotType)),
        "viewer_id": viewer_id,
    }


def list_filter_conditions(
    model: type[Spot] | type[SpotFilterColumns], names: ParameterNames
) -> list[ColumnElement[bool]]:
    """Return visibility and every filter but the type. Authors see their own hidden spots."""
    is_visible = match_visible(
        model.status, model.author_id, VIEWER_ID, include_own_hidden="author_id" in names
    )
    column_names = [name for name in FILTER_COLUMN_NAMES if name in names]
    return [is_visible, *(getattr(model, name) == bindparam(name) for name in column_names)]
