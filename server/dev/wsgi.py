"""Development entry point of the API, the Celery processes and the `flask` command."""

from dev.app import create_dev_app

app = create_dev_app()
celery = app.extensions["celery"]
