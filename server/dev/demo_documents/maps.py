"""The street map around the demo study's two sites."""

from dev.demo_documents.drawing import GREEN, GREY, MARGIN, WHITE, Page, Rectangle

LAND, BUILDING, PARK, RIVER, BLUE, RED = "EEF0E9", "D5D9E0", "CDE8CF", "B9D7F5", "004AC6", "B42318"
MAP_WIDTH, MAP_HEIGHT = 348, 240

STREETS = [
    Rectangle(0, 0, MAP_WIDTH, MAP_HEIGHT, LAND),
    Rectangle(310, 0, 38, MAP_HEIGHT, RIVER),
    Rectangle(0, 70, MAP_WIDTH, 24, WHITE),
    Rectangle(0, 176, 310, 24, WHITE),
    Rectangle(104, 0, 24, MAP_HEIGHT, WHITE),
    Rectangle(10, 10, 84, 50, BUILDING),
    Rectangle(10, 104, 84, 62, PARK),
    Rectangle(138, 10, 62, 50, BUILDING),
    Rectangle(208, 10, 92, 50, BUILDING),
    Rectangle(138, 104, 76, 62, BUILDING),
    Rectangle(222, 104, 78, 62, BUILDING),
    Rectangle(10, 210, 84, 30, BUILDING),
    Rectangle(138, 210, 162, 30, PARK),
]


def build_clinic_sign(x: int, y: int) -> list[Rectangle]:
    return [
        Rectangle(x, y, 30, 30, RED),
        Rectangle(x + 12, y + 5, 6, 20, WHITE),
        Rectangle(x + 5, y + 12, 20, 6, WHITE),
    ]


def build_parking_sign(x: int, y: int) -> list[Rectangle]:
    return [
        Rectangle(x, y, 30, 30, BLUE),
        Rectangle(x + 9, y + 6, 4, 18, WHITE),
        Rectangle(x + 9, y + 6, 13, 12, WHITE),
        Rectangle(x + 13, y + 10, 5, 4, BLUE),
    ]


CLINIC_MAP = [
    *STREETS,
    Rectangle(40, 192, 78, 4, GREEN),
    Rectangle(114, 86, 4, 110, GREEN),
    Rectangle(114, 86, 142, 4, GREEN),
    Rectangle(252, 50, 4, 40, GREEN),
    Rectangle(34, 188, 12, 12, GREEN),
    *build_clinic_sign(239, 20),
]
CLINIC_LABELS = [(22, 226, "Tram stop"), (150, 81, "Mill Lane"), (160, 192, "Station Road")]

PARKING_MAP = [
    *STREETS,
    *(Rectangle(x, 186, 8, 4, BLUE) for x in range(4, 176, 14)),
    *(Rectangle(174, y, 4, 8, BLUE) for y in range(154, 186, 14)),
    *(Rectangle(x, 133, 5, 4, GREEN) for x in range(194, 244, 10)),
    *build_parking_sign(161, 120),
    *build_clinic_sign(246, 120),
]


def add_clinic_map(page: Page) -> None:
    top = page.y - 14
    for item in CLINIC_MAP:
        page.draw_rectangle(item._replace(x=item.x + MARGIN, y=item.y + top))
    for x, y, label in CLINIC_LABELS:
        page.draw_text(x + MARGIN, y + top, label, size=10, color=GREY, is_bold=True)
    page.y += MAP_HEIGHT + 16
