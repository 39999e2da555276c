"""The templates' filters."""

from base64 import b64encode
from collections.abc import Callable, Iterable
from datetime import datetime
from html import escape

from jinja2 import pass_context
from jinja2.runtime import Context

from firstfix.admin.context import get_admin_context


@pass_context
def format_time(context: Context, time: datetime | None) -> str:
    if time is None:
        return ""
    local_time = time.astimezone(get_admin_context(context["request"]).time_zone)
    return f"{local_time.day} {local_time:%b %Y, %H:%M}"


def format_count(count: int, noun: str = "", plural_noun: str = "") -> str:
    if noun and count != 1:
        noun = plural_noun or f"{noun}s"
    return f"{count:,} {noun}".rstrip()


def build_data_url(content: bytes, mime: str) -> str:
    return f"data:{mime};base64,{b64encode(content).decode()}"


def render_options(choices: Iterable[tuple[str, str]], selected_value: str | None) -> str:
    """Return escaped HTML. A template loop is too slow for thousands of companies."""
    return "".join(
        f'<option value="{escape(value)}"{" selected" if value == selected_value else ""}>'
        f"{escape(text)}</option>"
        for value, text in choices
    )


TEMPLATE_FILTERS: dict[str, Callable[..., str]] = {
    "format_time": format_time,
    "format_count": format_count,
    "build_data_url": build_data_url,
    "render_options": render_options,
}
