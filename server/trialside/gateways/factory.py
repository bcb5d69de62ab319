from pydantic import HttpUrl, SecretStr

from trialside.gateways.http import HttpGateway
from trialside.gateways.protocols import Gateways
from trialside.gateways.smtp import SmtpGateway
from trialside.settings import Settings


def create_gateways(settings: Settings) -> Gateways:
    def create_http_gateway(url: HttpUrl | None, token: SecretStr | None) -> HttpGateway | None:
        if url is None:
            return None
        return HttpGateway(url, token, timeout_seconds=settings.gateway_timeout_seconds)

    return Gateways(
        push=create_http_gateway(settings.push_gateway_url, settings.push_gateway_token),
        sms=create_http_gateway(settings.sms_gateway_url, settings.sms_gateway_token),
        mail=SmtpGateway(settings) if settings.smtp_host else None,
    )
