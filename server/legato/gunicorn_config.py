"""gunicorn's settings: `gunicorn -c python:legato.gunicorn_config legato.wsgi:app`."""

from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.workers.base import Worker

from legato.core.log_format import JsonFormatter


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(JsonFormatter())


def post_worker_init(worker: Worker) -> None:
    """Close sockets on shutdown: they never finish, and their clients reconnect elsewhere."""
    # Imported here, after gevent has patched the standard library.
    from legato.core.socket_server import close_sockets_when

    close_sockets_when(lambda: not worker.alive)


# An open socket costs a greenlet rather than a thread, so sockets cannot starve requests.
worker_class = "gevent"
worker_connections = 10_000
# Without Redis, sockets and rate limits live in the process. Scale with more instances.
workers = 1
graceful_timeout = 20
# Longer than a reverse proxy keeps an idle upstream connection.
keepalive = 75
# The application decides which proxy headers to trust, by TRUSTED_PROXY_COUNT.
forwarded_allow_ips = ""
control_socket_disable = True
logger_class = JsonLogger
