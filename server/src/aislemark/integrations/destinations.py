"""Decides which URLs and IP addresses a webhook may reach."""

from collections.abc import Collection
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from pydantic import HttpUrl, ValidationError

from aislemark.errors import InvalidInputError

IpAddress = IPv4Address | IPv6Address

# This range excludes IPv4-mapped and NAT64 addresses, which embed an IPv4 address.
GLOBAL_UNICAST_IPV6 = ip_network("2000::/3")
# is_global accepts these, at least in some Python versions.
EXCLUDED_NETWORKS = [
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("168.63.129.16/32"),  # Azure's host agent
    ip_network("2002::/16"),  # 6to4, which embeds an IPv4 address
]


def is_public_address(address: IpAddress) -> bool:
    return (
        address.is_global
        and not address.is_multicast
        and (address.version == 4 or address in GLOBAL_UNICAST_IPV6)
        and not any(address in network for network in EXCLUDED_NETWORKS)
    )


def create_url_error(message: str) -> InvalidInputError:
    return InvalidInputError("webhook_url_invalid", message)


def create_private_address_error() -> InvalidInputError:
    return create_url_error("This address is on a private network. Use a public one.")


def is_private_host(host: str) -> bool:
    """Returns whether host is private by its text alone, without a DNS query."""
    try:
        return not is_public_address(ip_address(host))
    except ValueError:
        return host.rstrip(".").rpartition(".")[2] == "localhost"


def normalize_url(url_text: str, allowed_hosts: Collection[str]) -> str:
    """Returns url_text in canonical form, or raises InvalidInputError.

    A host in allowed_hosts may be private, and may use plain HTTP.
    """
    try:
        url = HttpUrl(url_text)
    except ValidationError as error:
        raise create_url_error("Enter a full address that starts with https://.") from error
    if url.username or url.password:
        raise create_url_error("Remove the user name and password from the address.")
    host = str(url.host).strip("[]")
    if host not in allowed_hosts:
        if url.scheme != "https":
            raise create_url_error("The address must start with https://.")
        if is_private_host(host):
            raise create_private_address_error()
    return str(url)
