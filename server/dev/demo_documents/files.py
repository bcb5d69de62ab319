"""The invented files of the demo study."""

from collections.abc import Iterable

from dev.demo_documents.drawing import Page, encode_pdf, encode_png
from dev.demo_documents.maps import PARKING_MAP, add_clinic_map

SUBTITLE = "HEART-2 study · An invented example, not for real use"

INFORMATION_PAGES = [
    {
        "Why are we doing this study?": "We want to learn whether a once-daily tablet lowers "
        "blood pressure in people who have had a heart problem.",
        "Do I have to take part?": "No. It is your choice, and you can leave at any time "
        "without giving a reason. Your usual care will not change.",
        "What will happen?": "You will take one tablet each morning for 16 weeks and come to "
        "eight visits. Half of the people in the study get a tablet with no medicine in it.",
    },
    {
        "What happens at a visit?": "We measure your blood pressure and ask how you have been. "
        "Some visits include a blood test, and one includes a heart scan.",
        "What are the risks?": "Some people feel dizzy or get a headache in the first week. "
        "A blood test can leave a small bruise.",
        "Will I benefit?": "Your blood pressure may improve, but we cannot promise that.",
    },
    {
        "Who sees my information?": "The study team. Everyone else sees only your study number.",
        "Who do I ask?": "Call the study team on +49 30 23125000. At night and at weekends, "
        "call +49 30 23125999. In an emergency, call 112.",
    },
]
CONSENT_SECTIONS = {
    "1. Information": "I have read the information sheet and have had my questions answered.",
    "2. My choice": "I understand that taking part is my choice, and that I can leave at any time.",
    "3. My records": "I agree that the study team may read the relevant parts of my records.",
}
SAMPLE_STORAGE_SECTION = {
    "4. My samples": "I agree that my blood samples may be stored for up to five years."
}


def build_page(title: str, sections: dict[str, str], blank_lines: Iterable[str] = ()) -> Page:
    page = Page(title, SUBTITLE)
    for heading, body in sections.items():
        page.add_section(heading, body)
    for label in blank_lines:
        page.add_blank_line(label)
    return page


def build_consent_form(*, is_amended: bool) -> bytes:
    sections = CONSENT_SECTIONS | (SAMPLE_STORAGE_SECTION if is_amended else {})
    agreement = {"Agreement": "I agree to take part in the HEART-2 study."}
    blank_lines = ["Your name", "Your signature and the date", "Signature of the study doctor"]
    return encode_pdf(
        [
            build_page("Informed consent form", sections),
            build_page("Informed consent form", agreement, blank_lines),
        ]
    )


def build_information_sheet() -> bytes:
    return encode_pdf([build_page("About the study", sections) for sections in INFORMATION_PAGES])


def build_clinic_directions() -> bytes:
    page = Page("Finding Riverside Clinic", SUBTITLE)
    add_clinic_map(page)
    page.add_section(
        "From the tram stop",
        "Follow the green line. Turn left after the park, then right into Mill Lane. "
        "The clinic is number 14, just before the bridge. The walk takes five minutes.",
    )
    page.add_section("When you arrive", "Room 2 is on the ground floor. There are no steps.")
    return encode_pdf([page])


def build_parking_map() -> bytes:
    return encode_png(PARKING_MAP)


def build_expenses_form() -> bytes:
    sections = {"How to claim": "Fill this in and hand it in at reception with your receipts."}
    blank_lines = ["Study number", "Date of the visit", "How you travelled", "Amount", "Signature"]
    return encode_pdf([build_page("Travel expenses form", sections, blank_lines)])


def build_doctor_letter(participant_name: str) -> bytes:
    sections = {
        "Dear colleague,": f"Your patient {participant_name} has agreed to take part in HEART-2, "
        "a 16-week study of a once-daily tablet for blood pressure.",
        "What we ask": "Please call us on +49 30 23125000 before you start or stop any medicine "
        "for blood pressure, or if your patient is admitted to hospital.",
    }
    return encode_pdf([build_page("Letter for your doctor", sections)])
