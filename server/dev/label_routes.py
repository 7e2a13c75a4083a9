"""The fake carrier's shipping label."""

from io import BytesIO
from uuid import UUID

from flask import Blueprint, Response, abort, current_app, send_file
from reportlab.graphics.barcode.code128 import Code128
from reportlab.lib.pagesizes import A6
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from dev.fake_carrier import get_tracking_no
from dev.settings import SERVER_DIRECTORY

blueprint = Blueprint("dev_labels", __name__)

# The standard PDF fonts lack Turkish letters.
FONT_NAME = "RaftanSans-Bold"
FONT_PATH = SERVER_DIRECTORY.parent / "assets" / "fonts" / "RaftanSans-Bold.ttf"
MARGIN = 8 * mm


@blueprint.get("/labels/<uuid:shipment_id>")
def get_label(shipment_id: UUID) -> Response:
    shipment = current_app.extensions["fake_store"].get_document("shipments", shipment_id)
    if shipment is None:
        abort(404)
    tracking_no = get_tracking_no(shipment_id)
    registerFont(TTFont(FONT_NAME, FONT_PATH))
    document = BytesIO()
    canvas = Canvas(document, pagesize=A6)

    text = canvas.beginText(MARGIN, A6[1] - 2 * MARGIN)
    text.setFont(FONT_NAME, 11, leading=20)
    text.textLines(
        [
            "ÖRNEK ETİKET - GEÇERSİZDİR",
            f"Gönderen: {shipment['sender']}",
            f"Alıcı: {shipment['recipient']}",
            f"Takip numarası: {tracking_no}",
        ]
    )
    canvas.drawText(text)
    Code128(tracking_no, barHeight=25 * mm, barWidth=0.7 * mm).drawOn(canvas, MARGIN, 60 * mm)
    canvas.save()
    document.seek(0)
    return send_file(document, mimetype="application/pdf")
