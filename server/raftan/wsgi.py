"""Production entry point of the API and of the `flask` command."""

from raftan.production import create_production_app

app = create_production_app()
