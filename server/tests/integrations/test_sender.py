"""Every test injects the resolver. Only loopback receivers get a transport that can connect."""

import socket

import httpx
import pytest

from aislemark.integrations import sender
from aislemark.integrations.sender import AttemptResult, WebhookSender, create_transport
from tests.support.receivers import build_reply, run_receiver

SECRET = "whsec_c2VjcmV0"
PUBLIC_ADDRESS = "93.184.215.14"
PRIVATE_ADDRESSES = [
    *("127.0.0.1", "10.0.0.5", "172.16.0.1", "192.168.1.1", "0.0.0.0", "100.100.100.200"),
    *("169.254.169.254", "168.63.129.16", "192.0.0.192", "224.0.0.1", "255.255.255.255"),
    *("::1", "::", "fe80::1", "fd00:ec2::254", "ff0e::1"),
    *("::ffff:10.0.0.5", "64:ff9b::a00:5", "2002:a00:5::1"),
]
PRIVATE_RESULT = AttemptResult(None, "This address is on a private network. Use a public one.")


class SocketlessTransport(httpx.AsyncBaseTransport):
    """Records requests, and has no means to open a connection."""

    def __init__(self, unreachable_address=None):
        self.requests = []
        self.unreachable_address = unreachable_address

    async def handle_async_request(self, request):
        self.requests.append(request)
        if request.url.host == self.unreachable_address:
            raise httpx.ConnectError("injected failure")
        return httpx.Response(200)


def create_resolver(*addresses):
    async def resolve(_host):
        return list(addresses)

    return resolve


def send_without_socket(transport, resolver, url="https://receiver.test/events"):
    return WebhookSender(transport, resolver, ()).send_message(url, SECRET, "1", "{}")


async def send_to_loopback(receiver, scheme="http", host="receiver.test"):
    async with create_transport() as transport:
        loopback_sender = WebhookSender(transport, create_resolver("127.0.0.1"), [host])
        url = f"{scheme}://{host}:{receiver.port}/events?source=audit"
        return await loopback_sender.send_message(url, SECRET, "1", "{}")


@pytest.mark.parametrize("address", PRIVATE_ADDRESSES)
async def test_a_host_with_any_private_address_is_refused(address):
    transport = SocketlessTransport()

    result = await send_without_socket(transport, create_resolver(PUBLIC_ADDRESS, address))

    assert (result, transport.requests) == (PRIVATE_RESULT, [])


@pytest.mark.parametrize(
    "url",
    [
        "http://receiver.test/",
        "ftp://receiver.test/",
        "https://user:password@receiver.test/",
        "https://localhost/",
        "https://[::1]/",
        "https://2130706433/",
        "https://0x7f.1/",
    ],
)
async def test_an_unsafe_url_is_refused_whatever_it_resolves_to(url):
    transport = SocketlessTransport()

    result = await send_without_socket(transport, create_resolver(PUBLIC_ADDRESS), url)

    assert result.error_message
    assert transport.requests == []


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:21f::1"])
async def test_the_request_names_the_checked_address_and_not_the_host(address):
    transport = SocketlessTransport()

    result = await send_without_socket(transport, create_resolver(address))

    [request] = transport.requests
    assert result == AttemptResult(200)
    assert (request.url.host, request.headers["host"]) == (address, "receiver.test")


async def test_the_next_address_is_tried_when_one_is_unreachable():
    transport = SocketlessTransport(unreachable_address="2606:2800:21f::1")
    resolver = create_resolver(transport.unreachable_address, PUBLIC_ADDRESS)

    assert await send_without_socket(transport, resolver) == AttemptResult(200)


async def test_an_unknown_host_is_reported():
    async def resolve_nothing(_host):
        raise socket.gaierror

    result = await send_without_socket(SocketlessTransport(), resolve_nothing)

    assert result == AttemptResult(None, "The host name was not found.")


async def test_the_certificate_must_match_the_host_name(tls_context):
    async with run_receiver(tls_context) as receiver:
        matching_result = await send_to_loopback(receiver, "https")
        mismatched_result = await send_to_loopback(receiver, "https", "other.test")

    assert matching_result == AttemptResult(200)
    assert "certificate" in mismatched_result.error_message
    assert [request.target for request in receiver.requests] == ["/events?source=audit"]


async def test_a_redirect_is_not_followed(receiver):
    async with run_receiver() as redirect_target:
        receiver.reply = build_reply(307, f"Location: {redirect_target.url}")

        result = await send_to_loopback(receiver)

    assert result == AttemptResult(307, "Redirects are not followed.")
    assert redirect_target.requests == []


async def test_a_proxy_in_the_environment_is_ignored(receiver, monkeypatch):
    async with run_receiver() as proxy:
        for name in ("http_proxy", "HTTP_PROXY", "all_proxy", "ALL_PROXY"):
            monkeypatch.setenv(name, f"http://127.0.0.1:{proxy.port}")
        for name in ("no_proxy", "NO_PROXY"):
            monkeypatch.delenv(name, raising=False)

        await send_to_loopback(receiver)

    assert (len(receiver.requests), proxy.requests) == (1, [])


async def test_the_reply_body_is_not_read(receiver):
    # Reading would fail, because the receiver sends none of the declared terabyte.
    receiver.reply = build_reply(200, f"Content-Length: {10**12}")

    assert await send_to_loopback(receiver) == AttemptResult(200)


async def test_oversized_reply_headers_fail_the_attempt(receiver):
    receiver.reply = build_reply(200, "X-Padding: " + "x" * 1_000_000)

    result = await send_to_loopback(receiver)

    assert result == AttemptResult(None, "The connection ended without a valid reply.")


async def test_a_silent_receiver_times_out(receiver, monkeypatch):
    monkeypatch.setattr(sender, "ATTEMPT_TIMEOUT_SECONDS", 0.2)
    receiver.may_reply.clear()

    result = await send_to_loopback(receiver)

    assert result == AttemptResult(None, "The receiver did not reply in time.")
