"""Random sequences of every request that changes a wallet."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from qandil.activity_types.defaults import DEFAULT_TYPES
from qandil.database import db
from qandil.models import ActivityLog, Exchange
from tests.factories import build_upload, create_student, get_wallet
from tests.logs.requests import mark_deleted, sync_uploads

TYPES_BY_CODE = {activity_type.code: activity_type for activity_type in DEFAULT_TYPES}
# Few types, so that sequences reach the daily limits.
NEW_LOGS = st.tuples(
    st.sampled_from(["fajr", "quran", "charity"]), st.integers(0, 60), st.integers(0, 1)
)


class WalletMachine(RuleBasedStateMachine):
    uploads = Bundle("uploads")
    quote_ids = Bundle("quote_ids")

    def __init__(self, student, student_client, admin_client, clock):
        super().__init__()
        self.student = student
        self.student_client = student_client
        self.admin_client = admin_client
        self.clock = clock

    @initialize(target=uploads)
    def upload_first_logs(self):
        return self.upload_logs([("fajr", 0, 0), ("quran", 30, 0)])

    @rule(target=uploads, new_logs=st.lists(NEW_LOGS, min_size=1, max_size=6))
    def upload_logs(self, new_logs):
        today = datetime.now(UTC).date()
        uploads = [
            build_upload(code, quantity=quantity, activityDate=str(today - timedelta(days=age)))
            for code, quantity, age in new_logs
        ]
        sync_uploads(self.student_client, *uploads)
        return multiple(*uploads)

    @rule(upload=uploads)
    def replay_log(self, upload):
        sync_uploads(self.student_client, upload)

    @rule(upload=uploads)
    def undo_log(self, upload):
        sync_uploads(self.student_client, mark_deleted(upload))

    @rule(upload=uploads)
    def void_log(self, upload):
        path = f"/students/{self.student.id}/logs/{upload['id']}/void"
        response = self.admin_client.post(path, json={"reason": "Duplicate"})
        assert response.json.get("code") in {None, "log_not_counted"}

    @rule(target=quote_ids, remainder=st.integers(0, 20), is_confirmed=st.booleans())
    def request_quote(self, remainder, is_confirmed):
        amount = get_wallet(self.student).club_coins - remainder
        response = self.student_client.post("/exchange/quote", json={"clubCoinsIn": amount})
        if amount < 10:
            return multiple()
        if is_confirmed:
            self.confirm_quote(response.json["quoteId"])
        return response.json["quoteId"]

    @rule(quote_id=quote_ids)
    def confirm_quote(self, quote_id):
        response = self.student_client.post("/exchange", json={"quoteId": quote_id})
        assert response.json.get("code") in {None, "quote_expired", "insufficient_balance"}

    @rule(club_id=st.integers(1, 3))
    def change_club(self, club_id):
        response = self.admin_client.patch(f"/students/{self.student.id}", json={"clubId": club_id})
        assert response.status_code == 200

    @rule(minutes=st.sampled_from([1, 11, 12 * 60]))
    def advance_clock(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))

    def list_rows(self, model):
        return db.session.scalars(select(model).filter_by(student_id=self.student.id)).all()

    @invariant()
    def check_wallet(self):
        wallet, logs, exchanges = (
            get_wallet(self.student),
            self.list_rows(ActivityLog),
            self.list_rows(Exchange),
        )
        awards = [log.coins_awarded for log in logs if log.is_counted]
        assert wallet.club_coins == sum(awards) - sum(item.club_coins_in for item in exchanges)
        assert wallet.skill_coins == sum(item.skill_coins_out for item in exchanges)
        assert wallet.accepted_log_count == len(awards)
        assert wallet.club_id == self.student.club_id
        assert wallet.club_coins >= 0 or any(log.voided_at for log in logs)

    @invariant()
    def check_daily_limits(self):
        awards_by_day = defaultdict(list)
        for log in self.list_rows(ActivityLog):
            if log.is_counted:
                awards_by_day[TYPES_BY_CODE[log.type_code], log.activity_date].append(
                    log.coins_awarded
                )
        for (activity_type, _), awards in awards_by_day.items():
            assert len(awards) <= activity_type.max_per_day
            assert sum(awards) <= (activity_type.max_coins_per_day or float("inf"))


def test_any_request_order_keeps_the_invariants(
    institution, create_client, admin_client, clock, now
):
    def create_machine():
        clock.move_to(now)
        student = create_student(institution)
        return WalletMachine(student, create_client(student), admin_client, clock)

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=30, stateful_step_count=20)
    )
