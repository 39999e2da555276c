"""The table of cases that the app's tests read too."""

import json
from pathlib import Path

RULE_CASES = json.loads((Path(__file__).parents[2] / "rule-cases.json").read_bytes())
