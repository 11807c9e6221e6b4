"""Importing a module declares its routes on the shared blueprint."""

from pydantic import BaseModel

import legato.api.v1.account
import legato.api.v1.activity
import legato.api.v1.auth
import legato.api.v1.blocks
import legato.api.v1.cars
import legato.api.v1.drives
import legato.api.v1.follows
import legato.api.v1.leaderboards
import legato.api.v1.me
import legato.api.v1.media
import legato.api.v1.posts
import legato.api.v1.reports
import legato.api.v1.roads
import legato.api.v1.subscription
import legato.api.v1.sync
import legato.api.v1.users
from legato.api.routing import blueprint
from legato.schemas.posts import LikeEvent, PostWatch

__all__ = ["SOCKET_EVENT_SCHEMAS", "blueprint"]

# No operation refers to these, so the OpenAPI document lists them explicitly.
SOCKET_EVENT_SCHEMAS: list[type[BaseModel]] = [LikeEvent, PostWatch]
