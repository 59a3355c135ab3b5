"""Production settings, which gunicorn reads from the working directory.

Never set `preload_app` or import the application here: psycopg blocks the event loop when it is
imported before gevent has patched the standard library.
"""

import os

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, 8)))
# Each WebSocket holds a connection. At the default of 1,000, HTTP requests hang too.
worker_connections = 10_000
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first.
keepalive = 75
graceful_timeout = 10
# The default socket path is shared by all gunicorn processes of one user.
control_socket_disable = True
