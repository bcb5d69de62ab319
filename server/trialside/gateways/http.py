import httpx2
from pydantic import HttpUrl, SecretStr

from trialside.gateways.protocols import GatewayError, PushMessage, SmsMessage


class HttpGateway:
    """Posts each message as JSON. A redelivery repeats the message id as Idempotency-Key."""

    def __init__(self, url: HttpUrl, token: SecretStr | None, *, timeout_seconds: int) -> None:
        self.url = str(url)
        self.headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        self.timeout_seconds = timeout_seconds

    async def send(self, message: PushMessage | SmsMessage) -> None:
        try:
            async with httpx2.AsyncClient(timeout=self.timeout_seconds) as client:
                response = await client.post(
                    self.url,
                    json=message.model_dump(mode="json", by_alias=True),
                    headers={**self.headers, "Idempotency-Key": str(message.id)},
                )
        except httpx2.HTTPError as error:
            raise GatewayError(f"Gateway request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise GatewayError(f"Gateway responded with status_code={response.status_code}")
