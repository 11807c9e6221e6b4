"""Valid request bodies and files. Keyword arguments override fields by their camelCase names."""

import json
from datetime import UTC, datetime, timedelta
from io import BytesIO
from typing import Any
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image

Json = dict[str, Any]

DEFAULT_STARTED_AT = datetime(2025, 6, 1, 9, tzinfo=UTC)
DEFAULT_DISTANCE_M = 12_400.0
METRES_PER_MICRODEGREE = 0.111195


def build_car_body(**fields: Any) -> Json:
    return {"make": "Mazda", "model": "MX-5", "year": 2019, **fields}


def build_moment(**fields: Any) -> Json:
    return {
        "id": str(uuid4()),
        "kind": "hardBrake",
        "category": "braking",
        "t": 1_748_768_700_000,
        "lat": 48.137,
        "lon": 11.575,
        "distanceM": 4200.0,
        "valueG": 0.5,
        "speedKmh": 55.0,
        "speedBeforeKmh": 80.0,
        "speedAfterKmh": 30.0,
        "pointsLost": 3.5,
        **fields,
    }


def build_drive_body(started_at: datetime = DEFAULT_STARTED_AT, **fields: Any) -> Json:
    return {
        "carId": None,
        "title": None,
        "audience": "followers",
        "showRouteEnds": False,
        "timeZone": "Europe/Berlin",
        "source": "recorded",
        "importHash": None,
        "trackUrl": None,
        "analysisVersion": 1,
        "startedAt": started_at.isoformat(),
        "endedAt": (started_at + timedelta(minutes=15)).isoformat(),
        "distanceM": DEFAULT_DISTANCE_M,
        "movingTimeS": 840,
        "avgSpeedKmh": 53.1,
        "topSpeedKmh": 97.3,
        "elevGainM": 120.0,
        "cornerCount": 14,
        "twistIndex": 180.0,
        "flowScore": 92,
        "brakeScore": 96,
        "throttleScore": 98,
        "cornerScore": 97,
        "brakePointsLost": 3.5,
        "throttlePointsLost": 2.0,
        "cornerPointsLost": 3.0,
        "motionCoverage": 1.0,
        "unscoredReason": None,
        "polyline": ["_p~iF~ps|U_ulLnnqC_mqNvxq`@_seK_seK"],
        "sharedPolyline": ["_flwFn`faV_mqNvxq`@"],
        "thumbnailPolyline": ["_p~iF~ps|U_vdh@ftfZ"],
        "sharedThumbnailPolyline": ["_flwFn`faV_ibE~hbE"],
        "moments": [build_moment()],
        **fields,
    }


def build_road_body(**fields: Any) -> Json:
    return {
        "name": "Kesselberg",
        "sourceDriveId": None,
        "polyline": "_flwFn`faV_mqNvxq`@",
        "startLat": 47.63,
        "startLon": 11.35,
        "endLat": 47.61,
        "endLon": 11.34,
        "lengthM": 5200.0,
        "cornerCount": 21,
        "elevGainM": 240.0,
        **fields,
    }


def build_run(drive_id: str, **fields: Any) -> Json:
    return {
        "driveId": drive_id,
        "lapIndex": 0,
        "startedAt": "2025-06-01T09:03:00Z",
        "durationS": 310,
        "flowScore": 95,
        "isBrakingOnly": False,
        "matchedAt": "2025-06-01T09:20:00Z",
        **fields,
    }


def build_image_file(size: tuple[int, int] = (64, 48), image_format: str = "JPEG") -> bytes:
    file = BytesIO()
    Image.new("RGB", size, "orange").save(file, image_format)
    return file.getvalue()


def build_zip_file(content: str | bytes, entry_name: str = "track.json") -> bytes:
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr(entry_name, content)
    return file.getvalue()


def build_track_file(distance_m: float = DEFAULT_DISTANCE_M, speed_ms: float = 20) -> bytes:
    """A track that heads due north for `distance_m`."""
    step_count = 100
    step_m = distance_m / step_count
    fixes = {
        "t": [1_748_768_400_000] + [round(step_m / speed_ms * 1000)] * step_count,
        "lat": [10_000_000] + [round(step_m / METRES_PER_MICRODEGREE)] * step_count,
        "lon": [11_000_000] + [0] * step_count,
    }
    return build_zip_file(json.dumps({"version": 1, "fixes": fixes, "acceleration": []}))
