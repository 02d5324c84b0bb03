async def test_the_page_links_to_the_app(request_mail, anonymous):
    mail = await request_mail()

    response = await anonymous.get(mail.link)

    assert f'href="aislemark://sign-in?token={mail.token}"' in response.text


async def test_fault_17_a_link_that_a_mail_scanner_opened_signs_in_once(
    request_mail, anonymous, verify
):
    mail = await request_mail()

    response = await anonymous.get(mail.link)

    assert "<script" not in response.text
    assert [(await verify(token=mail.token)).status_code for _ in range(2)] == [200, 410]


async def test_the_headers_keep_the_token_private(anonymous):
    response = await anonymous.get("/sign-in", params={"token": "abc"})

    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")


async def test_markup_in_the_token_stays_text(anonymous):
    response = await anonymous.get("/sign-in", params={"token": '"><b>&x=1'})

    assert 'token=%22%3E%3Cb%3E%26x%3D1"' in response.text


async def test_a_link_without_a_token_says_what_to_do(anonymous):
    response = await anonymous.get("/sign-in")

    assert response.status_code == 400
    assert "This link is incomplete" in response.text
