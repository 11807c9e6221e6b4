"""The numbers that viewers get about one drive and about a set of drives."""

from sqlalchemy import BigInteger, Integer, cast, func

from legato.models.drive import Drive
from legato.schemas.users import DriveTotals
from legato.services.social.statements import AnyRow

METRES_PER_KM = 1000.0

# An exact distance would reveal the length of the hidden route ends, also through a total.
DISTANCE_KM = cast(func.floor(Drive.distance_m / METRES_PER_KM + 0.5), Integer)

TOTALS_COLUMNS = (
    func.count().label("drive_count"),
    cast(func.coalesce(func.sum(DISTANCE_KM), 0), BigInteger).label("distance_km"),
    cast(func.round(func.avg(Drive.flow_score)), Integer).label("avg_score"),
)


def build_drive_totals(row: AnyRow) -> DriveTotals:
    return DriveTotals(
        drive_count=row.drive_count, distance_km=row.distance_km, avg_score=row.avg_score
    )
