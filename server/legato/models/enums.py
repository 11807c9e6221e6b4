from enum import StrEnum


class Audience(StrEnum):
    """Who may see a drive, from the narrowest to the widest."""

    PRIVATE = "private"
    FOLLOWERS = "followers"
    EVERYONE = "everyone"


class Tier(StrEnum):
    FREE = "free"
    PRO = "pro"


class Drivetrain(StrEnum):
    FWD = "fwd"
    RWD = "rwd"
    AWD = "awd"


class DriveSource(StrEnum):
    RECORDED = "recorded"
    IMPORTED = "imported"


class UnscoredReason(StrEnum):
    TOO_SHORT = "tooShort"
    NO_SPEED_DATA = "noSpeedData"


class MediaKind(StrEnum):
    IMAGE = "image"
    TRACK = "track"


class EntityType(StrEnum):
    CAR = "car"
    DRIVE = "drive"
    ROAD = "road"
