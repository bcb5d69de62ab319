"""Uploads through the API. Keyword arguments override fields of the form."""

from uuid import uuid4

from tests.support.factories import read_json

PDF = b"%PDF-1.4\nfirst version\n%%EOF\n"
REVISED_PDF = b"%PDF-1.4\nthe second version\n%%EOF\n"


def build_document(study, **fields):
    return {
        "id": str(uuid4()),
        "studyId": study["id"],
        "title": "Informed consent form",
        "category": "consent",
        **fields,
    }


def post_document(coordinator, study, *, content=PDF, file_name="consent.pdf", **fields):
    """Return the response, so that a test can check a refusal."""
    files = {"file": (file_name, content, "application/pdf")}
    return coordinator.post("/documents", data=build_document(study, **fields), files=files)


def create_document(coordinator, study, **options):
    return read_json(post_document(coordinator, study, **options), 201)


def post_version(coordinator, document, *, content=REVISED_PDF, **fields):
    return coordinator.post(
        f"/documents/{document['id']}/versions",
        data={"id": str(uuid4()), **fields},
        files={"file": ("revised.pdf", content, "application/pdf")},
    )


def create_version(coordinator, document, **options):
    return read_json(post_version(coordinator, document, **options), 201)


def download_file(account, document, **params):
    return account.get(f"/documents/{document['id']}/file", params=params)


def remove_document(coordinator, document):
    assert coordinator.delete(f"/documents/{document['id']}").status_code == 204
