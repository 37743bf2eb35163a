"""The options and the response of `POST /imports/{table}`."""

from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import BaseModel, Field, Json

from fanlight.models.person import PersonFields, PersonRole
from fanlight.models.property import PropertyFields, PropertyKind, PropertyStatus


class ImportField(StrEnum):
    """The destination of a column. `other` adds "Heading: value" to the record's notes."""

    FULL_NAME = "full_name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    ROLES = "roles"
    PHONES = "phones"
    EMAILS = "emails"
    ADDRESS = "address"
    REQUIREMENT_KIND = "requirement_kind"
    MIN_PRICE = "min_price"
    MAX_PRICE = "max_price"
    MIN_BEDROOMS = "min_bedrooms"
    POSTCODE_DISTRICTS = "postcode_districts"
    BUYER_POSITION = "buyer_position"
    MARKETING_CONSENT = "marketing_consent"
    MARKETING_OPT_OUT = "marketing_opt_out"
    MARKETING_CONSENT_AT = "marketing_consent_at"

    ADDRESS_LINE = "address_line"
    TOWN = "town"
    KIND = "kind"
    PRICE = "price"
    MONTHLY_RENT = "monthly_rent"
    WEEKLY_RENT = "weekly_rent"
    BEDROOMS = "bedrooms"
    STATUS = "status"
    OWNER_NAME = "owner_name"
    OWNER_EMAILS = "owner_emails"
    OWNER_PHONES = "owner_phones"
    DESCRIPTION = "description"
    ACCESS_NOTES = "access_notes"
    LISTED_AT = "listed_at"

    POSTCODE = "postcode"
    NOTES = "notes"
    OTHER = "other"
    IGNORE = "ignore"


class WarningCode(StrEnum):
    INVALID_PHONE = "invalid_phone"
    ROUNDED_PHONE = "rounded_phone"
    INVALID_EMAIL = "invalid_email"
    INVALID_PRICE = "invalid_price"
    RENT_ON_SALE = "rent_on_sale"
    REVERSED_PRICE_RANGE = "reversed_price_range"
    INVALID_BEDROOMS = "invalid_bedrooms"
    INVALID_DISTRICT = "invalid_district"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    UNKNOWN_CHOICE = "unknown_choice"
    OWNER_NOT_FOUND = "owner_not_found"
    AMBIGUOUS_OWNER = "ambiguous_owner"
    EXTRA_VALUE = "extra_value"
    VALUE_TOO_LONG = "value_too_long"
    NOTES_TRUNCATED = "notes_truncated"


class SkipCode(StrEnum):
    MISSING_NAME = "missing_name"
    MISSING_ADDRESS = "missing_address"
    MISSING_POSTCODE = "missing_postcode"
    MALFORMED_ROW = "malformed_row"
    REPEATED_HEADER = "repeated_header"
    TOTAL_ROW = "total_row"


class ImportOptions(BaseModel):
    import_id: UUID = Field(
        default_factory=uuid4, description="Lets the caller poll `GET /imports/{import_id}`."
    )
    mapping: Json[dict[int, ImportField]] | None = Field(
        default=None,
        description='Overrides the guess by column index, as JSON: `{"0": "last_name"}`.',
    )
    default_role: PersonRole | None = None
    default_kind: PropertyKind = PropertyKind.SALE
    default_status: PropertyStatus = PropertyStatus.DRAFT
    sheet_name: str | None = None
    header_row_number: int | None = Field(
        default=None, ge=0, description="Overrides the guess. 0 means that there is no header."
    )


class ImportColumn(BaseModel):
    index: int
    heading: str
    field: ImportField
    sample_values: list[str]


class RowWarning(BaseModel):
    row_number: int
    code: WarningCode
    column_index: int
    column: str
    value: str


class SkippedRow(BaseModel):
    row_number: int
    code: SkipCode
    value: str = Field(description="The start of the row's text.")


class RowOutcome(StrEnum):
    ADDED = "added"
    DUPLICATE = "duplicate"
    SKIPPED = "skipped"


class PreviewRow(BaseModel, json_schema_serialization_defaults_required=True):
    row_number: int
    outcome: RowOutcome
    person: PersonFields | None = None
    property: PropertyFields | None = None


class ImportReport(BaseModel, json_schema_serialization_defaults_required=True):
    """`added_count`, `duplicate_count` and `skipped_count` sum to `row_count`."""

    import_id: UUID | None = Field(default=None, description="Null for a dry run.")
    row_count: int
    added_count: int = 0
    duplicate_count: int = 0
    skipped_count: int = 0
    warning_count: int = 0
    warnings: list[RowWarning] = []
    skipped_rows: list[SkippedRow] = []
    duplicate_row_numbers: list[int] = []
    preview: list[PreviewRow] = []

    columns: list[ImportColumn]
    available_fields: list[ImportField]
    has_required_column: bool = Field(description="A name for people, an address for properties.")
    header_row_number: int | None
    sheet_name: str | None
    sheet_names: list[str]
