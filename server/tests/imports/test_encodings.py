import pytest
from hypothesis import given, strategies

from fanlight.services.imports.csv_reader import decode_text

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16"]
ENCODINGS = [*UNICODE_ENCODINGS, "cp1252"]


def generate_text(codec):
    return strategies.text(strategies.characters(codec=codec, exclude_characters="\0"))


@pytest.mark.parametrize("encoding", ENCODINGS)
async def test_accents_are_the_same_in_every_encoding(preview_file, encoding):
    report = await preview_file("people", "First name,Last name\nZoë,Brontë\n".encode(encoding))

    person = report["preview"][0]["person"]
    assert (person["first_name"], person["last_name"]) == ("Zoë", "Brontë")


@pytest.mark.parametrize("encoding", ENCODINGS)
async def test_pound_sign_is_the_same_in_every_encoding(preview_file, encoding):
    content = "Address,Postcode,Price\n9 Prior Lane,BA2 8QG,£250000\n".encode(encoding)

    report = await preview_file("properties", content)

    assert report["preview"][0]["property"]["price"] == 25_000_000


@pytest.mark.parametrize("encoding", ENCODINGS)
@pytest.mark.parametrize("notes", ["€250000", "Reed™", "<meta charset=windows-1252> Siân"])
async def test_notes_are_the_same_in_every_encoding(preview_file, notes, encoding):
    report = await preview_file("people", f"Name,Notes\nAnn Reed,{notes}\n".encode(encoding))

    assert report["preview"][0]["person"]["notes"] == notes


@pytest.mark.parametrize("encoding", UNICODE_ENCODINGS)
@given(text=generate_text("utf-8"))
def test_any_unicode_text_is_decoded_unchanged(encoding, text):
    assert decode_text(f"Name\n{text}".encode(encoding)) == f"Name\n{text}"


@given(text=generate_text("cp1252"))
def test_any_windows_1252_text_that_is_not_valid_utf8_is_decoded_unchanged(text):
    assert decode_text(f"£{text}".encode("cp1252")) == f"£{text}"
