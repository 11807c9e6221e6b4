"""`flask moderators ...` and `flask accounts ...`."""

import re

import click
from flask.cli import AppGroup

from legato.core.transactions import commit_transaction
from legato.models.moderation import Moderator
from legato.services.account_deletion import delete_account
from legato.services.moderation import moderators, review

USERNAME = re.compile(r"[\w.@-]{3,64}", re.ASCII)
MIN_PASSWORD_LENGTH = 12

moderator_commands = AppGroup("moderators", help="Manage the accounts of the moderation pages.")
account_commands = AppGroup("accounts", help="Manage the accounts of the app's users.")
password_option = click.password_option(
    envvar="MODERATOR_PASSWORD", show_envvar=True, help="Prompted for when omitted."
)


@moderator_commands.command("create", help="Create a moderator.")
@click.argument("username")
@password_option
def create_moderator(username: str, password: str) -> None:
    if not USERNAME.fullmatch(username):
        raise click.ClickException("USERNAME must be 3 to 64 letters, digits or . _ @ -")
    if moderators.find_moderator(username):
        raise click.ClickException(f"the moderator {username!r} already exists")
    require_long_password(password)
    moderators.create_moderator(username, password)
    commit_transaction()
    click.echo(f"Created the moderator {username}.")


@moderator_commands.command("set-password", help="Change a password and end its sessions.")
@click.argument("username")
@password_option
def set_password(username: str, password: str) -> None:
    require_long_password(password)
    moderators.set_password(get_moderator(username), password)
    commit_transaction()
    click.echo(f"Changed the password of {username}.")


@moderator_commands.command("delete", help="Delete a moderator. The action log is kept.")
@click.argument("username")
def delete_moderator(username: str) -> None:
    moderators.delete_moderator(get_moderator(username))
    commit_transaction()
    click.echo(f"Deleted the moderator {username}.")


@moderator_commands.command("list", help="Print each moderator's username.")
def list_moderators() -> None:
    for moderator in moderators.list_moderators():
        click.echo(moderator.username)


@account_commands.command("delete", help="Delete an account, as for an emailed request.")
@click.argument("email")
@click.confirmation_option(prompt="Delete this account and all its data permanently?")
def delete_user_account(email: str) -> None:
    user = review.find_account(email) if "@" in email else None
    if user is None:
        raise click.ClickException(f"no account has the address {email!r}")
    delete_account(user.id)
    commit_transaction()
    click.echo(f"Deleted the account of {email}.")


def get_moderator(username: str) -> Moderator:
    moderator = moderators.find_moderator(username)
    if moderator is None:
        raise click.ClickException(f"no moderator is named {username!r}")
    return moderator


def require_long_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.ClickException(f"the password needs at least {MIN_PASSWORD_LENGTH} characters")
