"""The headings that identify each field, as patterns over a heading's letters and digits."""

import re

from fanlight.limits import MAX_SHORT_TEXT_LENGTH
from fanlight.models.import_report import ImportField
from fanlight.models.import_run import ImportTable
from fanlight.services.imports.values import normalize_text

PERSON = "(contact|client|customer|applicant|vendor|landlord|tenant|buyer|person)"
OWNER = "(owner|vendor|landlord|seller|vendorlandlord|client)s?"
LABEL = (
    "(home|work|business|office|personal|other|primary|secondary|main|alt|alternative|contact"
    "|day|daytime|evening|car|companymain|mobile|cell)?"
)
PHONE = (
    rf"{LABEL}(phone|telephone|tel|mobile|mob|cell|landline)(number|no|num)?s?\d*(value|{LABEL})"
)
EMAIL = rf"{LABEL}e?mails?\d*(address|addresses|value)?\d*{LABEL}"
BUILDING = "(flat|apartment|unit|building|house|door)(name|number|no)*"
STREET = rf"(full|postal)?addr(ess)?(line)?\d?|street(name|number|address)?\d?|road|{BUILDING}"
TOWN = "(post)?town|city|towncity|citytown"
POSTCODE = "post(al)?code|pcode|zip(code)?|zippostalcode"
NOTES = r"(internal|private|general)?(notes?|comments?|remarks?)\d*"
BEDROOMS = "bed(room)?s?"
# The columns of an export that describe the record and not its subject.
EXPORT_METADATA = "recordid|recordowner|ownerid|createdat|createdby"
# Google's and Outlook's columns that label or repeat another column.
CONTACT_METADATA = r"[a-z]+\d+(label|type)|email\d*(type|displayname)|photo|fileas"

HEADING_PATTERNS: dict[ImportTable, dict[ImportField, str]] = {
    ImportTable.PEOPLE: {
        ImportField.FULL_NAME: f"{PERSON}?(full|display)?names?|contact|client|customer|person",
        ImportField.FIRST_NAME: f"{PERSON}?(first|given|fore|christian|f)names?|first",
        ImportField.LAST_NAME: f"{PERSON}?(last|family|sur|second|l)name|last",
        ImportField.PHONES: rf"{PERSON}?{PHONE}|contact(number|no)s?\d*",
        ImportField.EMAILS: f"{PERSON}?{EMAIL}",
        ImportField.ROLES: f"roles?|{PERSON}(type|role)|labels|groupmembership",
        ImportField.ADDRESS: (
            f"(home|address1)?({STREET}|{TOWN}|county|state|region|country(region)?"
            "|extendedaddress|pobox)"
        ),
        ImportField.POSTCODE: f"(home|address1)?({POSTCODE})",
        ImportField.NOTES: NOTES,
        ImportField.REQUIREMENT_KIND: (
            "requirementkind|lookingto|buy(ing)?(or)?rent(ing)?|sales?(or)?let(tings?)?"
        ),
        ImportField.MIN_PRICE: "min(imum)?(price|budget)|(price|budget)(min|from)",
        ImportField.MAX_PRICE: "max(imum)?(price|budget)|(price|budget)(max|to)|budget",
        ImportField.MIN_BEDROOMS: f"(min|minimum)?{BEDROOMS}",
        ImportField.POSTCODE_DISTRICTS: "(postcode|search)(district|area)s?|districts",
        ImportField.BUYER_POSITION: "(buyers?|buying|chain)position",
        ImportField.MARKETING_CONSENT: "(marketing|gdpr)?(consent|opt(ed)?in)|marketing|gdpr",
        ImportField.MARKETING_OPT_OUT: (
            "(marketing|email)?opt(ed)?out|unsubscribed?|nomarketing|donot(market|contact|e?mail)"
        ),
        ImportField.MARKETING_CONSENT_AT: (
            "(marketing|gdpr)?(consent|opt(in|out))(date|at|on)|dateofconsent"
        ),
        ImportField.IGNORE: f"{EXPORT_METADATA}|{CONTACT_METADATA}",
    },
    ImportTable.PROPERTIES: {
        ImportField.ADDRESS_LINE: f"(property)?({STREET})|property",
        ImportField.TOWN: TOWN,
        ImportField.POSTCODE: f"(property)?({POSTCODE})",
        ImportField.KIND: "kind|sales?(or)?(let|lettings?|rent)|(listing|transaction)type",
        ImportField.PRICE: "(asking|sale|guide|list|listing|current)?price(gbp)?|price(or)?rent",
        ImportField.MONTHLY_RENT: "(monthly|asking)?rent(gbp)?|(rent|price)?(pcm|permonth)",
        ImportField.WEEKLY_RENT: "weeklyrent|(rent|price)?(pw|perweek|weekly)",
        ImportField.BEDROOMS: f"((number|no|num)(of)?)?{BEDROOMS}",
        ImportField.STATUS: "(property|listing|marketing)?status|availability",
        ImportField.OWNER_NAME: f"{OWNER}(name|contact)?",
        ImportField.OWNER_EMAILS: f"{OWNER}{EMAIL}",
        ImportField.OWNER_PHONES: f"{OWNER}{PHONE}",
        ImportField.DESCRIPTION: "(property|full)?description|summary",
        ImportField.NOTES: NOTES,
        ImportField.ACCESS_NOTES: "access(notes?|details|arrangements)?|keys",
        ImportField.LISTED_AT: "list(ed|ing)(at|on|date)|datelisted",
        ImportField.IGNORE: EXPORT_METADATA,
    },
}


def find_heading_field(heading: str, *, table: ImportTable) -> ImportField | None:
    normalized_heading = normalize_text(heading[:MAX_SHORT_TEXT_LENGTH])
    for field, pattern in HEADING_PATTERNS[table].items():
        if re.fullmatch(pattern, normalized_heading):
            return field
    return None


def list_available_fields(table: ImportTable) -> list[ImportField]:
    record_fields = [field for field in HEADING_PATTERNS[table] if field is not ImportField.IGNORE]
    return [*record_fields, ImportField.OTHER, ImportField.IGNORE]
