"""An account with data of every kind."""

from dataclasses import dataclass

from tests.support.accounts import Account, create_account
from tests.support.client import read_json
from tests.support.factories import create_car, create_drive, create_road, create_run, upload_image
from tests.support.payloads import Json
from tests.support.receipts import submit_receipt
from tests.support.social import add_comment, befriend, block, like, report


@dataclass(frozen=True)
class PopulatedAccount:
    account: Account
    friend: Account
    car: Json
    drive: Json
    road: Json
    comment: Json
    receipt: Json


def create_populated_account(
    friend: Account, friend_drive: Json, rival: Account
) -> PopulatedAccount:
    """The account exchanges follows, likes and comments with `friend`, and reports and blocks
    with `rival`. Its profile is private and its one drive is for followers.
    """
    account = create_account()
    receipt = submit_receipt(account, "apple", f"fake:legato.pro.annual:{account.id}")
    read_json(account.client.patch("/v1/me", json={"avatarUrl": upload_image(account)}))
    car = create_car(account, photoUrl=upload_image(account))
    read_json(account.client.patch("/v1/me", json={"activeCarId": car["id"]}))
    drive = create_drive(account, carId=car["id"], title=f"Drive of {account.nickname}")
    road = create_road(account, sourceDriveId=drive["id"])
    create_run(account, road, drive)
    account.client.delete(f"/v1/roads/{create_road(account)['id']}")

    befriend(account, friend)
    like(account, friend_drive)
    like(friend, drive)
    add_comment(account, friend_drive, "Comment on the friend's drive")
    comment = add_comment(account, drive, f"Comment of {account.nickname}")
    add_comment(friend, drive, "Comment by the friend")

    report(account, "user", {"id": str(rival.id)})
    report(rival, "user", {"id": str(account.id)})
    block(account, rival)
    block(rival, account)
    return PopulatedAccount(account, friend, car, drive, road, comment, receipt)
