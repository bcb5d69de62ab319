"""The documents of the demo study."""

from typing import NamedTuple

from dev.demo_data import CLINIC, IMAGING_CENTRE, MIRA
from dev.demo_documents import files


class DemoDocument(NamedTuple):
    title: str
    category: str
    file_name: str
    content: bytes


CONSENT = DemoDocument(
    "Informed consent form", "consent", "consent.pdf", files.build_consent_form(is_amended=False)
)
AMENDED_CONSENT = CONSENT._replace(
    file_name="consent-amended.pdf", content=files.build_consent_form(is_amended=True)
)
INFORMATION = DemoDocument(
    "About the HEART-2 study", "information_sheet", "about.pdf", files.build_information_sheet()
)
EXPENSES = DemoDocument("Travel expenses form", "other", "travel.pdf", files.build_expenses_form())
DOCTOR_LETTER = DemoDocument(
    "Letter for your doctor", "other", "letter.pdf", files.build_doctor_letter(MIRA.name)
)
DIRECTIONS_BY_LOCATION = {
    CLINIC: DemoDocument(
        "Finding Riverside Clinic", "directions", "clinic.pdf", files.build_clinic_directions()
    ),
    IMAGING_CENTRE: DemoDocument(
        "Imaging Centre parking", "directions", "parking.png", files.build_parking_map()
    ),
}
STUDY_DOCUMENTS = [CONSENT, INFORMATION, *DIRECTIONS_BY_LOCATION.values(), EXPENSES]
