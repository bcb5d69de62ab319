import asyncio

from trialside.jobs import run_jobs


def run_worker(client):
    """Do what one Celery task does, with the settings, gateways and clock of client's app."""
    context = client.app.state.context
    asyncio.run(run_jobs(context.settings, context.gateways, context.clock))


def enable_push(participant, **fields):
    body = {"pushEnabled": True, "pushToken": f"token-{participant.id}", **fields}
    assert participant.patch("/me", json=body).status_code == 200
