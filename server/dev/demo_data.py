"""The invented people and protocol of the demo study."""

from dataclasses import dataclass
from typing import NamedTuple

STUDY = {
    "name": "HEART-2 study",
    "sponsorRef": "CV-HEART-2",
    "contactPhone": "+493023125000",
    "contactEmail": "heart2@example.org",
    "emergencyPhone": "+493023125999",
    "visitRemindersEnabled": True,
}
CLINIC = "Riverside Clinic, Room 2"
IMAGING_CENTRE = "Imaging Centre, Ground floor"

FAST = {"text": "Fast for 8 hours. Water is fine.", "remindOffsetMin": 480}
BRING_TABLETS = {"text": "Bring your study tablets, and any empty packs.", "remindOffsetMin": 120}
BRING_LIST = {"text": "Bring a list of the medicines that you take.", "remindOffsetMin": 1440}
NO_CAFFEINE = {"text": "No coffee, tea or cola for 24 hours.", "remindOffsetMin": 1440}
WEAR_LOOSE_TOP = {"text": "Wear a loose top.", "remindOffsetMin": 120}


class ProtocolVisit(NamedTuple):
    title: str
    day_offset: int
    window_days: int
    start_time: str
    duration_min: int
    location: str
    instructions: list[dict[str, object]]


PROTOCOL = [
    ProtocolVisit("Screening", -14, 3, "09:00", 90, CLINIC, [BRING_LIST]),
    ProtocolVisit("Baseline", 0, 0, "09:00", 120, CLINIC, [FAST]),
    ProtocolVisit("Week 2 check-up", 14, 3, "11:30", 30, CLINIC, [BRING_TABLETS]),
    ProtocolVisit("Week 4 blood tests", 28, 3, "09:00", 45, CLINIC, [FAST, BRING_TABLETS]),
    ProtocolVisit("Week 6 heart scan", 42, 3, "09:00", 60, IMAGING_CENTRE, [NO_CAFFEINE]),
    ProtocolVisit("Week 8 check-up", 56, 3, "09:30", 30, CLINIC, [BRING_TABLETS, BRING_LIST]),
    ProtocolVisit("Week 12 blood tests", 84, 4, "09:00", 45, CLINIC, [FAST, BRING_TABLETS]),
    ProtocolVisit("Final visit", 112, 4, "10:00", 90, CLINIC, [FAST, BRING_TABLETS]),
]


@dataclass(frozen=True)
class DemoParticipant:
    name: str
    email: str
    number: str
    phone: str
    baseline_days_ago: int


# The phone numbers are in a Berlin range that is reserved for fiction.
MIRA = DemoParticipant("Mira Okafor", "participant@example.org", "H2-021", "+493023125021", 27)
JON = DemoParticipant("Jon Weber", "jon@example.org", "H2-017", "+493023125017", 41)
GRACE = DemoParticipant("Grace Hall", "grace@example.org", "H2-009", "+493023125009", 14)
ANA = DemoParticipant("Ana Duarte", "ana@example.org", "H2-014", "+493023125014", -14)
TOMAS = DemoParticipant("Tomás Rivera", "tomas@example.org", "H2-011", "+493023125011", 58)
RAVI = DemoParticipant("Ravi Shah", "ravi@example.org", "H2-003", "+493023125003", 48)

PASSWORD = "trialside-demo"
OPEN_CODE = "K7RM4XQ9"

FAQS = [
    (
        "General",
        "Can I leave the study?",
        "Yes, at any time, and you do not have to give a reason. Your usual care will not change. "
        "Please call us first, so that we can stop your tablets safely.",
    ),
    (
        "General",
        "Who can see my diary?",
        "Only you. It stays on your phone. You can show it to us at a visit if you wish.",
    ),
    (
        "General",
        "Will my travel be paid for?",
        "Yes. Keep your tickets or parking receipts and hand them in at reception.",
    ),
    (
        "Visits",
        "What if I cannot come to a visit?",
        "Open the visit in your plan and choose Ask to move, or call us. "
        "Most visits can move by up to three days.",
    ),
    (
        "Visits",
        "What does fasting mean?",
        "No food, and no drinks except water, for 8 hours before your visit. "
        "We will give you breakfast after the blood test.",
    ),
    ("Visits", "Can I bring someone with me?", "Of course. A friend or relative is welcome."),
    (
        "Study tablets",
        "What if I miss a dose?",
        "Do not take a double dose. Note it in your diary and call us for advice.",
    ),
    (
        "Study tablets",
        "What should I do if I feel unwell?",
        "In an emergency, call 112. Otherwise call the study team, "
        "or the out-of-hours number at night and at weekends.",
    ),
]
