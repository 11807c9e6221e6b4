from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.base import PageQuery
from legato.schemas.users import BlockedUserPage, UserPath
from legato.services.social import blocks

router = Router("blocks")


@router.get("/me/blocks")
def get_blocked_users(query: PageQuery) -> BlockedUserPage:
    return blocks.list_blocked_users(get_current_user().id, query)


@router.put("/me/blocks/<userId>")
def block_user(path: UserPath) -> None:
    """Hide both users from each other and remove the follows in both directions."""
    blocks.block_user(get_current_user().id, path.user_id)


@router.delete("/me/blocks/<userId>")
def unblock_user(path: UserPath) -> None:
    """Restores no follow."""
    blocks.unblock_user(get_current_user().id, path.user_id)
