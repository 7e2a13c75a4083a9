"""Production entry point of the API and of the `flask` command."""

import gc

from raftan.production import create_production_app

app = create_production_app()

# With the defaults, the garbage collector scans the start-up heap again and again, which takes
# about 30% of a large stock import.
gc.freeze()
gc.set_threshold(50_000)
