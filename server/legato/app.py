"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

import legato.tasks  # noqa: F401
from legato import web
from legato.admin import register_admin
from legato.api import health, store_webhooks
from legato.api.error_handlers import register_error_handlers
from legato.api.openapi import create_api
from legato.api.sockets import register_socket_handlers
from legato.core.extensions import db, jwt, limiter, migrate
from legato.core.flask_config import build_flask_config
from legato.core.http import JsonProvider, add_security_headers
from legato.core.logs import configure_logging, register_request_logging
from legato.core.settings import Settings
from legato.core.socket_server import configure_socket_server
from legato.core.task_queue import configure_task_queue
from legato.services.billing.registry import (
    ReceiptVerifiers,
    create_store_verifiers,
    register_verifiers,
)

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def create_app(
    settings: Settings | None = None,
    *,
    socket_origins: str | None = None,
    receipt_verifiers: ReceiptVerifiers | None = None,
) -> Flask:
    """`settings` defaults to the environment, and `socket_origins` to the server's own origin."""
    settings = settings or Settings()
    configure_logging(settings.log_level)

    app = create_api()
    app.config.update(build_flask_config(settings))
    app.json = JsonProvider(app)
    register_request_logging(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(store_webhooks.blueprint)
    app.register_blueprint(web.blueprint)
    register_admin(app, settings)
    register_verifiers(app, receipt_verifiers or create_store_verifiers(settings))

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    Mail(app)
    configure_task_queue(app, settings)
    configure_socket_server(app, settings, socket_origins)
    register_socket_handlers()

    # Outermost, so that the socket's origin check sees the forwarded scheme and host.
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count
        )
    return app
