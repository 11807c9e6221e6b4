from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.activity import ActivityPage, ActivityRead, UnreadActivity
from legato.schemas.base import PageQuery
from legato.services.social import activity

router = Router("activity")


@router.get("/me/activity")
def get_activity(query: PageQuery) -> ActivityPage:
    return activity.list_activity(get_current_user().id, query)


@router.get("/me/activity/unread")
def get_unread_activity() -> UnreadActivity:
    return activity.get_unread_activity(get_current_user().id)


@router.post("/me/activity/read")
def mark_activity_read(body: ActivityRead) -> None:
    activity.mark_activity_read(get_current_user().id, body.read_until)
