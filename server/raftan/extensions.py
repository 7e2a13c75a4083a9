"""Flask extensions, which `create_app` binds to the application."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO

from raftan.smtp import VerifiedMail

limiter = Limiter(get_remote_address)
mail = VerifiedMail()
socketio = SocketIO()
