from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from standpoint.auth.dependencies import CurrentUser, ViewerId
from standpoint.collections import listing, queries, service
from standpoint.collections.schemas import (
    CollectionChoice,
    CollectionChoiceQuery,
    CollectionCreate,
    CollectionDetail,
    CollectionFilters,
    CollectionSummary,
    CollectionUpdate,
)
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page

router = APIRouter(tags=["collections"])


@router.get("/collections")
async def list_collections(
    filters: Annotated[CollectionFilters, Query()], session: Session, viewer_id: ViewerId
) -> Page[CollectionSummary]:
    """Newest first. With `q`, alphabetical, with matches at the start of the title first."""
    return await listing.list_collections(session, filters, viewer_id)


@router.post("/collections", status_code=201)
async def create_collection(
    body: CollectionCreate, session: Session, user: CurrentUser
) -> CollectionDetail:
    await service.create_collection(session, user.id, body)
    return await queries.get_collection_detail(session, body.id, user.id)


@router.get("/collections/{collection_id}")
async def get_collection(
    collection_id: UUID, session: Session, viewer_id: ViewerId
) -> CollectionDetail:
    return await queries.get_collection_detail(session, collection_id, viewer_id)


@router.patch("/collections/{collection_id}")
async def update_collection(
    collection_id: UUID, body: CollectionUpdate, session: Session, user: CurrentUser
) -> CollectionDetail:
    await service.update_collection(session, collection_id, user.id, body)
    return await queries.get_collection_detail(session, collection_id, user.id)


@router.delete("/collections/{collection_id}", status_code=204)
async def delete_collection(collection_id: UUID, session: Session, user: CurrentUser) -> None:
    await service.delete_collection(session, collection_id, user.id)


@router.put("/collections/{collection_id}/items/{item_id}", status_code=204)
async def add_collection_item(
    collection_id: UUID, item_id: UUID, session: Session, user: CurrentUser
) -> None:
    await service.add_item(session, collection_id, user.id, item_id)


@router.delete("/collections/{collection_id}/items/{item_id}", status_code=204)
async def remove_collection_item(
    collection_id: UUID, item_id: UUID, session: Session, user: CurrentUser
) -> None:
    await service.remove_item(session, collection_id, user.id, item_id)


@router.get("/me/collections")
async def list_collection_choices(
    query: Annotated[CollectionChoiceQuery, Query()], session: Session, user: CurrentUser
) -> Page[CollectionChoice]:
    """The caller's collections of `itemKind`, each with whether it contains `itemId`."""
    return await listing.list_collection_choices(session, query, user.id)
