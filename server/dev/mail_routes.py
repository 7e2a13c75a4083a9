"""The inbox of the SMTP sink."""

from flask import Blueprint, render_template, request

from dev.mail_sink import MAIL_DIRECTORY, read_messages

MAX_MESSAGE_COUNT = 50

blueprint = Blueprint("dev_mail", __name__, template_folder="templates")


@blueprint.get("/mail.json")
def list_messages() -> list[dict[str, str]]:
    messages = read_messages(MAIL_DIRECTORY, request.args.get("to"))[:MAX_MESSAGE_COUNT]
    return [
        {
            "to": str(message["To"]),
            "subject": str(message["Subject"]),
            "body": message.get_content(),
        }
        for message in messages
    ]


@blueprint.get("/mail")
def show_inbox() -> str:
    return render_template("inbox.html", messages=list_messages())
