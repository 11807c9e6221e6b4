from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.base import PageQuery
from legato.schemas.users import (
    FollowRequestPage,
    FollowState,
    FollowStatus,
    RelatedUserPage,
    UserPath,
)
from legato.services.social import follow_lists, follows

router = Router("follows")


@router.get("/users/<userId>/followers")
def get_followers(path: UserPath, query: PageQuery) -> RelatedUserPage:
    return follow_lists.list_followers(get_current_user().id, path.user_id, query)


@router.get("/users/<userId>/following")
def get_following(path: UserPath, query: PageQuery) -> RelatedUserPage:
    return follow_lists.list_following(get_current_user().id, path.user_id, query)


@router.put("/users/<userId>/follow")
def follow_user(path: UserPath) -> FollowState:
    """Follow a public profile, or request to follow a private one."""
    return follows.follow_user(get_current_user(), path.user_id)


@router.delete("/users/<userId>/follow")
def unfollow_user(path: UserPath) -> FollowState:
    """Unfollow, or cancel a request."""
    follows.delete_follow(follower_id=get_current_user().id, followee_id=path.user_id)
    return FollowState(follow_status=FollowStatus.NONE)


@router.get("/me/follow-requests")
def get_follow_requests(query: PageQuery) -> FollowRequestPage:
    return follow_lists.list_follow_requests(get_current_user().id, query)


@router.put("/me/followers/<userId>")
def accept_follower(path: UserPath) -> None:
    follows.accept_follow_request(get_current_user().id, path.user_id)


@router.delete("/me/followers/<userId>")
def remove_follower(path: UserPath) -> None:
    """Remove a follower, or decline a request."""
    follows.delete_follow(follower_id=path.user_id, followee_id=get_current_user().id)
