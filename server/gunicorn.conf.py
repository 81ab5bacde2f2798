"""Defaults of the API process. The Socket.IO command overrides the worker class and count."""

import os

workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
# The default worker would kill an upload that takes longer than 30 seconds.
worker_class = "gthread"
# Below the 15 connections of SQLAlchemy's default pool, so that no thread waits for one.
threads = 12
# Longer than the idle timeout of common proxies, so that the proxy closes a connection first.
keepalive = 75
# A sync cursor grows by about 30 bytes per project.
limit_request_line = 8190
# gunicorn's access log holds URLs, and so email addresses. bluetag.logs writes one without.
accesslog = None
# The API and the Socket.IO process would compete for the same default socket path.
control_socket_disable = True
