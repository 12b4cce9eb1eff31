"""Draws the control panel that stands in for a photo of equipment."""

from io import BytesIO

from PIL import Image, ImageDraw


def draw_control_panel() -> bytes:
    image = Image.new("RGB", (800, 600), "#475569")
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((50, 40, 750, 560), 18, "#CBD5E1", "#1E293B", 6)
    for center_x, needle_tip in ((240, (185, 145)), (560, (605, 135))):
        canvas.circle((center_x, 210), 120, "#F8FAFC", "#1E293B", 10)
        scale_box = (center_x - 95, 115, center_x + 95, 305)
        canvas.arc(scale_box, 150, 330, "#10B981", 12)
        canvas.arc(scale_box, 330, 30, "#EF4444", 12)
        canvas.line([(center_x, 210), needle_tip], "#0F172A", 7)
        canvas.circle((center_x, 210), 14, "#0F172A")
    for center_x, color in ((220, "#22C55E"), (400, "#78350F"), (580, "#7F1D1D")):
        canvas.circle((center_x, 450), 42, color, "#1E293B", 8)
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()
