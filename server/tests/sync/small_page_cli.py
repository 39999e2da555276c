"""The `firstfix` command with tiny pull pages, so that the simulation's pulls have several."""

from firstfix.cli import app
from firstfix.sync import pull

if __name__ == "__main__":
    pull.FIRST_ORDER_PAGE_SIZE = pull.ORDER_PAGE_SIZE = 2
    pull.REFERENCE_PAGE_SIZE = pull.REFERENCE_PAGE_SIZE_WITH_ORDERS = 2
    app()
