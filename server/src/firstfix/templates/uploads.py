"""Loads a guide from uploaded files, which have names but no directories."""

import re
from pathlib import Path
from tempfile import TemporaryDirectory

from firstfix.templates.loader import InvalidGuideError, LoadedGuide
from firstfix.templates.service import load_custom_guide

MAX_YAML_BYTES = 256 * 1024

_PATH_PATTERN = re.compile(r"(shared/)?[\w-]{1,64}\.ya?ml|images/[\w-]{1,64}\.(svg|png|jpg)")


def load_uploaded_guide(contents_by_path: dict[str, bytes]) -> LoadedGuide:
    """One path is the guide's file name. The others start with `shared/` or `images/`."""
    for path, content in contents_by_path.items():
        _check_file(path, content)
    guide_paths = [path for path in contents_by_path if "/" not in path]
    if len(guide_paths) != 1:
        raise InvalidGuideError(f"the upload has {len(guide_paths)} guide files, not 1")
    with TemporaryDirectory() as directory:
        for path, content in contents_by_path.items():
            Path(directory, path).parent.mkdir(exist_ok=True)
            Path(directory, path).write_bytes(content)
        return load_custom_guide(Path(directory, guide_paths[0]))


def _check_file(path: str, content: bytes) -> None:
    if not _PATH_PATTERN.fullmatch(path):
        raise InvalidGuideError(
            f"{path}: file name must consist of letters, digits and hyphens, and end in .yaml or,"
            " for a picture, in .svg, .png or .jpg"
        )
    if not path.startswith("images/") and len(content) > MAX_YAML_BYTES:
        raise InvalidGuideError(f"{path}: exceeds the limit of {MAX_YAML_BYTES} bytes")
