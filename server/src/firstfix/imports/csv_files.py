import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from io import StringIO

from bs4 import UnicodeDammit

from firstfix.imports.columns import Column
from firstfix.imports.errors import InvalidFileError, Message, quote_value
from firstfix.imports.headers import find_header
from firstfix.imports.limits import MAX_COLUMN_COUNT

# Tried in this order, unless there is a BOM. A few names are too little text for statistics.
_ENCODINGS = ["utf-8", "windows-1252", "latin-1"]
_DELIMITERS = ",;\t|"
_DELIMITER_LINE_PATTERN = re.compile(rf'"?sep=([{_DELIMITERS}])"?[,;]*(\r\n?|\n)', re.IGNORECASE)
_NON_ASCII_WORD_PATTERN = re.compile(r"(?<!\w)[A-Za-z0-9_]*+[^\0-\x7f][^\0-@|]*")
_SAMPLE_LENGTH = 64 * 1024


def decode_text(content: bytes) -> tuple[str, list[Message]]:
    """Also return a warning for a legacy code page, since a file does not say which one it has."""
    decoded = UnicodeDammit(content, user_encodings=_ENCODINGS)
    text = decoded.unicode_markup or ""
    is_unicode = (decoded.original_encoding or "").startswith("utf")
    if is_unicode or not (match := _NON_ASCII_WORD_PATTERN.search(text)):
        return text, []
    warning = (
        "The file does not say which alphabet it uses, so it was read as Western European, as in"
        f" {quote_value(match[0])}. If that is wrong, save it as CSV UTF-8 or XLSX."
    )
    return text, [Message(warning)]


def read_csv_rows(text: str, columns: Sequence[Column]) -> Iterator[list[str]]:
    """Yield the rows as Excel shows them: with the empty ones, and without a `sep=` line."""
    if match := _DELIMITER_LINE_PATTERN.match(text):
        return _split_rows(text[match.end() :], match[1])
    return _split_rows(text, _choose_delimiter(text[:_SAMPLE_LENGTH], columns))


def build_csv(columns: Sequence[Column], rows: Iterable[Sequence[str]]) -> bytes:
    output = StringIO()
    writer = csv.writer(output, lineterminator="\n")
    writer.writerow(column.name for column in columns)
    writer.writerows(rows)
    return output.getvalue().encode()


def _choose_delimiter(sample: str, columns: Sequence[Column]) -> str:
    def score_delimiter(delimiter: str) -> tuple[int, int]:
        file = StringIO(sample, newline="")
        rows = csv.reader(file, delimiter=delimiter, skipinitialspace=True)
        return find_header(rows, columns).score

    return max(_DELIMITERS, key=score_delimiter)


def _split_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    file = StringIO(text, newline="")
    row_number = 1
    try:
        # Without `strict`, an unclosed quotation mark turns the remaining rows into one cell.
        for cells in csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True):
            if len(cells) > MAX_COLUMN_COUNT:
                cause = f"This row has more than {MAX_COLUMN_COUNT:,} columns."
                raise InvalidFileError(Message(cause, row_number))
            yield cells
            row_number += 1
    except csv.Error as error:
        cause = 'A quotation mark (") is misplaced or never closed. Correct or remove it.'
        raise InvalidFileError(Message(cause, row_number)) from error
