import re

import pytest


@pytest.fixture
def request_code(anonymous_client, read_mail):
    """Return a function that requests a sign-in code and reads it from the mailbox."""

    def request_and_read_code(email):
        anonymous_client.post("/auth/request-code", json={"email": email})
        return re.search(r"\d{6}", read_mail()[0].get_content()).group()

    return request_and_read_code
