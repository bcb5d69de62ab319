"""Gateways that record messages instead of sending them."""

import asyncio
import json
from pathlib import Path
from typing import Any

from trialside.gateways.protocols import GatewayError, Gateways
from trialside.schemas import ApiModel


class Behavior(ApiModel):
    fail: bool = False
    delay_seconds: float = 0


class FakeGateway:
    """Appends each message to <channel>.jsonl and obeys <channel>.behavior.json.

    Files let the API, the worker and a test in three processes share one fake.
    """

    def __init__(self, directory: Path, channel: str) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.record_path = directory / f"{channel}.jsonl"
        self.behavior_path = directory / f"{channel}.behavior.json"

    def set_behavior(self, *, fail: bool = False, delay_seconds: float = 0) -> None:
        behavior = Behavior(fail=fail, delay_seconds=delay_seconds)
        self.behavior_path.write_text(behavior.model_dump_json(by_alias=True))

    def read_behavior(self) -> Behavior:
        if not self.behavior_path.exists():
            return Behavior()
        return Behavior.model_validate_json(self.behavior_path.read_text())

    def read_messages(self) -> list[dict[str, Any]]:
        if not self.record_path.exists():
            return []
        return [json.loads(line) for line in self.record_path.read_bytes().splitlines()]

    async def send(self, message: ApiModel) -> None:
        behavior = self.read_behavior()
        await asyncio.sleep(behavior.delay_seconds)
        if behavior.fail:
            raise GatewayError(f"{self.behavior_path.name} has fail=true")
        with self.record_path.open("a", encoding="utf-8") as record_file:
            record_file.write(message.model_dump_json(by_alias=True) + "\n")


def create_fake_gateways(directory: Path) -> Gateways:
    return Gateways(
        push=FakeGateway(directory, "push"),
        sms=FakeGateway(directory, "sms"),
        mail=FakeGateway(directory, "mail"),
    )
