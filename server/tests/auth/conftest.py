import pytest


@pytest.fixture
def request_mail(anonymous, mail_server, rep):
    """Requests a sign-in link for rep, and returns the email's link, token and code."""

    async def request_sign_in_mail():
        response = await anonymous.post("/auth/link", json={"email": rep.email})
        assert response.status_code == 204
        return mail_server.read_sign_in_mail(rep.email)

    return request_sign_in_mail


@pytest.fixture
def verify(anonymous):
    return lambda **body: anonymous.post("/auth/verify", json=body)
