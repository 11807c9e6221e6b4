from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.core.rate_limits import RateLimit
from legato.schemas.base import PageQuery
from legato.schemas.posts import PostCardPage
from legato.schemas.users import (
    Profile,
    PublicExposure,
    RelatedUserPage,
    UserPath,
    UserSearchQuery,
)
from legato.services.social import posts, profiles, search

router = Router("users")


@router.get("/users", rate_limit=RateLimit.SEARCH)
def search_users(query: UserSearchQuery) -> RelatedUserPage:
    """Find other users by the start of their nickname, in any case."""
    return search.search_users(get_current_user().id, query)


@router.get("/users/<userId>")
def get_profile(path: UserPath) -> Profile:
    return profiles.get_profile(get_current_user().id, path.user_id)


@router.get("/users/<userId>/drives")
def get_user_posts(path: UserPath, query: PageQuery) -> PostCardPage:
    """404 for a profile whose `details` the caller does not get."""
    return posts.list_user_posts(get_current_user().id, path.user_id, query)


@router.get("/me/public-exposure")
def get_public_exposure() -> PublicExposure:
    return profiles.get_public_exposure(get_current_user().id)
