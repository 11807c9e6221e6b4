from datetime import timedelta

from sqlalchemy import inspect, text

from legato.core.extensions import db
from legato.core.task_queue import define_task
from legato.services.deletion_markers import delete_expired_markers
from legato.services.media.pruning import prune_orphaned_files, prune_unreferenced_media
from legato.services.sessions import delete_expired_sessions
from legato.services.sign_in import delete_expired_challenges


@define_task("pruning.prune_credentials", interval=timedelta(minutes=10))
def prune_credentials() -> None:
    delete_expired_challenges()
    delete_expired_sessions()
    delete_expired_markers()


@define_task("pruning.prune_media", interval=timedelta(hours=6))
def prune_media() -> None:
    prune_unreferenced_media()
    prune_orphaned_files()


@define_task("pruning.prune_broker_messages", interval=timedelta(minutes=10))
def prune_broker_messages() -> None:
    """Celery's SQLAlchemy transport marks a delivered message invisible and never deletes it."""
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
