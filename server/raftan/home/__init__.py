"""The home screen: what needs the member's action, and the newest offers."""
