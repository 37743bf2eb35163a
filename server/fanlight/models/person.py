from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import BigInteger, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from fanlight.limits import MAX_CONTACT_METHODS, MAX_POSTCODE_DISTRICTS
from fanlight.models.field_types import (
    BedroomCount,
    Email,
    LongText,
    Pence,
    Phone,
    Postcode,
    RequiredPostcode,
    ShortText,
    Timestamp,
    create_enum_type,
)
from fanlight.models.import_run import ImportedRow
from fanlight.models.property import PropertyKind
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class PersonRole(StrEnum):
    APPLICANT = "applicant"
    VENDOR = "vendor"
    LANDLORD = "landlord"
    TENANT = "tenant"
    SOLICITOR = "solicitor"
    OTHER = "other"


class BuyerPosition(StrEnum):
    CASH_BUYER = "cash_buyer"
    FIRST_TIME_BUYER = "first_time_buyer"
    NOTHING_TO_SELL = "nothing_to_sell"
    SALE_AGREED = "sale_agreed"
    ON_THE_MARKET = "on_the_market"
    NOT_ON_THE_MARKET = "not_on_the_market"


class MarketingConsent(StrEnum):
    NOT_ASKED = "not_asked"
    GIVEN = "given"
    REFUSED = "refused"


class PersonFields(SyncedFields):
    first_name: ShortText = ""
    last_name: ShortText = ""
    roles: list[PersonRole] = Field(
        default_factory=list,
        max_length=len(PersonRole),
        sa_type=ARRAY(create_enum_type(PersonRole)),
    )
    phones: list[Phone] = Field(
        default_factory=list, max_length=MAX_CONTACT_METHODS, sa_type=ARRAY(String)
    )
    emails: list[Email] = Field(
        default_factory=list, max_length=MAX_CONTACT_METHODS, sa_type=ARRAY(String)
    )
    address: ShortText | None = None
    postcode: Postcode | None = None
    notes: LongText | None = None
    owner_id: UUID

    requirement_kind: PropertyKind | None = Field(
        default=None, sa_type=create_enum_type(PropertyKind)
    )
    min_price: Pence | None = Field(default=None, sa_type=BigInteger)
    max_price: Pence | None = Field(default=None, sa_type=BigInteger)
    min_bedrooms: BedroomCount | None = None
    postcode_districts: list[RequiredPostcode] = Field(
        default_factory=list, max_length=MAX_POSTCODE_DISTRICTS, sa_type=ARRAY(String)
    )
    buyer_position: BuyerPosition | None = Field(
        default=None, sa_type=create_enum_type(BuyerPosition)
    )

    marketing_consent: MarketingConsent = Field(
        default=MarketingConsent.NOT_ASKED, sa_type=create_enum_type(MarketingConsent)
    )
    marketing_consent_at: Timestamp | None = None

    def requires_name(self) -> bool:
        return True

    @model_validator(mode="after")
    def validate_name(self) -> Self:
        if self.requires_name() and not self.first_name and not self.last_name:
            raise ValueError("first_name or last_name is required")
        return self

    @model_validator(mode="after")
    def validate_price_range(self) -> Self:
        if (
            self.min_price is not None
            and self.max_price is not None
            and self.min_price > self.max_price
        ):
            raise ValueError("min_price must not exceed max_price")
        return self


class PersonRecord(PersonFields, SyncedRecord):
    erased_at: datetime | None = None

    def requires_name(self) -> bool:
        return self.erased_at is None


class Person(PersonRecord, SyncedRow, ImportedRow, table=True):
    __tablename__ = "people"
    __table_args__ = build_table_args(TableName.PEOPLE, owner_id=TableName.MEMBERS)
