"""Builds a person's fields from a row."""

from uuid import UUID

from fanlight.limits import MAX_CONTACT_METHODS
from fanlight.models.import_report import ImportField, SkipCode
from fanlight.models.person import MarketingConsent, PersonRole
from fanlight.services.imports import choices, values
from fanlight.services.imports.errors import UnusableRowError
from fanlight.services.imports.names import Name, parse_full_name
from fanlight.services.imports.phones import parse_phone, remove_phone_label, split_phones
from fanlight.services.imports.requirements import read_requirements
from fanlight.services.imports.row_reader import RowReader
from fanlight.services.rows import Row

# Google Contacts marks its built-in groups, such as "* myContacts", with this prefix.
SYSTEM_LABEL_PREFIX = "* "


def read_person(reader: RowReader, *, owner_id: UUID) -> Row:
    name = read_name(reader)
    if not name.first_name and not name.last_name:
        raise UnusableRowError(SkipCode.MISSING_NAME)

    address = reader.read_address(ImportField.ADDRESS)
    postcode = reader.read_value(ImportField.POSTCODE, values.parse_postcode)
    if ImportField.POSTCODE not in reader.source.fields:
        address, postcode = values.split_trailing_postcode(address)

    return {
        "first_name": name.first_name,
        "last_name": name.last_name,
        "roles": read_roles(reader),
        "phones": read_phones(reader),
        "emails": read_emails(reader),
        "address": address or None,
        "postcode": postcode,
        "owner_id": owner_id,
        **read_requirements(reader),
        "marketing_consent": read_consent(reader),
        "marketing_consent_at": reader.read_timestamp(ImportField.MARKETING_CONSENT_AT),
        "notes": reader.build_notes(),
    }


def read_name(reader: RowReader) -> Name:
    """Prefer the first and last name columns, and keep a full name that says more."""
    name = Name(
        first_name=reader.read_value(ImportField.FIRST_NAME, str) or "",
        last_name=reader.read_value(ImportField.LAST_NAME, str) or "",
    )
    cell = reader.select_cell(ImportField.FULL_NAME)
    if cell is None:
        return name
    full_name = reader.parse_cell(cell, parse_full_name)
    if full_name and name.first_name in ("", full_name.first_name):
        name = Name(full_name.first_name, name.last_name or full_name.last_name)
    stored_text = values.normalize_text(name.first_name + name.last_name)
    if sorted(values.normalize_text(cell.text)) != sorted(stored_text):
        reader.keep_in_notes(cell)
    return name


def split_roles(text: str) -> list[str]:
    return values.split_terms(
        text, is_term=lambda word: values.normalize_text(word) in choices.ROLES
    )


def read_roles(reader: RowReader) -> list[PersonRole]:
    cells = reader.split_cells(ImportField.ROLES, split_roles)
    roles = reader.parse_cells(
        [cell for cell in cells if not cell.text.startswith(SYSTEM_LABEL_PREFIX)],
        lambda text: choices.parse_choice(text, choices.ROLES),
        max_count=len(PersonRole),
    )
    default_role = reader.source.options.default_role
    return [default_role] if default_role and not roles else roles


def read_phones(reader: RowReader) -> list[str]:
    cells = reader.split_cells(ImportField.PHONES, split_phones)
    for cell in cells:
        if remove_phone_label(cell.text) != cell.text:
            reader.keep_in_notes(cell)
    return reader.parse_cells(cells, parse_phone, max_count=MAX_CONTACT_METHODS)


def read_emails(reader: RowReader) -> list[str]:
    cells = reader.split_cells(ImportField.EMAILS, values.split_emails)
    return reader.parse_cells(cells, values.parse_email, max_count=MAX_CONTACT_METHODS)


def read_consent(reader: RowReader) -> MarketingConsent:
    consent = reader.read_choice(ImportField.MARKETING_CONSENT, choices.CONSENTS)
    opt_out = reader.read_choice(ImportField.MARKETING_OPT_OUT, choices.OPT_OUTS)
    if opt_out is MarketingConsent.REFUSED:
        return opt_out
    return consent or MarketingConsent.NOT_ASKED
