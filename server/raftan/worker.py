"""Production entry point of the Celery worker and of beat."""

from raftan.production import create_production_app

celery = create_production_app().extensions["celery"]
celery.conf.worker_hijack_root_logger = False
