"""Makes one signed attempt to deliver a webhook message."""

import asyncio
import datetime as dt
import socket
from collections.abc import Awaitable, Callable, Collection
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from ipaddress import ip_address

import httpx
import standardwebhooks

from aislemark.errors import InvalidInputError
from aislemark.integrations.destinations import (
    create_private_address_error,
    is_public_address,
    normalize_url,
)

ATTEMPT_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 5
# A DNS query cannot be cancelled, so a slow name server must not occupy the shared thread pool.
RESOLVER_THREADS = ThreadPoolExecutor(max_workers=128, thread_name_prefix="webhook-dns")

Resolver = Callable[[str], Awaitable[list[str]]]


@dataclass(frozen=True)
class AttemptResult:
    """error_message is None on success. Supervisors read it in the list of deliveries."""

    response_status: int | None = None
    error_message: str | None = None


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().run_in_executor(
        RESOLVER_THREADS, lambda: socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    )
    return [str(socket_address[0]) for *_, socket_address in records]


def create_transport() -> httpx.AsyncHTTPTransport:
    """Unlike a client, a bare transport has no redirects, cookies or proxy from the environment.

    Keep-alive is off, because the pool would share a connection between hosts of one IP address.
    """
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
    return httpx.AsyncHTTPTransport(limits=limits)


def build_headers(secret: str, message_id: str, body: str) -> dict[str, str]:
    now = dt.datetime.now(dt.UTC)
    return {
        "content-type": "application/json",
        "user-agent": "Aislemark-Webhooks",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": standardwebhooks.Webhook(secret).sign(message_id, now, body),
    }


def build_result(response: httpx.Response) -> AttemptResult:
    if response.is_success:
        return AttemptResult(response.status_code)
    if response.is_redirect:
        return AttemptResult(response.status_code, "Redirects are not followed.")
    return AttemptResult(response.status_code, "The receiver replied with an error.")


@dataclass(frozen=True)
class WebhookSender:
    transport: httpx.AsyncBaseTransport
    resolver: Resolver
    allowed_hosts: Collection[str]

    async def send_message(
        self, url_text: str, secret: str, message_id: str, body: str
    ) -> AttemptResult:
        try:
            async with asyncio.timeout(ATTEMPT_TIMEOUT_SECONDS):
                url = httpx.URL(normalize_url(url_text, self.allowed_hosts))
                headers = build_headers(secret, message_id, body)
                return build_result(await self.post_to_host(url, headers, body))
        except InvalidInputError as error:
            return AttemptResult(error_message=error.message)
        except (TimeoutError, httpx.TimeoutException):
            return AttemptResult(error_message="The receiver did not reply in time.")
        except (socket.gaierror, UnicodeError, httpx.InvalidURL):
            return AttemptResult(error_message="The host name was not found.")
        except httpx.ConnectError:
            return AttemptResult(error_message="Could not connect. Check the host and certificate.")
        except (httpx.HTTPError, OSError):
            return AttemptResult(error_message="The connection ended without a valid reply.")

    async def post_to_host(
        self, url: httpx.URL, headers: dict[str, str], body: str
    ) -> httpx.Response:
        """Connects to the addresses that it checked, so a second DNS answer cannot replace them."""
        host = url.raw_host.decode()
        addresses = await self.resolver(host)
        is_public = all(is_public_address(ip_address(address)) for address in addresses)
        if not is_public and host not in self.allowed_hosts:
            raise create_private_address_error()
        for address in addresses[:-1]:
            with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                return await self.post_to_address(address, url, headers, body)
        return await self.post_to_address(addresses[-1], url, headers, body)

    async def post_to_address(
        self, address: str, url: httpx.URL, headers: dict[str, str], body: str
    ) -> httpx.Response:
        """Returns the reply without reading its body, which may have any size."""
        request = httpx.Request(
            "POST",
            url.copy_with(host=address),
            headers={**headers, "host": url.netloc.decode()},
            content=body,
            extensions={
                "sni_hostname": url.raw_host.decode(),
                "timeout": {"connect": CONNECT_TIMEOUT_SECONDS},
            },
        )
        response = await self.transport.handle_async_request(request)
        await response.aclose()
        return response
