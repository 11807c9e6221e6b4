from legato.api.current_user import Access, get_current_user
from legato.api.routing import Router
from legato.schemas.export import ExportPage, ExportQuery
from legato.services import account_deletion, export

router = Router("account")


@router.delete("/me", access=Access.ACTIVE_OR_SUSPENDED_USER)
def delete_account() -> None:
    """Delete the account and all its data. Its tokens then get the error `account_deleted`."""
    account_deletion.delete_account(get_current_user().id)


@router.get("/me/export")
def get_export(query: ExportQuery) -> ExportPage:
    """List everything stored about the user that sync does not carry. Requires Legato Pro."""
    return export.get_export_page(get_current_user(), query.cursor)
