"""Production entry point of the Celery worker and of beat."""

from celery.signals import setup_logging

from raftan.production import create_production_app

celery = create_production_app().extensions["celery"]


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Without a receiver of this signal, Celery replaces LOG_LEVEL and the redacting handler."""
