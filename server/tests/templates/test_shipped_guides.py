from itertools import groupby
from typing import get_args
from xml.etree import ElementTree

import pytest

from firstfix.templates.loader import SHIPPED_GUIDES_DIRECTORY
from firstfix.templates.schemas import RequirementType
from firstfix.templates.service import load_shipped_guides, publish_shipped_guides

GUIDES = {guide.slug: guide.content for guide in load_shipped_guides()}
IMAGE_PATHS = sorted((SHIPPED_GUIDES_DIRECTORY / "images").iterdir())
ACTIONS_BY_TYPE = {
    "install": ["link_device", "test_device"],
    "swap": ["locate_device", "remove_device", "link_device", "test_device"],
    "removal": ["locate_device", "remove_device"],
    "repair": ["locate_device", "test_device"],
}

# The subset of SVG that the app's renderer, react-native-svg, draws alike on both platforms.
SUPPORTED_TAGS = {"svg", "g", "path", "rect", "circle", "text"}
SUPPORTED_ATTRIBUTES = {
    *("viewBox", "transform", "d", "x", "y", "width", "height", "rx", "cx", "cy", "r"),
    *("fill", "fill-opacity", "font-family", "font-size", "text-anchor"),
    *("stroke", "stroke-width", "stroke-linecap", "stroke-linejoin", "stroke-dasharray"),
}


def list_requirements(slug):
    return [requirement for step in GUIDES[slug].steps for requirement in step.requirements]


def count_required_photos(slug):
    return sum(item.type == "photo" and item.required for item in list_requirements(slug))


@pytest.fixture(params=IMAGE_PATHS, ids=lambda path: path.name)
def svg_elements(request):
    return list(ElementTree.XML(request.param.read_bytes()).iter())


async def test_second_publishing_adds_no_revision(session_factory):
    async with session_factory.begin() as session:
        await publish_shipped_guides(session)

    async with session_factory.begin() as session:
        templates = await publish_shipped_guides(session)

    assert {template.revision for template in templates} == {1}


@pytest.mark.parametrize("slug", GUIDES)
def test_every_role_has_the_actions_of_the_work_order_type_in_order(slug):
    steps = [step for step in GUIDES[slug].steps if step.self_install_visible]

    actions = [action for action, _ in groupby(step.action for step in steps if step.action)]

    assert actions == ACTIONS_BY_TYPE[GUIDES[slug].work_order_type]


@pytest.mark.parametrize("slug", GUIDES)
def test_checks_the_vehicle_before_and_after(slug):
    steps = GUIDES[slug].steps

    assert (steps[0].id, steps[-1].id) == ("check-vehicle", "check-vehicle-again")


@pytest.mark.parametrize("slug", GUIDES)
def test_every_step_has_its_own_image(slug):
    steps = GUIDES[slug].steps

    assert len({step.image_urls[0] for step in steps}) == len(steps)


@pytest.mark.parametrize("slug", GUIDES)
def test_requires_at_most_12_photos(slug):
    assert count_required_photos(slug) <= 12


def test_hardwired_guide_uses_every_requirement_type():
    types = {requirement.type for requirement in list_requirements("hardwired-tracker")}

    assert types == set(get_args(RequirementType))


def test_obd_guide_requires_three_photos():
    assert count_required_photos("obd-plug-in") == 3


def test_obd_guide_has_technician_only_steps():
    steps = [step for step in GUIDES["obd-plug-in"].steps if not step.self_install_visible]

    assert [step.id for step in steps] == ["measure-port", "seal-tracker"]


def test_image_uses_the_supported_svg_subset(svg_elements):
    assert {element.tag.partition("}")[2] for element in svg_elements} <= SUPPORTED_TAGS
    assert {name for element in svg_elements for name in element.attrib} <= SUPPORTED_ATTRIBUTES


def test_image_text_is_at_least_12_units(svg_elements):
    font_sizes = [element.get("font-size") for element in svg_elements]

    assert min(float(font_size) for font_size in font_sizes if font_size) >= 12
