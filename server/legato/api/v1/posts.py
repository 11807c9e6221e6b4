from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.base import PageQuery
from legato.schemas.posts import (
    CommentAdded,
    CommentCreate,
    CommentDeleted,
    CommentPage,
    CommentPath,
    LikeState,
    Post,
    PostCardPage,
    PostPath,
)
from legato.services.social import comments, feed, likes, posts

router = Router("posts")


@router.get("/feed")
def get_feed(query: PageQuery) -> PostCardPage:
    """The shared drives of the caller and of followed users, newest first."""
    return feed.get_feed(get_current_user().id, query)


@router.get("/posts/<driveId>")
def get_post(path: PostPath) -> Post:
    return posts.get_post(get_current_user().id, path.drive_id)


@router.put("/posts/<driveId>/like")
def like_post(path: PostPath) -> LikeState:
    return likes.like_post(get_current_user(), path.drive_id)


@router.delete("/posts/<driveId>/like")
def unlike_post(path: PostPath) -> LikeState:
    return likes.unlike_post(get_current_user().id, path.drive_id)


@router.get("/posts/<driveId>/comments")
def get_comments(path: PostPath, query: PageQuery) -> CommentPage:
    """Newest first."""
    return comments.list_comments(get_current_user().id, path.drive_id, query)


@router.put("/posts/<driveId>/comments/<commentId>")
def put_comment(path: CommentPath, body: CommentCreate) -> CommentAdded:
    """A repeat returns the stored comment, or 410 once it is deleted."""
    return comments.add_comment(get_current_user(), path.drive_id, path.comment_id, body.body)


@router.delete("/posts/<driveId>/comments/<commentId>")
def delete_comment(path: CommentPath) -> CommentDeleted:
    """Allowed for the comment's author and the drive's owner."""
    return comments.delete_comment(get_current_user().id, path.drive_id, path.comment_id)
