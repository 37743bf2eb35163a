import pytest


@pytest.mark.parametrize(
    ("cells", "expected_kind"),
    [
        ({"Budget": "£450,000"}, "sale"),
        ({"Min price": "50k"}, "sale"),
        ({"Budget": "£1,250 pcm"}, "let"),
        ({"Budget": "£300 pw"}, "let"),
        ({"Budget": "49999"}, None),
        ({"Beds": "3"}, None),
    ],
)
async def test_only_a_certain_budget_sets_the_kind(preview_person, cells, expected_kind):
    person, _ = await preview_person(cells)

    assert person["requirement_kind"] == expected_kind


@pytest.mark.parametrize(
    ("cells", "expected_kind"),
    [
        ({"Buying or renting": "Renting"}, "let"),
        ({"Sales/Lettings": "Lettings"}, "let"),
        ({"Requirement kind": ""}, None),
    ],
)
async def test_kind_column_overrides_the_budget(preview_person, cells, expected_kind):
    person, _ = await preview_person({"Budget": "£60,000", **cells})

    assert person["requirement_kind"] == expected_kind


@pytest.mark.parametrize(
    ("budget", "expected_notes"), [("1250", "Budget: 1250\nBeds: 2"), ("1250 pcm", None)]
)
async def test_only_criteria_without_a_kind_are_kept_in_the_notes(
    preview_person, budget, expected_notes
):
    person, _ = await preview_person({"Budget": budget, "Beds": "2"})

    assert (person["max_price"], person["notes"]) == (125_000, expected_notes)
