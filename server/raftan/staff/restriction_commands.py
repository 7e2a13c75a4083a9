from pathlib import Path

import click
from flask.cli import AppGroup

from raftan.catalog.barcode_list import BarcodeListError, parse_barcode_list
from raftan.catalog.restrictions import restrict_gtins
from raftan.staff.products import commit_restrictions

command_group = AppGroup("restrictions", help="Manage the products that may not be sold.")


@command_group.command("import")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_restrictions(path: Path) -> None:
    """Restrict every barcode in a CSV file, withdraw its offers and cancel its unpaid orders."""
    try:
        barcode_list = parse_barcode_list(path.read_bytes())
    except BarcodeListError as error:
        raise click.ClickException(f"{path}: {error}") from error

    product_ids = restrict_gtins(barcode_list.names_by_gtin)
    offer_count = commit_restrictions(product_ids)

    for line_number, barcode in barcode_list.invalid_barcodes:
        click.echo(f"line {line_number}: {barcode!r} is not a valid GTIN; skipped", err=True)
    click.echo(
        f"Valid barcodes: {len(barcode_list.names_by_gtin)}. "
        f"Invalid: {len(barcode_list.invalid_barcodes)}. "
        f"Newly restricted: {len(product_ids)}. Offers withdrawn: {offer_count}."
    )
