"""Minimal PDF and PNG writers. Coordinates are in points from the top left corner."""

import struct
import textwrap
import zlib
from collections.abc import Sequence
from typing import NamedTuple

PAGE_WIDTH, PAGE_HEIGHT, MARGIN = 420, 595, 36
LINE_LENGTH = 58
GREEN, WHITE, INK, GREY = "006B2C", "FFFFFF", "111827", "566070"


class Rectangle(NamedTuple):
    x: int
    y: int
    width: int
    height: int
    color: str


def format_pdf_color(color: str) -> str:
    return " ".join(f"{channel / 255:.3f}" for channel in bytes.fromhex(color)) + " rg"


class Page:
    """An A5 page with a banner, on which content is appended from the top."""

    def __init__(self, title: str, subtitle: str) -> None:
        self.operators: list[str] = []
        self.draw_rectangle(Rectangle(0, 0, PAGE_WIDTH, 84, GREEN))
        self.draw_text(MARGIN, 42, title, size=20, color=WHITE, is_bold=True)
        self.draw_text(MARGIN, 62, subtitle, size=11, color=WHITE)
        self.y = 118

    def draw_rectangle(self, rectangle: Rectangle) -> None:
        x, y, width, height, color = rectangle
        bottom = PAGE_HEIGHT - y - height
        self.operators.append(f"{format_pdf_color(color)} {x} {bottom} {width} {height} re f")

    def draw_text(
        self, x: int, y: int, text: str, *, size: int = 12, color: str = INK, is_bold: bool = False
    ) -> None:
        font = "/Bold" if is_bold else "/Regular"
        self.operators.append(
            f"BT {format_pdf_color(color)} {font} {size} Tf {x} {PAGE_HEIGHT - y} Td "
            f"<{text.encode('cp1252').hex()}> Tj ET"
        )

    def add_section(self, heading: str, body: str) -> None:
        self.draw_text(MARGIN, self.y, heading, size=14, color=GREEN, is_bold=True)
        for line in textwrap.wrap(body, LINE_LENGTH):
            self.y += 18
            self.draw_text(MARGIN, self.y, line)
        self.y += 34

    def add_blank_line(self, label: str) -> None:
        self.draw_rectangle(Rectangle(MARGIN, self.y + 8, PAGE_WIDTH - 2 * MARGIN, 1, GREY))
        self.draw_text(MARGIN, self.y + 22, label, size=10, color=GREY)
        self.y += 54


def encode_pdf(pages: Sequence[Page]) -> bytes:
    font = "<< /Type /Font /Subtype /Type1 /Encoding /WinAnsiEncoding /BaseFont /{} >>"
    fonts = f"/Regular {font.format('Helvetica')} /Bold {font.format('Helvetica-Bold')}"
    kids = " ".join(f"{3 + 2 * index} 0 R" for index in range(len(pages)))
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        f"<< /Type /Pages /Kids [{kids}] /Count {len(pages)} >>",
    ]
    for page in pages:
        stream = "\n".join(page.operators)
        objects += [
            f"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 {PAGE_WIDTH} {PAGE_HEIGHT}] "
            f"/Resources << /Font << {fonts} >> >> /Contents {len(objects) + 2} 0 R >>",
            f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream",
        ]
    body, entries = "%PDF-1.4\n", "0000000000 65535 f \n"
    for number, content in enumerate(objects, 1):
        entries += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    size = len(objects) + 1
    trailer = f"trailer\n<< /Size {size} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return f"{body}xref\n0 {size}\n{entries}{trailer}".encode("ascii")


def encode_png_chunk(kind: bytes, data: bytes) -> bytes:
    return struct.pack(">I", len(data)) + kind + data + struct.pack(">I", zlib.crc32(kind + data))


def encode_png(rectangles: Sequence[Rectangle], *, pixels_per_point: int = 4) -> bytes:
    """The first rectangle is the background, and gives the image its size."""
    width, height = rectangles[0].width * pixels_per_point, rectangles[0].height * pixels_per_point
    rows = [bytearray(3 * width) for _ in range(height)]
    for rectangle in rectangles:
        x, y, column_count, row_count = (value * pixels_per_point for value in rectangle[:4])
        for row in rows[y : y + row_count]:
            row[3 * x : 3 * (x + column_count)] = bytes.fromhex(rectangle.color) * column_count
    return (
        b"\x89PNG\r\n\x1a\n"
        + encode_png_chunk(b"IHDR", struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0))
        + encode_png_chunk(b"IDAT", zlib.compress(b"".join(b"\x00" + row for row in rows)))
        + encode_png_chunk(b"IEND", b"")
    )
