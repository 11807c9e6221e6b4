from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.sync import SyncPage, SyncQuery
from legato.services import sync

router = Router("sync")


@router.get("/sync")
def get_sync_page(query: SyncQuery) -> SyncPage:
    """Page through the changes to the user's cars, drives, roads and runs."""
    return sync.get_sync_page(get_current_user().id, int(query.cursor))
