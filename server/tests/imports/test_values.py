import pytest

from fanlight.services.imports.dates import parse_timestamp
from fanlight.services.imports.errors import UnusableValueError
from fanlight.services.imports.names import parse_full_name
from fanlight.services.imports.phones import parse_phone, split_phones
from fanlight.services.imports.prices import parse_price
from fanlight.services.imports.values import parse_bedroom_count, parse_email, split_emails


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("07700 900123", "07700 900123"),
        ("+44 (0)7700 900123", "+44 (0)7700 900123"),
        ("(01632) 960123", "(01632) 960123"),
        ("(202) 555-0102", "(202) 555-0102"),
        ("7700900123", "07700900123"),
        ("7700900123.0", "07700900123"),
        ("7,700,900,123", "07700900123"),
        ("7.700900123E+09", "07700900123"),
        ("447700900123", "+447700900123"),
        ("Mob: 07700 900123", "07700 900123"),
        ("07700 900123 (evenings)", "07700 900123"),
        ("01632 960123 ext. 12", "01632 960123"),
    ],
)
def test_parse_phone_repairs_certain_damage(text, expected):
    assert parse_phone(text) == expected


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("4.47701E+11", "rounded_phone"),
        ("7.7E+09", "rounded_phone"),
        ("tbc", "invalid_phone"),
        ("900123", "invalid_phone"),
        ("O7700 900123", "invalid_phone"),
        ("07700 90012O", "invalid_phone"),
    ],
)
def test_parse_phone_does_not_guess_digits(text, expected_code):
    with pytest.raises(UnusableValueError, match=expected_code):
        parse_phone(text)


@pytest.mark.parametrize("separator", ["; ", ", ", " / ", "/", " or ", "\n", " ::: ", " ", " & "])
def test_split_phones_separates_two_numbers(separator):
    assert split_phones(f"07700 900123{separator}01632 960456") == ["07700 900123", "01632 960456"]


def test_split_phones_keeps_a_slash_inside_one_number():
    assert split_phones("01632/960456") == ["01632/960456"]


@pytest.mark.parametrize("separator", ["; ", ",", " / ", " or ", "\n", " ::: ", " "])
def test_split_emails_separates_two_addresses(separator):
    text = f"ann@example.com{separator}orla@example.co.uk"

    assert split_emails(text) == ["ann@example.com", "orla@example.co.uk"]


@pytest.mark.parametrize(
    "text", ["Ann Reed <ann@example.com>", "mailto:ann@example.com", "ann@example.com."]
)
def test_parse_email_extracts_the_address(text):
    assert parse_email(text) == "ann@example.com"


@pytest.mark.parametrize("text", ["ann@mail", "ann reed@example.com", "ann@example,com", "none"])
def test_parse_email_rejects_an_uncertain_address(text):
    with pytest.raises(UnusableValueError, match="invalid_email"):
        parse_email(text)


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [
        ("250000", 25_000_000),
        ("£250,000", 25_000_000),
        ("£ 250 000.00", 25_000_000),
        ("GBP 250,000", 25_000_000),
        ("250,000 GBP", 25_000_000),
        ("1250,50", 125_050),
        ("1.250,50", 125_050),
        ("250K", 25_000_000),
        ("£1.275m", 127_500_000),
        ("£1.2 million", 120_000_000),
        ("OIEO £450,000", 45_000_000),
        ("Offers in the region of £450k", 45_000_000),
        ("Guide Price: £450,000", 45_000_000),
        ("£450,000 o.n.o.", 45_000_000),
        ("£1,250 pcm", 125_000),
        ("1250.50 per month", 125_050),
        ("£1,250/month", 125_000),
        ("£300 pw", 130_000),
        ("£250 p/w", 108_333),
        ("£15,000 p.a.", 125_000),
        ("100,000,000", 10_000_000_000),
    ],
)
def test_parse_price_reads_agents_forms(text, expected_pence):
    assert parse_price(text).pence == expected_pence


@pytest.mark.parametrize(
    "text",
    [
        "POA",
        "£250,000 - £275,000",
        "250.000",
        "25,00",
        "-5",
        "$250,000",
        "USD 250,000",
        "£120 pppw",
        "was £300,000",
        "100,000,000.01",
        "9" * 200,
    ],
)
def test_parse_price_rejects_an_uncertain_amount(text):
    with pytest.raises(UnusableValueError, match="invalid_price"):
        parse_price(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("3", 3), ("3.0", 3), ("3 bed", 3), ("4-Bedrooms", 4), ("Studio", 0), ("Two", 2), ("50", 50)],
)
def test_parse_bedroom_count_reads_digits_and_words(text, expected):
    assert parse_bedroom_count(text) == expected


@pytest.mark.parametrize("text", ["3/4", "2.5", "51", "-1", "lots"])
def test_parse_bedroom_count_rejects_an_uncertain_count(text):
    with pytest.raises(UnusableValueError, match="invalid_bedrooms"):
        parse_bedroom_count(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ann Reed", ("Ann", "Reed")),
        ("Reed, Ann", ("Ann", "Reed")),
        ("Mary Jane  Lloyd-Webb", ("Mary Jane", "Lloyd-Webb")),
        ("Mrs. Ann Reed", ("Ann", "Reed")),
        ("Mrs Reed", ("Mrs", "Reed")),
        ("Mr & Mrs Reed", ("Mr & Mrs", "Reed")),
        ("Pieter van der Berg", ("Pieter", "van der Berg")),
        ("Van Morris", ("Van", "Morris")),
        ("Tom Reed Jr", ("Tom", "Reed Jr")),
        ("Ann", ("Ann", "")),
        ("Reed, Cole & Co", ("", "Reed, Cole & Co")),
    ],
)
def test_parse_full_name_splits_first_and_last_names(text, expected):
    assert parse_full_name(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026-06-03", "2026-06-03T00:00:00+00:00"),
        ("03/06/2026", "2026-06-03T00:00:00+00:00"),
        ("46176", "2026-06-03T00:00:00+00:00"),
        ("3.6.26", "2026-06-03T00:00:00+00:00"),
        ("3rd August 2026", "2026-08-03T00:00:00+00:00"),
        ("03-Jun-26", "2026-06-03T00:00:00+00:00"),
        ("June 3, 2026", "2026-06-03T00:00:00+00:00"),
        ("03/06/2026 10:30", "2026-06-03T09:30:00+00:00"),
        ("2026-06-03T10:30:00.250+01:00", "2026-06-03T09:30:00.250000+00:00"),
    ],
)
def test_parse_timestamp_reads_uk_dates(text, expected):
    assert parse_timestamp(text, has_month_first_dates=False).isoformat() == expected


@pytest.mark.parametrize("text", ["31/02/2026", "last year", "0001-01-01", "2026"])
def test_parse_timestamp_rejects_an_impossible_date(text):
    with pytest.raises(UnusableValueError, match="invalid_date"):
        parse_timestamp(text, has_month_first_dates=False)
