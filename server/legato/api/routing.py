"""Declares the routes of the API on top of flask-openapi3.

A request is authenticated, validated against the view's `path`, `query`, `form` and `body`
annotations, rate-limited, handled and committed, in that order. The view's name becomes the
operation id, and its return annotation the response schema.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partialmethod, wraps
from typing import TypeVar, get_type_hints

from flask import Response, request
from flask_limiter.util import get_remote_address
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from legato.api.current_user import Access, authenticate_request, get_current_user
from legato.core.extensions import db
from legato.core.http import MAX_JSON_BODY_BYTES, reject_oversized_chunked_json
from legato.core.rate_limits import RateLimit, limit_rate
from legato.core.transactions import commit_transaction
from legato.schemas.base import ErrorResponse

SECURITY_SCHEME_NAME = "accessToken"

View = Callable[..., BaseModel | Response | None]
ViewT = TypeVar("ViewT", bound=View)


@dataclass(frozen=True)
class RoutePolicy:
    access: Access
    max_body_bytes: int


# One blueprint for all routers: flask-openapi3 documents a path from one blueprint only.
blueprint = APIBlueprint("v1", __name__, url_prefix="/v1")
policies_by_endpoint: dict[str | None, RoutePolicy] = {}


@blueprint.before_request
def apply_route_policy() -> None:
    if request.method != "OPTIONS":
        policy = policies_by_endpoint[request.endpoint]
        request.max_content_length = policy.max_body_bytes
        authenticate_request(policy.access)
        if request.content_type:
            # A phone may take minutes to send a body, and must not hold a connection meanwhile.
            db.session.commit()
            reject_oversized_chunked_json()


class Router:
    """The routes of one resource, under one OpenAPI tag."""

    def __init__(self, tag_name: str) -> None:
        self.tag = Tag(name=tag_name)

    def declare_route(
        self,
        method: str,
        rule: str,
        *,
        access: Access = Access.ACTIVE_USER,
        status: int = 200,
        rate_limit: RateLimit | None = None,
        max_body_bytes: int = MAX_JSON_BODY_BYTES,
        file_type: str | None = None,
    ) -> Callable[[ViewT], ViewT]:
        """`rate_limit` counts per user, or per client address on a public route, and defaults to
        `RateLimit.WRITE` for a user's writes. `file_type` documents a view that returns a file.
        """
        is_public = access is Access.PUBLIC
        if rate_limit is None and method != "get" and not is_public:
            rate_limit = RateLimit.WRITE

        def register_view(view: ViewT) -> ViewT:
            handler = create_handler(view, status)
            if rate_limit is not None:
                get_key = get_remote_address if is_public else get_user_key
                handler = limit_rate(rate_limit, get_key)(handler)
            getattr(blueprint, method)(
                rule,
                tags=[self.tag],
                operation_id=to_camel(view.__name__),
                security=None if is_public else [{SECURITY_SCHEME_NAME: []}],
                responses=describe_responses(view, status, file_type),
            )(handler)
            endpoint = f"{blueprint.name}.{view.__name__}"
            policies_by_endpoint[endpoint] = RoutePolicy(access, max_body_bytes)
            return view

        return register_view

    get = partialmethod(declare_route, "get")
    post = partialmethod(declare_route, "post")
    put = partialmethod(declare_route, "put")
    patch = partialmethod(declare_route, "patch")
    delete = partialmethod(declare_route, "delete")


def get_user_key() -> str:
    return str(get_current_user().id)


def create_handler(view: View, status: int) -> Callable[..., Response]:
    @wraps(view)
    def handle_request(**arguments: BaseModel) -> Response:
        result = view(**arguments)
        commit_transaction()
        if result is None:
            return Response(status=204)
        if isinstance(result, Response):
            return result
        return Response(result.model_dump_json(), status, mimetype="application/json")

    return handle_request


def describe_responses(view: View, status: int, file_type: str | None) -> dict[str, object]:
    return_type = get_type_hints(view)["return"]
    success: dict[str, object]
    if file_type is not None:
        success = {
            "200": {"content": {file_type: {"schema": {"type": "string", "format": "binary"}}}}
        }
    elif return_type is type(None):
        success = {"204": None}
    else:
        success = {str(status): return_type}
    # 422 is explicit because flask-openapi3 otherwise documents its own error shape for it.
    return {**success, "422": ErrorResponse, "default": ErrorResponse}
