"""The production API: `gunicorn -c python:legato.gunicorn_config legato.wsgi:app`."""

from legato.app import create_app

app = create_app()
