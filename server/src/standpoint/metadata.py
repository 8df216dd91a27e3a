"""Imports every model, so that `metadata` describes the whole schema."""

# ruff: noqa: F401 - importing a model module registers its tables.
import standpoint.auth.models
import standpoint.collections.models
import standpoint.comments.models
import standpoint.dynamics.models
import standpoint.geo.models
import standpoint.media.models
import standpoint.messages.models
import standpoint.moderation.models
import standpoint.notifications.models
import standpoint.reactions.models
import standpoint.spots.index_models
import standpoint.spots.models
import standpoint.spots.revision_models
import standpoint.translation.models
import standpoint.users.models
import standpoint.weather.models
import standpoint.works.models
from standpoint.core.models import Base

metadata = Base.metadata
