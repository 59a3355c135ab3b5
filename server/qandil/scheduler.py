"""The scheduler process. It is separate from gunicorn, where each worker would run every job."""

import logging
from contextlib import suppress
from datetime import UTC, datetime

from apscheduler.schedulers.blocking import BlockingScheduler
from apscheduler.triggers.cron import CronTrigger
from flask import Flask

from qandil.auth import jobs as auth
from qandil.database import db
from qandil.jobs import Job
from qandil.market import jobs as market
from qandil.results import jobs as results

JOBS = (*auth.JOBS, *market.JOBS, *results.JOBS)


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job.function(datetime.now(UTC))
        db.session.commit()


def run_scheduler(app: Flask) -> None:
    """Block until interrupted. A failed job is logged and runs again at its next time."""
    logging.basicConfig(format="[%(asctime)s] %(levelname)s %(message)s")
    scheduler = BlockingScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            CronTrigger.from_crontab(job.crontab, timezone=UTC),
            args=(app, job),
            name=job.function.__name__,
            next_run_time=datetime.now(UTC),
            # By default APScheduler skips a run that is more than 1 s late.
            misfire_grace_time=None,
            coalesce=True,
        )
    with suppress(KeyboardInterrupt):
        scheduler.start()
