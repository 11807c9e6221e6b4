from legato.api.current_user import Access, get_current_user
from legato.api.routing import Router
from legato.core.rate_limits import RateLimit
from legato.schemas.me import Me, MeUpdate, NicknameAvailability, NicknameQuery
from legato.services import me

router = Router("me")


@router.get("/me", access=Access.ACTIVE_OR_SUSPENDED_USER)
def get_me() -> Me:
    return me.get_me(get_current_user().id)


@router.patch("/me")
def patch_me(body: MeUpdate) -> Me:
    return me.update_me(get_current_user().id, body)


@router.get("/nicknames/availability", rate_limit=RateLimit.SEARCH)
def get_nickname_availability(query: NicknameQuery) -> NicknameAvailability:
    return me.check_nickname(get_current_user().id, query.nickname)
