import yaml


def build_step_document(**overrides):
    return {"id": "mount", "title": "Mount it", "body": "Use two ties."} | overrides


def write_file(path, text):
    path.parent.mkdir(exist_ok=True)
    path.write_text(text)
    return path


def write_guide(directory, **overrides):
    document = {
        "name": "Test guide",
        "icon": "plug",
        "estimated_minutes": 10,
        "applies_to_models": ["Teltonika FMB130"],
        "min_firmware": "03.27.07",
        "steps": [build_step_document()],
    }
    return write_file(directory / "test-guide.yaml", yaml.safe_dump(document | overrides))


def write_illustrated_guide(directory, svg):
    write_file(directory / "images" / "mount.svg", svg)
    return write_guide(directory, steps=[build_step_document(images=["mount.svg"])])
