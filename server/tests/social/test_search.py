import pytest

from tests.support.accounts import Account, create_account
from tests.support.client import read_error
from tests.support.social import follow, get_items, request_follow


@pytest.mark.parametrize(
    ("query", "expected_nicknames"),
    [
        ("MA", ["ma_k", "Maja", "mak", "mazda"]),
        ("mak", ["mak"]),
        ("ma_", ["ma_k"]),
        ("%", []),
        ("_", []),
        ("ma\\", []),
        ("mä", []),
        ("own", []),
    ],
)
def test_query_is_a_literal_case_insensitive_prefix_of_other_users(
    owner: Account, query: str, expected_nicknames: list[str]
) -> None:
    for nickname in ("mazda", "Maja", "ma_k", "mak", "emma", "mb1"):
        create_account(nickname=nickname)

    items = get_items(owner, "/v1/users", query=query, limit=2)

    assert [item["nickname"] for item in items] == expected_nicknames


def test_result_states_the_relationship(owner: Account) -> None:
    other = create_account(nickname="mara_k")
    follow(other, owner)
    request_follow(owner, other)

    assert get_items(owner, "/v1/users", query="mara") == [
        {
            "id": str(other.id),
            "nickname": "mara_k",
            "avatarUrl": None,
            "isPublic": False,
            "followStatus": "pending",
            "isFollower": True,
        }
    ]


@pytest.mark.parametrize("query", ["query=", "query=%20", "query=a%00", "query=a&cursor=%00"])
def test_invalid_search_is_refused(owner: Account, query: str) -> None:
    assert read_error(owner.client.get(f"/v1/users?{query}")) == (422, "validation_failed")
