"""Reads a drive or a user through every path, and names the paths that showed it."""

from werkzeug.test import TestResponse

from tests.support.accounts import Account
from tests.support.payloads import Json
from tests.support.social import add_comment, delete_comment, get_comment_url, like, unlike
from tests.support.sockets import SocketClient
from tests.support.tasks import run_task

EVENT_PATHS = {"like.added", "like.removed", "comment.added", "comment.deleted"}
POST_PATHS = EVENT_PATHS | {
    "post",
    "comments",
    "like",
    "unlike",
    "add comment",
    "delete comment",
    "profile drives",
    "profile totals",
    "car comparison",
}
FEED_PATHS = {"feed"}
LEADERBOARD_PATHS = {"weekly leaderboard", "all-time leaderboard", "built all-time leaderboard"}
TRACK_PATHS = {"track"}


def is_found(response: TestResponse) -> bool:
    assert response.status_code in (200, 404), response.text
    return response.status_code == 200


def is_ranked(viewer: Account, owner: Account, url: str) -> bool:
    entries = (viewer.client.get(url).json or {})["entries"]
    return any(
        entry["user"]["id"] == str(owner.id) and any(entry["totals"].values()) for entry in entries
    )


def find_exposing_paths(viewer: Account, owner: Account, drive: Json) -> set[str]:
    """`drive` is the owner's only drive, started this week, in the owner's only car."""
    client = viewer.client
    post_url = f"/v1/posts/{drive['id']}"
    comment_url = get_comment_url(drive)
    details = (client.get(f"/v1/users/{owner.id}").json or {}).get("details")
    is_exposed_by_path = {
        "feed": drive["id"] in client.get("/v1/feed").text,
        "post": is_found(client.get(post_url)),
        "comments": is_found(client.get(f"{post_url}/comments")),
        "like": is_found(client.put(f"{post_url}/like")),
        "unlike": is_found(client.delete(f"{post_url}/like")),
        "add comment": is_found(client.put(comment_url, json={"body": "Smooth"})),
        "delete comment": is_found(client.delete(comment_url)),
        "track": is_found(client.get(drive["trackUrl"])),
        "profile drives": drive["id"] in client.get(f"/v1/users/{owner.id}/drives").text,
        "profile totals": details is not None and any(details["totals"].values()),
        "car comparison": details is not None and any(details["cars"][0]["totals"].values()),
        "weekly leaderboard": is_ranked(viewer, owner, "/v1/leaderboards/weekly?timeZone=UTC"),
        "all-time leaderboard": is_ranked(viewer, owner, "/v1/leaderboards/all-time"),
    }
    run_task("social.build_leaderboard_totals")
    is_exposed_by_path["built all-time leaderboard"] = is_ranked(
        viewer, owner, "/v1/leaderboards/all-time"
    )
    return {path for path, is_exposed in is_exposed_by_path.items() if is_exposed}


def find_exposing_events(socket: SocketClient, actor: Account, drive: Json) -> set[str]:
    """Let `actor` cause each kind of event, and name those that reached `socket`."""
    earlier_event_count = len(socket.events)
    like(actor, drive)
    unlike(actor, drive)
    delete_comment(actor, drive, add_comment(actor, drive))
    return set(socket.event_names[earlier_event_count:])
