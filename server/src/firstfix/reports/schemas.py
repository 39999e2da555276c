from zoneinfo import ZoneInfo

from firstfix.schemas import RequiredText, Schema


class InstallerProfilePayload(Schema):
    company_name: RequiredText
    time_zone: ZoneInfo
