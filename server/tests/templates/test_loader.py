import pytest
import yaml

from firstfix.media.limits import MAX_PHOTO_BYTES, MAX_PHOTO_COUNT
from firstfix.templates.loader import InvalidGuideError, load_guide
from tests.templates.guide_files import build_step_document, write_file, write_guide

NOTE = {"id": "detail", "type": "note", "label": "Detail"}


def get_error_message(guide_path):
    with pytest.raises(InvalidGuideError) as error:
        load_guide(guide_path)
    return str(error.value)


def build_photo_step(photo_count):
    photos = [NOTE | {"id": f"photo-{index}", "type": "photo"} for index in range(photo_count)]
    return build_step_document(requirements=photos)


def test_shared_step_is_numbered_by_its_position_in_the_guide(tmp_path):
    write_file(tmp_path / "shared" / "seal.yaml", yaml.safe_dump(build_step_document(id="seal")))
    guide_path = write_guide(tmp_path, steps=[build_step_document(), {"use": "seal"}])

    steps = load_guide(guide_path).content.steps

    assert [(step.order, step.id) for step in steps] == [(1, "mount"), (2, "seal")]


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"type": "video"}, ".type: Input should be 'photo'"),
        ({"requierd": False}, ".requierd: Extra inputs are not permitted"),
        ({"unit": "V"}, ": unit needs type number, not note"),
        ({"type": "number", "min": 5, "max": 1}, ": min 5.0 exceeds max 1.0"),
        ({"type": "choice", "options": ["One"]}, ": options needs at least 2 entries"),
        ({"type": "choice", "options": ["Yes", False]}, ".options[2]: Input should be a valid str"),
    ],
)
def test_requirement_error_names_step_and_field(tmp_path, overrides, expected_text):
    guide_path = write_guide(tmp_path, steps=[build_step_document(requirements=[NOTE | overrides])])

    message = get_error_message(guide_path)

    assert message.startswith(f"test-guide.yaml: steps[mount].requirements[detail]{expected_text}")


@pytest.mark.parametrize(
    ("steps", "expected_text"),
    [
        ([{"use": "seal"}], "steps[seal].use: shared/seal.yaml does not exist"),
        ([{"use": "seal", "title": "Seal"}], "steps[seal].title: Extra inputs"),
        ([build_step_document(images=["a.svg"])], "steps[mount].images: images/a.svg does not"),
        ([build_step_document(images=["../a.svg"])], "steps[mount].images[1]: String should"),
        ([build_step_document()] * 2, "steps: step id mount is used 2 times"),
        ([build_step_document(requirements=[NOTE] * 2)], "requirement id detail is used 2 times"),
        ([build_step_document(), {"title": "Seal", "body": ""}], "steps[2].id: Field required"),
    ],
)
def test_step_error_names_its_location(tmp_path, steps, expected_text):
    assert expected_text in get_error_message(write_guide(tmp_path, steps=steps))


def test_accepts_the_maximum_required_photo_count(tmp_path):
    guide = load_guide(write_guide(tmp_path, steps=[build_photo_step(MAX_PHOTO_COUNT)]))

    assert len(guide.content.steps[0].requirements) == MAX_PHOTO_COUNT


def test_rejects_more_required_photos_than_an_order_holds(tmp_path):
    guide_path = write_guide(tmp_path, steps=[build_photo_step(MAX_PHOTO_COUNT + 1)])

    assert "21 required photos exceed the limit of 20" in get_error_message(guide_path)


def test_rejects_a_parameter_that_a_command_would_refuse(tmp_path):
    guide_path = write_guide(tmp_path, recommended_parameters={"reporting_interval_seconds": 1})

    assert "recommended_parameters.reporting_interval_seconds" in get_error_message(guide_path)


def test_yaml_syntax_error_names_its_line(tmp_path):
    guide_path = write_file(tmp_path / "guide.yaml", "name: Test\nicon: plug: car\n")

    assert "line 2" in get_error_message(guide_path)


def test_rejects_an_invalid_date(tmp_path):
    guide_path = write_file(tmp_path / "guide.yaml", "name: 2027-02-30")

    assert get_error_message(guide_path).startswith("guide.yaml: day")


def test_rejects_deep_nesting(tmp_path):
    guide_path = write_file(tmp_path / "guide.yaml", "- " * 1000)

    assert "recursion depth" in get_error_message(guide_path)


def test_rejects_an_empty_file(tmp_path):
    guide_path = write_file(tmp_path / "guide.yaml", "")

    assert get_error_message(guide_path).startswith("guide.yaml: top level:")


def test_rejects_a_duplicate_key(tmp_path):
    guide_path = write_file(tmp_path / "guide.yaml", "steps:\n  - id: mount\n    id: seal\n")

    assert get_error_message(guide_path) == "guide.yaml: line 3: duplicate key id"


def test_rejects_a_file_name_that_is_not_a_slug(tmp_path):
    guide_path = write_guide(tmp_path).rename(tmp_path / "My guide (2).yaml")

    assert "file name must consist of" in get_error_message(guide_path)


@pytest.mark.parametrize(
    ("file_name", "content", "expected_text"),
    [
        ("a.svg", "<svg><g></svg>", "is not valid XML"),
        ("a.svg", "<html/>", "has the root element html"),
        ("a.png", "text", "is not a readable PNG or JPEG"),
        pytest.param("a.jpg", "0" * (MAX_PHOTO_BYTES + 1), "exceeds the limit", id="too large"),
    ],
)
def test_rejects_an_invalid_image(tmp_path, file_name, content, expected_text):
    write_file(tmp_path / "images" / file_name, content)
    guide_path = write_guide(tmp_path, steps=[build_step_document(images=[file_name])])

    message = get_error_message(guide_path)

    assert f"steps[mount].images: images/{file_name} {expected_text}" in message


def test_uses_a_shipped_step_with_its_image(tmp_path):
    guide = load_guide(write_guide(tmp_path, steps=[{"use": "connect-power"}]))

    assert [image.mime for image in guide.images] == ["image/svg+xml"]


def test_own_shared_step_overrides_the_shipped_one(tmp_path):
    write_file(tmp_path / "shared" / "connect-power.yaml", yaml.safe_dump(build_step_document()))

    guide = load_guide(write_guide(tmp_path, steps=[{"use": "connect-power"}]))

    assert guide.content.steps[0].title == "Mount it"


def test_credential_is_also_internal(tmp_path):
    step = build_step_document(requirements=[NOTE | {"credential": True}])

    guide = load_guide(write_guide(tmp_path, steps=[step]))

    assert guide.content.steps[0].requirements[0].internal


def test_guide_takes_missing_fields_from_its_base(tmp_path):
    guide_path = write_file(tmp_path / "own.yaml", "based_on: obd-plug-in\nname: Own kit")

    content = load_guide(guide_path).content

    assert (content.name, content.applies_to_models) == ("Own kit", ["Teltonika FMB003"])


def test_guide_cannot_be_based_on_itself(tmp_path):
    guide_path = write_guide(tmp_path, based_on="test-guide")

    assert "test-guide.yaml is not a complete guide" in get_error_message(guide_path)


def test_swap_needs_a_removal_step(tmp_path):
    guide_path = write_guide(tmp_path, work_order_type="swap")

    assert "needs a step with action remove_device" in get_error_message(guide_path)


def test_repair_cannot_allow_self_install(tmp_path):
    guide_path = write_guide(tmp_path, work_order_type="repair", self_install_allowed=True)

    assert "self_install_allowed is only for an install" in get_error_message(guide_path)
