import re
import unicodedata

_IGNORED_PATTERN = re.compile(r"[\s\ufeff\u0300-\u036f\u2010-\u2015\u2019_.,:'/()#*°-]")


def normalize_name(name: str) -> str:
    """Return the form in which headers, companies and templates are compared."""
    return _IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", name).casefold())
