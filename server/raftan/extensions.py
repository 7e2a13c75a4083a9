"""Flask extensions, which `create_app` binds to the application."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_socketio import SocketIO

limiter = Limiter(get_remote_address)
mail = Mail()
socketio = SocketIO()
