import re


def parse_firmware_version(version: str | None) -> list[int]:
    return [int(part) for part in re.findall(r"[0-9]+", version or "")]


def is_firmware_sufficient(firmware: str | None, min_firmware: str) -> bool:
    """Compare versions as tuples of integers padded with zeros. An unknown version is too old."""
    actual_parts = parse_firmware_version(firmware)
    minimum_parts = parse_firmware_version(min_firmware)
    padding = [0] * len(minimum_parts)
    return bool(actual_parts) and actual_parts + padding >= minimum_parts
