from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


def group_address(host: str) -> str:
    """Return the /64 network of an IPv6 host, which one subscriber controls, or else host."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def get_client_address(request: Request) -> str:
    """Return the peer's address, which uvicorn takes from X-Forwarded-For of a trusted proxy."""
    return group_address(request.client.host) if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
