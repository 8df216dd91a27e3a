from standpoint.account_deletion.router import router as account_deletion_router
from standpoint.auth.router import router as auth_router
from standpoint.collections.router import router as collections_router
from standpoint.comments.router import router as comments_router
from standpoint.core.health import router as health_router
from standpoint.dynamics.router import router as dynamics_router
from standpoint.geo.router import router as geo_router
from standpoint.map.router import router as map_router
from standpoint.media.router import router as media_router
from standpoint.messages.router import router as messages_router
from standpoint.moderation.router import router as moderation_router
from standpoint.notifications.router import router as notifications_router
from standpoint.reactions.router import router as reactions_router
from standpoint.search.router import router as search_router
from standpoint.spots.router import router as spots_router
from standpoint.translation.router import router as translation_router
from standpoint.users.router import router as users_router
from standpoint.weather.router import router as weather_router
from standpoint.works.router import router as works_router

ROUTERS = [
    health_router,
    account_deletion_router,
    auth_router,
    collections_router,
    comments_router,
    dynamics_router,
    geo_router,
    map_router,
    media_router,
    messages_router,
    moderation_router,
    notifications_router,
    reactions_router,
    search_router,
    spots_router,
    translation_router,
    users_router,
    weather_router,
    works_router,
]
