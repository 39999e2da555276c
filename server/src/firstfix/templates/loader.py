"""Reads a guide file, with the shared steps and the pictures in the directories beside it."""

import hashlib
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ValidationError

from firstfix.templates.definitions import (
    Definition,
    GuideDefinition,
    StepDefinition,
    StepReference,
)
from firstfix.templates.schemas import GuideContentSchema

IMAGE_URL_PREFIX = "/guide-images"

_MIME_BY_EXTENSION = {".svg": "image/svg+xml", ".png": "image/png", ".jpg": "image/jpeg"}

DefinitionT = TypeVar("DefinitionT", bound=Definition)


class InvalidGuideError(Exception):
    """The message has one line for each mistake: the file, the step and field, and the cause."""


@dataclass(frozen=True)
class LoadedImage:
    name: str
    mime: str
    content: bytes


@dataclass(frozen=True)
class LoadedGuide:
    slug: str
    content: GuideContentSchema
    images: list[LoadedImage]


def load_guide(guide_path: Path) -> LoadedGuide:
    document = _read_yaml(guide_path)
    if isinstance(document, dict) and isinstance(document.get("steps"), list):
        document["steps"] = [_resolve_step(guide_path, step) for step in document["steps"]]
    definition = _validate_document(GuideDefinition, document, f"{guide_path.name}: ")

    steps: list[dict[str, object]] = []
    images: list[LoadedImage] = []
    for order, step in enumerate(definition.steps, start=1):
        step_images = [_load_image(guide_path, step, file_name) for file_name in step.images]
        image_urls = [f"{IMAGE_URL_PREFIX}/{image.name}" for image in step_images]
        steps.append({**step.model_dump(), "order": order, "image_urls": image_urls})
        images.extend(step_images)
    content = GuideContentSchema.model_validate({**definition.model_dump(), "steps": steps})
    return LoadedGuide(guide_path.stem, content, images)


def _read_yaml(path: Path) -> object:
    try:
        return yaml.safe_load(path.read_bytes())
    except yaml.YAMLError as error:
        raise InvalidGuideError(f"{path.name}: {error}") from error


def _resolve_step(guide_path: Path, step: object) -> object:
    if not isinstance(step, dict) or "use" not in step:
        return step
    error_prefix = f"{guide_path.name}: steps[{step['use']}]."
    relative_path = f"shared/{_validate_document(StepReference, step, error_prefix).use}.yaml"
    try:
        return _read_yaml(guide_path.parent / relative_path)
    except FileNotFoundError as error:
        raise InvalidGuideError(f"{error_prefix}use: {relative_path} does not exist") from error


def _load_image(guide_path: Path, step: StepDefinition, file_name: str) -> LoadedImage:
    path = guide_path.parent / "images" / file_name
    try:
        content = path.read_bytes()
    except FileNotFoundError as error:
        raise InvalidGuideError(
            f"{guide_path.name}: steps[{step.id}].images: images/{file_name} does not exist"
        ) from error
    name = hashlib.sha256(content).hexdigest() + path.suffix
    return LoadedImage(name, _MIME_BY_EXTENSION[path.suffix], content)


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
