"""Builds the demo study through the API, so that its notifications and history are real."""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, insert, select, update

from dev import demo_data
from dev.demo_client import DemoClient, Json
from dev.demo_data import ANA, GRACE, JON, MIRA, RAVI, TOMAS, DemoParticipant
from dev.demo_documents import catalog
from dev.demo_documents.catalog import DemoDocument
from trialside.accounts.models import User
from trialside.clock import get_utc_now
from trialside.database import open_standalone_session
from trialside.enrolments.models import Enrolment
from trialside.settings import Settings
from trialside.studies.models import StudyCoordinator

ZONE = ZoneInfo("Europe/Berlin")
COORDINATOR = "coordinator@example.org"
COLLEAGUE = "colleague@example.org"


class DemoStudy:
    def __init__(self, settings: Settings) -> None:
        self.client = DemoClient(settings)
        self.today = get_utc_now().astimezone(ZONE).date()
        self.id = str(uuid4())
        self.template_ids = {item.title: str(uuid4()) for item in demo_data.PROTOCOL}
        self.visits: dict[tuple[DemoParticipant, str], Json] = {}
        self.documents: dict[str, Json] = {}

    def get_time(self, days_from_today: int, clock_time: str) -> datetime:
        day = self.today + timedelta(days=days_from_today)
        return datetime.combine(day, time.fromisoformat(clock_time), ZONE)

    def set_clock(self, days_from_today: int, clock_time: str) -> None:
        self.client.now = self.get_time(days_from_today, clock_time)

    async def execute_statement(self, statement: Executable) -> None:
        async with self.client.context.database.engine.begin() as connection:
            await connection.execute(statement)

    async def create_row(self, path: str, **body: Any) -> Json:
        body = {"id": str(uuid4()), "studyId": self.id, **body}
        return await self.client.send_request(COORDINATOR, "POST", path, **body)

    async def upload_document(self, item: DemoDocument, **fields: str) -> None:
        """Add item, or a new version of the document that has its title."""
        if existing := self.documents.get(item.title):
            path = f"/documents/{existing['id']}/versions"
        else:
            path = "/documents"
            fields |= {"studyId": self.id, "title": item.title, "category": item.category}
        self.documents[item.title] = await self.client.upload_file(
            COORDINATOR, path, (item.file_name, item.content), id=str(uuid4()), **fields
        )

    async def open_document(self, person: DemoParticipant, item: DemoDocument) -> None:
        document = self.documents[item.title]
        path = f"/documents/{document['id']}/opened"
        await self.client.send_request(person.email, "POST", path, version=document["version"])

    async def create_study(self) -> None:
        await self.client.create_user(COORDINATOR, "Clara Voss", "coordinator")
        colleague_id = await self.client.create_user(COLLEAGUE, "Daniel Kim", "coordinator")
        await self.create_row("/studies", id=self.id, timezone=ZONE.key, **demo_data.STUDY)
        await self.execute_statement(
            insert(StudyCoordinator).values(study_id=self.id, user_id=colleague_id)
        )
        for document in catalog.STUDY_DOCUMENTS:
            await self.upload_document(document)
        for item in demo_data.PROTOCOL:
            directions = catalog.DIRECTIONS_BY_LOCATION[item.location]
            await self.create_row(
                "/visit-templates",
                directions_doc_id=self.documents[directions.title]["id"],
                id=self.template_ids[item.title],
                window_before_days=item.window_days,
                window_after_days=item.window_days,
                **item._asdict(),
            )
        for category, question, answer in demo_data.FAQS:
            await self.create_row("/faqs", category=category, question=question, answer=answer)

    async def enrol_participant(self, person: DemoParticipant) -> None:
        await self.client.create_user(person.email, person.name, "participant")
        enrolment = await self.create_row(
            "/enrolments", participantNumber=person.number, phone=person.phone
        )
        await self.client.send_request(
            person.email, "POST", "/enrolments/redeem", code=enrolment["code"]
        )
        bookings = [
            {
                "id": str(uuid4()),
                "templateId": self.template_ids[item.title],
                "startsAt": self.get_time(
                    item.day_offset - person.baseline_days_ago, item.start_time
                ).isoformat(),
            }
            for item in demo_data.PROTOCOL
        ]
        schedule = await self.create_row(
            f"/enrolments/{enrolment['id']}/schedule",
            baselineDate=str(self.today - timedelta(days=person.baseline_days_ago)),
            visits=bookings,
        )
        for visit in schedule["items"]:
            self.visits[person, visit["title"]] = visit
            await self.send_reply(person, visit["title"], "seen")
        await self.open_document(person, catalog.INFORMATION)
        await self.client.send_request(person.email, "POST", "/notifications/read-all")

    async def send_reply(
        self, person: DemoParticipant, title: str, action: str, **body: Any
    ) -> None:
        visit = self.visits[person, title]
        path = f"/visits/{visit['id']}/{action}"
        await self.client.send_request(person.email, "POST", path, version=visit["version"], **body)

    async def update_visit(
        self, person: DemoParticipant, title: str, *, actor: str = COORDINATOR, **body: Any
    ) -> None:
        visit = self.visits[person, title]
        self.visits[person, title] = await self.client.send_request(
            actor, "PATCH", f"/visits/{visit['id']}", version=visit["version"], **body
        )

    async def record_outcomes(self, *, days_from_today: int) -> None:
        """Complete each scheduled visit before that day, on the afternoon of the visit."""
        cutoff = self.get_time(days_from_today, "00:00")
        for (person, title), visit in sorted(self.visits.items(), key=lambda i: i[1]["startsAt"]):
            starts_at = datetime.fromisoformat(visit["startsAt"])
            if visit["status"] == "scheduled" and starts_at < cutoff:
                self.client.now = starts_at + timedelta(hours=4)
                await self.update_visit(person, title, status="completed")

    async def withdraw_participant(self, person: DemoParticipant, reason: str) -> None:
        enrolment_id = self.visits[person, "Baseline"]["enrolmentId"]
        await self.create_row(f"/enrolments/{enrolment_id}/withdraw", reason=reason)
        self.visits = {key: visit for key, visit in self.visits.items() if key[0] != person}


async def create_history(study: DemoStudy) -> None:
    study.set_clock(-80, "10:00")
    await study.create_study()
    study.set_clock(-75, "14:00")
    for person in (RAVI, GRACE, TOMAS, ANA, JON, MIRA):
        await study.enrol_participant(person)
    await study.record_outcomes(days_from_today=-22)
    study.set_clock(-22, "08:30")
    await study.withdraw_participant(RAVI, "Moved to another city")
    await study.record_outcomes(days_from_today=-12)
    study.set_clock(-12, "08:30")
    await study.create_row("/enrolments", participantNumber="H2-047", phone="+493023125047")
    # Leaves one recent visit without an outcome.
    await study.record_outcomes(days_from_today=-2)


async def update_documents(study: DemoStudy) -> None:
    study.set_clock(-4, "09:40")
    participant_id = study.visits[MIRA, "Baseline"]["participantId"]
    await study.upload_document(catalog.DOCTOR_LETTER, participantId=participant_id)
    await study.upload_document(catalog.AMENDED_CONSENT)
    for person, clock_time in ((JON, "08:15"), (GRACE, "12:50"), (TOMAS, "19:05")):
        study.set_clock(-3, clock_time)
        await study.open_document(person, catalog.AMENDED_CONSENT)


async def create_recent_activity(study: DemoStudy) -> None:
    study.set_clock(-2, "15:10")
    await study.update_visit(
        MIRA,
        "Week 6 heart scan",
        actor=COLLEAGUE,
        startsAt=study.get_time(15, "10:00").isoformat(),
        reason="The scanner is being serviced at 09:00",
    )
    await study.send_reply(GRACE, "Week 2 check-up", "confirm")
    study.set_clock(-1, "11:20")
    await study.update_visit(
        JON, "Week 6 heart scan", startsAt=study.get_time(1, "14:00").isoformat()
    )
    await study.update_visit(
        MIRA, "Week 6 heart scan", instructions=[demo_data.NO_CAFFEINE, demo_data.WEAR_LOOSE_TOP]
    )
    study.set_clock(-1, "18:45")
    note = "I am away that day. Any morning later that week suits me."
    await study.send_reply(MIRA, "Week 8 check-up", "reschedule-request", note=note)

    await study.client.create_user("newcomer@example.org", "Noor Haddad", "participant")
    enrolment = await study.create_row("/enrolments", participantNumber="H2-048")
    await study.execute_statement(
        update(Enrolment).where(Enrolment.id == enrolment["id"]).values(code=demo_data.OPEN_CODE)
    )


async def seed_if_empty(settings: Settings) -> None:
    async with open_standalone_session(settings.database_url) as db_session:
        if await db_session.scalar(select(User.id).limit(1)) is not None:
            return
    study = DemoStudy(settings)
    await create_history(study)
    await update_documents(study)
    await create_recent_activity(study)
    await study.client.context.database.close_connections()
