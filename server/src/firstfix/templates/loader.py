"""Reads a guide file, with shared steps and pictures from beside it, or else the shipped ones."""

import re
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ValidationError

from firstfix.templates.definitions import (
    SLUG_PATTERN,
    BaseReference,
    Definition,
    GuideDefinition,
    StepDefinition,
    StepReference,
)
from firstfix.templates.images import LoadedImage, load_image
from firstfix.templates.schemas import GuideContentSchema

IMAGE_URL_PREFIX = "/guide-images"
SHIPPED_GUIDES_DIRECTORY = Path(__file__).parent / "guides"

DefinitionT = TypeVar("DefinitionT", bound=Definition)


class InvalidGuideError(Exception):
    """The message has one line for each error: the file, the step and field, and the cause."""


class UniqueKeyLoader(yaml.SafeLoader):
    """SafeLoader keeps the last of two equal keys, so a missing `-` would delete an input."""

    def flatten_mapping(self, node: yaml.MappingNode) -> None:
        keys: set[str] = set()
        for key_node, _ in node.value:
            key = str(key_node.value)
            if key in keys:
                raise yaml.YAMLError(f"line {key_node.start_mark.line + 1}: duplicate key {key}")
            keys.add(key)
        super().flatten_mapping(node)


@dataclass(frozen=True)
class LoadedGuide:
    slug: str
    content: GuideContentSchema
    images: list[LoadedImage]


def load_guide(guide_path: Path) -> LoadedGuide:
    if not re.fullmatch(SLUG_PATTERN, guide_path.stem):
        raise InvalidGuideError(
            f"{guide_path.name}: file name must consist of lower-case letters, digits and hyphens"
        )
    document = _resolve_base(guide_path, _read_yaml(guide_path))
    if isinstance(document, dict) and isinstance(document.get("steps"), list):
        document["steps"] = [_resolve_step(guide_path, step) for step in document["steps"]]
    definition = _validate_document(GuideDefinition, document, f"{guide_path.name}: ")

    steps: list[dict[str, object]] = []
    images: list[LoadedImage] = []
    for order, step in enumerate(definition.steps, start=1):
        step_images = [_load_step_image(guide_path, step, file_name) for file_name in step.images]
        image_urls = [f"{IMAGE_URL_PREFIX}/{image.name}" for image in step_images]
        steps.append({**step.model_dump(), "order": order, "image_urls": image_urls})
        images.extend(step_images)
    content = GuideContentSchema.model_validate({**definition.model_dump(), "steps": steps})
    return LoadedGuide(guide_path.stem, content, images)


def _read_yaml(path: Path) -> object:
    try:
        return UniqueKeyLoader(path.read_bytes()).get_single_data()
    # An impossible date raises ValueError.
    except (yaml.YAMLError, ValueError, RecursionError) as error:
        raise InvalidGuideError(f"{path.name}: {error}") from error


def _resolve_base(guide_path: Path, document: object) -> object:
    """Take each top-level field that `document` lacks from the guide that it is based on."""
    if not isinstance(document, dict) or "based_on" not in document:
        return document
    error_prefix = f"{guide_path.name}: "
    file_name = f"{_validate_document(BaseReference, document, error_prefix).based_on}.yaml"
    base = _read_yaml(_find_file(guide_path, file_name, f"{error_prefix}based_on: "))
    if not isinstance(base, dict) or "based_on" in base:
        raise InvalidGuideError(f"{error_prefix}based_on: {file_name} is not a complete guide")
    return base | {key: value for key, value in document.items() if key != "based_on"}


def _resolve_step(guide_path: Path, step: object) -> object:
    if not isinstance(step, dict) or "use" not in step:
        return step
    error_prefix = f"{guide_path.name}: steps[{step['use']}]."
    relative_path = f"shared/{_validate_document(StepReference, step, error_prefix).use}.yaml"
    return _read_yaml(_find_file(guide_path, relative_path, f"{error_prefix}use: "))


def _load_step_image(guide_path: Path, step: StepDefinition, file_name: str) -> LoadedImage:
    error_prefix = f"{guide_path.name}: steps[{step.id}].images: "
    relative_path = f"images/{file_name}"
    try:
        return load_image(_find_file(guide_path, relative_path, error_prefix))
    except ValueError as error:
        raise InvalidGuideError(f"{error_prefix}{relative_path} {error}") from error


def _find_file(guide_path: Path, relative_path: str, error_prefix: str) -> Path:
    for directory in (guide_path.parent, SHIPPED_GUIDES_DIRECTORY):
        if (directory / relative_path).is_file():
            return directory / relative_path
    raise InvalidGuideError(f"{error_prefix}{relative_path} does not exist")


def _validate_document(
    definition_class: type[DefinitionT], document: object, error_prefix: str
) -> DefinitionT:
    try:
        return definition_class.model_validate(document)
    except ValidationError as error:
        lines = [
            f"{error_prefix}{_format_location(document, detail['loc'])}: "
            + detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        ]
        raise InvalidGuideError("\n".join(lines)) from error


def _format_location(document: object, location: tuple[int | str, ...]) -> str:
    """Name each list item by its id, or else by its position counted from 1."""
    text = ""
    node = document
    for key in location:
        if isinstance(node, list) and isinstance(key, int):
            node = node[key]
            item_id = node.get("id") if isinstance(node, dict) else None
            text += f"[{item_id or key + 1}]"
        else:
            node = node.get(key) if isinstance(node, dict) else None
            text += f".{key}"
    return text.removeprefix(".") or "top level"
