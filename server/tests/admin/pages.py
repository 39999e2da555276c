"""Reads back-office pages and submits their forms as a browser does."""

from bs4 import BeautifulSoup


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_text(response, selector="main"):
    elements = parse_page(response).select(selector)
    return " ".join(word for element in elements for word in element.get_text(" ").split())


def get_card_text(response, title):
    return get_text(response, f'section[aria-label="{title}"]')


def get_field_error(response, field_name):
    return get_text(response, f"#{field_name}-help .invalid-feedback")


def list_order_numbers(response):
    return [link.text for link in parse_page(response).select('td a[href^="/admin/orders/"]')]


async def read_form(client, url):
    response = (await client.get(url)).raise_for_status()
    form = parse_page(response).select_one('main form[method="post"]')
    values = {}
    for element in form.select("input[name]:not([type=file], [type=checkbox]), input[checked]"):
        values[element["name"]] = element.get("value", "")
    for element in form.select("textarea"):
        values[element["name"]] = element.text.lstrip("\r\n")
    for element in form.select("select"):
        option = element.select_one("option[selected]") or element.option
        values[element["name"]] = option.get("value", option.text)
    return values


async def submit_form(client, url, files=None, **changes):
    """A change to False clears a checkbox."""
    values = await read_form(client, url) | changes
    data = {name: str(value) for name, value in values.items() if value is not False}
    return await client.post(url, data=data, files=files)
