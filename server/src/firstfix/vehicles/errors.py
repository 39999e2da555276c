from firstfix.errors import InvalidRequestError


class DuplicatePlateError(InvalidRequestError):
    code = "duplicate_plate"
