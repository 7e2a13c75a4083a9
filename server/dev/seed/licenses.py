"""Draws a specimen licence for each seeded pharmacy."""

from functools import cache
from uuid import uuid4

from reportlab.lib.pagesizes import A4
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from dev.settings import SERVER_DIRECTORY
from raftan.app_context import get_settings
from raftan.database import session
from raftan.models.members import Pharmacy
from raftan.models.uploads import Upload

FONT_NAME = "SpecimenLicense"
MARGIN = 48


@cache
def register_font() -> None:
    registerFont(TTFont(FONT_NAME, SERVER_DIRECTORY.parent / "assets/fonts/RaftanSans-Regular.ttf"))


def draw_license(canvas: Canvas, pharmacy: Pharmacy) -> None:
    width, height = A4
    canvas.rect(MARGIN, MARGIN, width - 2 * MARGIN, height - 2 * MARGIN)
    canvas.setFont(FONT_NAME, 28)
    canvas.drawCentredString(width / 2, height - 150, "Eczane Ruhsatnamesi")
    canvas.setFont(FONT_NAME, 14)
    canvas.drawCentredString(width / 2, height - 180, "Örnektir, hiçbir geçerliliği yoktur.")
    rows = [
        ("Eczane", pharmacy.name),
        ("Ruhsat no", pharmacy.license_no),
        ("Vergi no", pharmacy.tax_no),
        ("Adres", pharmacy.address),
        ("İlçe, il", f"{pharmacy.district}, {pharmacy.city}"),
    ]
    for index, (label, value) in enumerate(rows):
        canvas.drawString(2 * MARGIN, height - 280 - 40 * index, label)
        canvas.drawString(4.5 * MARGIN, height - 280 - 40 * index, value)


def attach_license(pharmacy: Pharmacy) -> None:
    register_font()
    path = get_settings().upload_directory / uuid4().hex
    canvas = Canvas(str(path), pagesize=A4)
    draw_license(canvas, pharmacy)
    canvas.save()
    pharmacy.license_doc_path = path.name
    session.add(
        Upload(
            owner_id=pharmacy.member_id,
            path=path.name,
            file_name="ruhsat.pdf",
            content_type="application/pdf",
            size_bytes=path.stat().st_size,
            created_at=pharmacy.submitted_at,
            attached_at=pharmacy.submitted_at,
        )
    )
