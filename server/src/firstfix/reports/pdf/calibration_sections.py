from reportlab.graphics.charts.lineplots import LinePlot
from reportlab.graphics.shapes import Drawing
from reportlab.graphics.widgets.markers import Marker
from reportlab.platypus import Flowable, KeepTogether

from firstfix.calibrations.conversion import MIN_FUEL_POINT_COUNT
from firstfix.calibrations.schemas import (
    FUEL_SENSOR_NAMES,
    CalibrationPointSchema,
    SensorCalibrationSchema,
)
from firstfix.reports.data import InstalledDevice, ReportData
from firstfix.reports.labels import CHECK_LABELS, describe_device
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import (
    Cell,
    build_grid,
    build_heading,
    build_table_section,
    build_text,
    format_time,
)

_TEMPERATURE_COLUMNS = {"Probe reading": 0.25, "Reference thermometer": 0.28, "Offset": 0.47}
_TEMPERATURE_NOTICE = "This is an installation check, not a recorder verification to EN 13486."
_POINTS_PER_ROW = 11
_LABEL_COLUMN_FRACTION = 0.14
_CHART_HEIGHT = 130


def build_calibration_sections(data: ReportData, installed: InstalledDevice) -> list[Flowable]:
    calibrations = sorted(installed.calibrations, key=lambda calibration: calibration.sensor)
    return [
        flowable
        for calibration in calibrations
        for flowable in _build_calibration_section(data, installed, calibration)
    ]


def _build_calibration_section(
    data: ReportData, installed: InstalledDevice, calibration: SensorCalibrationSchema
) -> list[Flowable]:
    title = f"{CHECK_LABELS[calibration.sensor]} calibration"
    time = format_time(calibration.calibrated_at, data.time_zone)
    subtitle = f"{describe_device(installed.device)}, calibrated {time}"
    if calibration.sensor in FUEL_SENSOR_NAMES:
        return _build_fuel_section(title, subtitle, calibration.points)
    rows: list[list[Cell]] = [
        [
            f"{point.raw_value:g} °C",
            f"{point.reference_value:g} °C",
            build_text(f"{point.offset:+zg} °C", theme.STRONG),
        ]
        for point in calibration.points
    ]
    return build_table_section(
        title, _TEMPERATURE_COLUMNS, rows, f"{subtitle}\n{_TEMPERATURE_NOTICE}"
    )


def _build_fuel_section(
    title: str, subtitle: str, points: list[CalibrationPointSchema]
) -> list[Flowable]:
    if len(points) < MIN_FUEL_POINT_COUNT:
        return []
    tables = [
        KeepTogether([_build_fuel_table(points[start : start + _POINTS_PER_ROW])])
        for start in range(0, len(points), _POINTS_PER_ROW)
    ]
    heading = build_heading(title, subtitle, min_height=2 * _CHART_HEIGHT)
    return [*heading, _build_fuel_chart(points), *tables]


def _build_fuel_table(points: list[CalibrationPointSchema]) -> Flowable:
    padding = [""] * (_POINTS_PER_ROW - len(points))
    volumes = [build_text(f"{point.reference_value:g}", theme.STRONG) for point in points]
    readings = [f"{point.raw_value:g}" for point in points]
    column_fraction = (1 - _LABEL_COLUMN_FRACTION) / _POINTS_PER_ROW
    table = build_grid(
        [
            [build_text("Litres", theme.MUTED), *volumes, *padding],
            [build_text("Raw reading", theme.MUTED), *readings, *padding],
        ],
        [_LABEL_COLUMN_FRACTION, *[column_fraction] * _POINTS_PER_ROW],
    )
    table.setStyle(
        [("LINEBELOW", (0, -1), (-1, -1), 0.5, theme.BORDER), ("RIGHTPADDING", (0, 0), (-1, -1), 2)]
    )
    return table


def _build_fuel_chart(points: list[CalibrationPointSchema]) -> Flowable:
    plot = LinePlot()
    plot.x, plot.y = 36, 22
    plot.width, plot.height = round(theme.CONTENT_WIDTH) - 48, _CHART_HEIGHT - 32
    plot.data = [[(point.raw_value, point.reference_value) for point in points]]
    plot.lines[0].strokeColor = theme.AMBER
    plot.lines[0].strokeWidth = 2
    plot.lines[0].symbol = Marker(kind="FilledCircle", size=4, fillColor=theme.NAVY)
    for axis in (plot.xValueAxis, plot.yValueAxis):
        axis.strokeColor = theme.MUTED_TEXT
        axis.strokeWidth = 0.5
        axis.rangeRound = "both"
        axis.labels.fontName = theme.REGULAR_FONT
        axis.labels.fontSize = theme.CAPTION.fontSize
        axis.labels.fillColor = theme.MUTED_TEXT
    plot.yValueAxis.labelTextFormat = "%g L"
    plot.yValueAxis.visibleGrid = True
    plot.yValueAxis.gridStrokeColor = theme.BORDER
    return Drawing(theme.CONTENT_WIDTH, _CHART_HEIGHT, plot)
