from typing import Any

from fastapi import Request
from sqlalchemy import Select

from firstfix.admin.pagination import SortOrder
from firstfix.admin.views.base import ListView
from firstfix.templates.models import GuideTemplate
from firstfix.templates.service import select_current_templates


class GuideView(ListView, model=GuideTemplate):
    name = "Guide"
    list_template = "lists/guides.html"
    sort_order = SortOrder([GuideTemplate.name, GuideTemplate.id])

    def list_query(self, _request: Request) -> Select[Any]:
        return select_current_templates()
