"""Splits a full name into a first and a last name, without its title."""

from typing import NamedTuple

from fanlight.services.imports.values import normalize_text

TITLES = {"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "sir", "dame", "rev"}
CONJUNCTIONS = {"&", "and", "+"}
SUFFIXES = {"jr", "jnr", "sr", "snr", "ii", "iii", "esq", "mbe", "obe", "cbe", "kc", "qc", "phd"}
LAST_NAME_PARTICLES = {"van", "von", "der", "den", "de", "del", "di", "da", "du", "la", "le", "st"}
COMPANY_SUFFIXES = {"ltd", "limited", "llp", "plc", "co", "solicitors", "partners", "sons", "trust"}


class Name(NamedTuple):
    first_name: str
    last_name: str


def parse_full_name(text: str) -> Name:
    words = text.split()
    final_word = normalize_text(words[-1])
    if len(words) > 1 and final_word in COMPANY_SUFFIXES:
        return Name("", text)
    if text.count(",") == 1 and final_word not in SUFFIXES:
        last_name, first_name = text.split(",")
        return build_name(first_name.split(), last_name.split())
    if len(words) == 1:
        return Name(text, "")

    last_name_index = len(words) - (2 if final_word in SUFFIXES else 1)
    while last_name_index > 1 and normalize_text(words[last_name_index - 1]) in LAST_NAME_PARTICLES:
        last_name_index -= 1
    return build_name(words[:last_name_index], words[last_name_index:])


def build_name(first_words: list[str], last_words: list[str]) -> Name:
    # In "Mrs Reed" and "Mr & Mrs Reed", the titles are all that distinguishes the person.
    has_title = (
        len(first_words) > 1
        and normalize_text(first_words[0]) in TITLES
        and CONJUNCTIONS.isdisjoint(word.casefold() for word in first_words)
    )
    first_name = " ".join(first_words[1:] if has_title else first_words)
    return Name(first_name, " ".join(last_words))
