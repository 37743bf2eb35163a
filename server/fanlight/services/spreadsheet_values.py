"""The cell conventions that export writes and import reads."""

import re

# A spreadsheet evaluates the first form, drops the second's leading zero and rounds the third.
# Text that already starts with apostrophes is escaped too, which makes unescaping exact.
UNSAFE_TEXT = re.compile(r"'*(?:[=+\-@\t\r]|0[0-9]+\Z|[0-9]{12,}\Z)")
TEXT_FORMULA = re.compile(r'="([^"]*)"')


def escape_cell(text: str) -> str:
    return f"'{text}" if UNSAFE_TEXT.match(text) else text


def unescape_cell(text: str) -> str:
    """Reverse `escape_cell`, or the `="text"` form that other exporters use instead."""
    if text.startswith("'") and UNSAFE_TEXT.match(text):
        return text[1:]
    if text.startswith("=") and (match := TEXT_FORMULA.fullmatch(text)):
        return match[1].strip()
    return text
