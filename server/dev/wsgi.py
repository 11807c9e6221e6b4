"""The development API: `gunicorn -c python:legato.gunicorn_config dev.wsgi:app`."""

from flask_cors import CORS

from dev.fake_verifier import create_fake_verifiers
from dev.settings import DevSettings
from legato.app import create_app

# The browser preview is served from another port. Phones are not subject to CORS.
app = create_app(DevSettings(), socket_origins="*", receipt_verifiers=create_fake_verifiers())
CORS(app, resources=r"/(v1|health)/.*", expose_headers=["Retry-After"], max_age=3600)
