"""The table of read routes. A `{name}_id` in a URL is the id of that row of the dataset."""

from typing import NamedTuple


class Case(NamedTuple):
    url: str
    # The row that gets hidden, or whose author gets blocked.
    subject: str
    # For a count, the key under which the response holds it.
    count_key: str = ""


CONTENT_SUBJECTS = ["spot", "work", "collection", "dynamic"]
LONDON_BOX = "west=-1&south=51&east=1&north=52"

# These answer 404 once the subject is not visible.
DETAIL_CASES = [
    Case("/spots/{spot_id}", "spot"),
    Case("/spots/{spot_id}/related", "spot"),
    Case("/spots/{spot_id}/revisions", "spot"),
    Case("/spots/{spot_id}/translation-targets", "spot"),
    Case("/spots/{spot_id}/weather", "spot"),
    Case("/spots/{spot_id}/forecast", "spot"),
    Case("/works/{work_id}", "work"),
    Case("/collections/{collection_id}", "collection"),
    Case("/dynamics/{dynamic_id}", "dynamic"),
    Case("/comments/{comment_id}/replies", "comment"),
    *(
        Case(f"/comments?targetType={name}&targetId={{{name}_id}}", name)
        for name in CONTENT_SUBJECTS
    ),
    *(Case(f"/comments/{{comment_on_{name}_id}}/replies", name) for name in CONTENT_SUBJECTS),
]

# These hold the subject's id, text or image only while it is visible.
LIST_CASES = [
    *(
        Case(url, subject)
        # The work is the cover of the other spot.
        for subject in ["spot", "work"]
        for url in [
            "/spots",
            "/spots?type=urban&countryCode=GB&region=England",
            "/spots?q=viewpoint",
            "/spots?sort=nearest&lat=51.5&lng=0",
            "/spots/{third_spot_id}/related",
            "/spots-nearby?lat=51.5055&lng=-0.0754&radiusM=200",
            "/spot-summaries?id={spot_id}&id={other_spot_id}",
            "/me/saves?targetType=spot",
            "/works",
            "/collections",
            "/collections/{spot_collection_id}",
            "/me/collections?itemKind=spot&itemId={other_spot_id}",
        ]
    ),
    Case("/spots?authorId={author_id}", "spot"),
    Case("/spots/{other_spot_id}", "work"),
    Case("/me/offline-spots", "spot"),
    Case("/spot-types", "work"),
    Case(f"/map/markers?{LONDON_BOX}", "spot"),
    Case(f"/map/markers?{LONDON_BOX}", "dynamic"),
    Case("/works?q=caption", "work"),
    Case("/works?type=urban", "work"),
    Case("/works?spotId={other_spot_id}", "work"),
    Case("/works?authorId={author_id}", "work"),
    Case("/works/{other_work_id}", "spot"),
    Case("/me/saves?targetType=work", "work"),
    Case("/me/saves?targetType=collection", "collection"),
    Case("/collections", "collection"),
    Case("/collections?q=title", "collection"),
    Case("/collections?ownerId={author_id}", "collection"),
    Case("/collections/{work_collection_id}", "work"),
    Case("/dynamics", "dynamic"),
    Case("/dynamics?category=event", "dynamic"),
    Case("/comments?targetType=spot&targetId={other_spot_id}", "comment"),
    Case("/comments/{own_comment_id}/replies", "reply"),
    *(
        Case("/notifications?category=interactions", subject)
        for subject in [*CONTENT_SUBJECTS, "reply"]
    ),
]

# A message cannot be reported, so these apply to a block only.
MESSAGE_CASES = [
    Case("/threads", "message"),
    Case("/threads/{thread_id}", "message"),
    Case("/threads/{thread_id}/messages", "message"),
]

# Public counts leave out hidden content, but ignore blocks.
COUNT_CASES = [
    Case("/spot-count", "spot", "count"),
    Case("/spot-count?q=viewpoint", "spot", "count"),
    Case("/spot-types", "spot", "count"),
    Case("/geo/regions", "spot", "count"),
    Case("/users/{author_id}", "spot", "spotCount"),
    Case("/users/{author_id}", "work", "workCount"),
    Case("/users/{author_id}", "collection", "collectionCount"),
    Case("/spots/{other_spot_id}", "comment", "commentCount"),
    Case("/comments?targetType=spot&targetId={other_spot_id}", "reply", "replyCount"),
    Case("/unread-counts", "reply", "interactions"),
]

EXEMPT_ROUTES = {
    "/health": "holds no content",
    "/me": "holds the viewer's own account",
    "/blocks": "lists blocked users by design",
    "/geo/reverse": "holds no content",
    "/geo/search": "holds no content",
    "/media/{media_id}/{media_file}": "serves a file by its random id, and reads no token",
    "/moderation/reports": "shows hidden content to moderators by design",
}
