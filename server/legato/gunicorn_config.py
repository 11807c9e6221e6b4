"""gunicorn's settings: `gunicorn -c python:legato.gunicorn_config legato.wsgi:app`."""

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
