from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def create_jpeg(size=(40, 20), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, "JPEG", **save_options)
    return output.getvalue()


def post_upload(client, content=PDF_CONTENT, file_name="ruhsat.pdf"):
    return client.post("/uploads", data={"file": (BytesIO(content), file_name)})
