"""An import marks the owner details that it keeps in a property's notes, so erasure finds them."""

import textwrap

OWNER_LINE_PREFIX = "[Personal] "


def mark_owner_lines(text: str) -> str:
    return textwrap.indent(text, OWNER_LINE_PREFIX)


def remove_owner_lines(notes: str | None) -> str | None:
    lines = (notes or "").splitlines(keepends=True)
    return "".join(line for line in lines if not line.startswith(OWNER_LINE_PREFIX)).strip() or None
