import pytest

from standpoint.app import create_api

FIELD_NAMES_BY_SCHEMA = {
    "Account": "id displayName avatarUrl bio role isMember memberUntil language notifyPrefs",
    "SpotDetail": "id authorId name lat lng countryCode region type description transport "
    "gearAdvice tips notes bestTime sourceLang geohash saveCount commentCount status updatedAt",
    "SpotRevisionDetail": "id spotId editorId changedFields before after createdAt",
    "WorkDetail": "id authorId spotId caption media camera lens focalMm aperture shutter iso "
    "processing likeCount commentCount status createdAt",
    "MediaDetail": "url kind width height durationSec",
    "CollectionDetail": "id ownerId title description itemKind itemIds coverUrl saveCount",
    "DynamicDetail": "id authorId category body images eventStart eventLat eventLng status",
    "CommentDetail": "id targetType targetId authorId body parentId createdAt",
    "ThreadDetail": "id memberIds lastMessageAt lastText",
    "MessageDetail": "id threadId senderId text imageUrl sentAt readBy",
    "NotificationDetail": "id userId kind actorId targetType targetId read createdAt",
    "ReportDetail": "id reporterId targetType targetId reason state",
    "SpotWeather": "tempC condition cloudPct windKph fetchedAt",
}


@pytest.fixture(scope="module")
def schemas():
    return create_api().openapi()["components"]["schemas"]


@pytest.mark.parametrize("schema_name", FIELD_NAMES_BY_SCHEMA)
def test_response_has_the_fields_of_the_data_model(schemas, schema_name):
    expected_names = set(FIELD_NAMES_BY_SCHEMA[schema_name].split())

    assert expected_names <= schemas[schema_name]["properties"].keys()
